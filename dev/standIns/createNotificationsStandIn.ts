import type { LocalNotification, Notifications } from '@/services/notifications/types';

import { getSwitch } from '../switches';

/** Delivers nothing. In the browser console, `openNextReminder()` taps the earliest scheduled notification. */
export function createNotificationsStandIn(): Notifications {
  const scheduled = new Map<string, LocalNotification>();
  const hasPermission = async (): Promise<boolean> => getSwitch('notifications') === 'granted';
  return {
    registerChannel: async () => undefined,
    hasPermission,
    requestPermission: hasPermission,
    getScheduledIds: async () => [...scheduled.keys()],
    schedule: async (notification) => void scheduled.set(notification.id, notification),
    cancel: async (id) => void scheduled.delete(id),
    subscribe(listener) {
      function openNextReminder(): LocalNotification | undefined {
        const [notification] = [...scheduled.values()].sort((first, second) =>
          first.date.localeCompare(second.date),
        );
        if (!notification) return undefined;
        scheduled.delete(notification.id);
        listener(notification.id);
        return notification;
      }
      Object.assign(globalThis, { openNextReminder });
      return () => void Reflect.deleteProperty(globalThis, 'openNextReminder');
    },
  };
}
