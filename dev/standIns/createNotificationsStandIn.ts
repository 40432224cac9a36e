// OWNER: resurface
import type { Notifications } from '@/services/notifications/types';

export function createNotificationsStandIn(): Notifications {
  return {};
}
