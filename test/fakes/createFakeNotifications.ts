// OWNER: resurface
import type { Notifications } from '@/services/notifications/types';

export function createFakeNotifications(): Notifications {
  return {};
}
