import { requireNativeModule } from 'expo';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from './types';

const ANDROID_13_API_LEVEL = 33;
const MAX_BLUR_INTENSITY = 1;

/** Implemented in modules/recents-privacy. */
interface RecentsPrivacyModule {
  setRecentsScreenshotEnabled(isEnabled: boolean): Promise<void>;
}

export function createScreenPrivacy(): ScreenPrivacy {
  return {
    async setHiddenInAppSwitcher(isHidden) {
      if (Platform.OS !== 'android') {
        // Each enable call adds an observer, so the previous one is removed first.
        await disableAppSwitcherProtectionAsync();
        if (isHidden) await enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY);
      } else if (Platform.Version >= ANDROID_13_API_LEVEL) {
        await requireNativeModule<RecentsPrivacyModule>('RecentsPrivacy').setRecentsScreenshotEnabled(
          !isHidden,
        );
      } else {
        // The library skips a repeated prevent call, although a recreated activity has lost the flag.
        await allowScreenCaptureAsync();
        if (isHidden) await preventScreenCaptureAsync();
      }
    },
  };
}
