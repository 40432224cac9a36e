// OWNER: trust
import type { ScreenPrivacy } from './types';

export function createScreenPrivacy(): ScreenPrivacy {
  return {};
}
