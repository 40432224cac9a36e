import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

import { useIsContentHidden } from './useIsContentHidden';

/** False while another screen or the app lock covers the caller. Unlike `useIsFocused`, it needs no navigator. */
export function useIsScreenVisible(): boolean {
  const navigation = use(NavigationContext);
  const isContentHidden = useIsContentHidden();

  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFocus = navigation?.addListener('focus', onChange);
      const unsubscribeBlur = navigation?.addListener('blur', onChange);
      return () => {
        unsubscribeFocus?.();
        unsubscribeBlur?.();
      };
    },
    [navigation],
  );
  const isFocused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);

  return isFocused && !isContentHidden;
}
