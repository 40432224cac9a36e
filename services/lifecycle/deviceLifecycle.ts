import { AppState } from 'react-native';

import type { Lifecycle } from './types';

export const deviceLifecycle: Lifecycle = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'inactive' || state === 'background') listener(state);
    });
    return () => subscription.remove();
  },
};
