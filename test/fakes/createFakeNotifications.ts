import type { LocalNotification } from '@/services/notifications/types';

import { createEmitter } from './createEmitter';

/** Like the system, it reports the last opened notification again to each new subscriber. */
export function createFakeNotifications() {
  const scheduled = new Map<string, LocalNotification>();
  const emitter = createEmitter<string>();
  let isGranted = true;
  let lastOpenedId: string | null = null;
  return {
    registerChannel: jest.fn(async () => {}),
    hasPermission: async () => isGranted,
    requestPermission: jest.fn(async () => isGranted),
    getScheduledIds: async () => [...scheduled.keys()],
    schedule: jest.fn(async (notification) => void scheduled.set(notification.id, notification)),
    cancel: jest.fn(async (id) => void scheduled.delete(id)),
    subscribe(listener) {
      if (lastOpenedId !== null) listener(lastOpenedId);
      return emitter.subscribe(listener);
    },
    setPermission: (value: boolean) => void (isGranted = value),
    getScheduled: () =>
      [...scheduled.values()].sort((first, second) => first.date.localeCompare(second.date)),
    openNotification(id: string) {
      lastOpenedId = id;
      emitter.emit(id);
    },
  };
}
