// OWNER: trust
import type { ScreenPrivacy } from '@/services/screenPrivacy/types';

export function createScreenPrivacyStandIn(): ScreenPrivacy {
  return {};
}
