// OWNER: resurface
import type { Notifications } from './types';

export function createNotifications(): Notifications {
  return {};
}
