import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { SystemAppearance } from './types';

export const deviceSystemAppearance: SystemAppearance = {
  setAppearance(appearance, backgroundColor) {
    Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    // Android rejects while the app has no activity, and the colour is then not needed.
    setBackgroundColorAsync(backgroundColor).catch(() => undefined);
  },
};
