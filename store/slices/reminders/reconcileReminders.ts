import { getDateCounts } from '@/services/database/memoryQueries';
import type { LocalNotification, Notifications } from '@/services/notifications/types';
import type { Services } from '@/services/types';
import type { Settings } from '@/types/settings';
import { addDays, getLocalDate } from '@/utils/dates';
import { getLocalTime } from '@/utils/localTime';
import { getReminderDays } from '@/utils/reminders/eligibility';

import { buildReminderNotification } from './reminderNotifications';
import { registerReminderChannel } from './reminderPermission';
import type { RemindersState } from './remindersSlice';

type ReminderServices = Pick<Services, 'clock' | 'database' | 'notifications'>;

async function planNotifications(
  { clock, database }: ReminderServices,
  time: string,
): Promise<LocalNotification[]> {
  const dateCounts = await getDateCounts(database);
  const now = clock.now();
  const timeZone = clock.getTimeZone();
  const today = getLocalDate(now, timeZone);
  const startDate = getLocalTime(now, timeZone) < time ? today : addDays(today, 1);
  return getReminderDays(dateCounts, startDate).map((day) => buildReminderNotification(day, time, timeZone));
}

/** Makes `planned` the system's whole schedule. Cancels first, so the pending count never passes the limit. */
async function applySchedule(notifications: Notifications, planned: LocalNotification[]): Promise<void> {
  const scheduledIds = new Set(await notifications.getScheduledIds());
  const plannedIds = new Set(planned.map(({ id }) => id));
  for (const id of scheduledIds) {
    if (!plannedIds.has(id)) await notifications.cancel(id);
  }
  for (const notification of planned) {
    if (!scheduledIds.has(notification.id)) await notifications.schedule(notification);
  }
}

/** Brings the scheduled notifications in line with the journal, `settings`, the permission and the time zone. */
export async function reconcileReminders(
  services: ReminderServices,
  settings: Pick<Settings, 'remindersEnabled' | 'reminderTime'>,
): Promise<RemindersState> {
  const { notifications } = services;
  if (!settings.remindersEnabled || !(await notifications.hasPermission())) {
    await applySchedule(notifications, []);
    return { status: settings.remindersEnabled ? 'blocked' : 'off', nextDate: null };
  }
  await registerReminderChannel(notifications);
  const planned = await planNotifications(services, settings.reminderTime);
  await applySchedule(notifications, planned);
  return { status: 'scheduled', nextDate: planned[0]?.date ?? null };
}
