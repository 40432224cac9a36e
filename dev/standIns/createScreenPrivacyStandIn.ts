import type { ScreenPrivacy } from '@/services/screenPrivacy/types';

/** A browser has no app switcher. */
export function createScreenPrivacyStandIn(): ScreenPrivacy {
  return { setHiddenInAppSwitcher: async () => {} };
}
