import i18next from 'i18next';

import type { LocalNotification } from '@/services/notifications/types';
import type { MonthDay } from '@/types/dates';
import { getMonthDay, isLocalDate } from '@/utils/dates';
import type { ReminderDay } from '@/utils/reminders/eligibility';

const ID_SEPARATOR = '_';

/**
 * The text holds only numbers from the journal, because it shows on the lock screen. The id holds every input of the
 * notification, so comparing ids finds the scheduled ones that are out of date.
 */
export function buildReminderNotification(
  { date, yearsAgo, memoryCount }: ReminderDay,
  time: string,
  timeZone: string,
): LocalNotification {
  return {
    id: [date, time, timeZone, yearsAgo, memoryCount, i18next.language].join(ID_SEPARATOR),
    title: i18next.t('reminders:notification.title', { count: yearsAgo }),
    body:
      memoryCount > 1
        ? i18next.t('reminders:notification.moreMemories', { count: memoryCount - 1 })
        : i18next.t('reminders:notification.body'),
    date,
    time,
    timeZone,
  };
}

/** Returns the Day that `notificationId` opens, or null if it is not the id of a reminder. */
export function parseReminderMonthDay(notificationId: string): MonthDay | null {
  const date = notificationId.split(ID_SEPARATOR)[0]!;
  return isLocalDate(date) ? getMonthDay(date) : null;
}
