// OWNER: trust
import type { ScreenPrivacy } from '@/services/screenPrivacy/types';

export function createFakeScreenPrivacy(): ScreenPrivacy {
  return {};
}
