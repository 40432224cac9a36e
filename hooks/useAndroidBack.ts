import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

/** While `isEnabled` and the caller's screen is visible, Android's Back calls `onBack` instead of navigating. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const isActive = useIsScreenVisible() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
