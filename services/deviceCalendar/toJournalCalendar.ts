import { Availability, Frequency, type ExpoCalendar, type ExpoCalendarEvent } from 'expo-calendar';
import { Platform } from 'react-native';

import { DAY_MS } from '@/constants/time';
import type { CalendarEvent } from '@/types/calendar';
import { getLocalDate, parseDate } from '@/utils/dates';
import { buildMemoryLink } from '@/utils/deepLinks';
import { getStartOfDay } from '@/utils/localTime';

import { systemClock } from '../clock/systemClock';
import type { DeviceEvent, JournalCalendar } from './types';

const MEMORY_LINK_PATTERN = new RegExp(`${buildMemoryLink('')}([\\w.~-]|%[0-9A-F]{2})+`);

/** With an end, the rule also keeps expo-calendar from giving Android a duration in seconds for an all-day event. */
const YEARLY_RULE = { frequency: Frequency.YEARLY, occurrence: 100 };

/** An all-day event lies in the device's zone on iOS, and between two UTC midnights on Android. */
function getEventTimeZone(): string {
  return Platform.OS === 'ios' ? systemClock.getTimeZone() : 'UTC';
}

function buildEventDetails({ memoryId, date, title }: CalendarEvent) {
  const link = buildMemoryLink(memoryId);
  const details = { title, notes: link, allDay: true, availability: Availability.FREE };
  const startDate = new Date(getStartOfDay(date, getEventTimeZone()));
  // iOS includes the day of `endDate`.
  if (Platform.OS === 'ios') return { ...details, url: link, startDate, endDate: startDate };
  const endDate = new Date(startDate.getTime() + DAY_MS);
  return { ...details, startDate, endDate, timeZone: 'UTC', endTimeZone: 'UTC' };
}

/** Returns null for an event that the user added to the calendar. */
function toDeviceEvent(event: ExpoCalendarEvent, timeZone: string): DeviceEvent | null {
  const link = event.notes?.match(MEMORY_LINK_PATTERN)?.[0];
  if (!link) return null;
  const repeatsYearly = Boolean(event.recurrenceRule);
  return {
    id: event.id,
    memoryId: decodeURIComponent(link.slice(buildMemoryLink('').length)),
    date: getLocalDate(new Date(event.startDate).getTime(), timeZone),
    title: event.title,
    repeatsYearly,
    update: (changedEvent) => event.update(buildEventDetails(changedEvent)),
    delete: () => (repeatsYearly ? event.getOccurrenceSync({ futureEvents: true }) : event).delete(),
  };
}

export function toJournalCalendar(calendar: ExpoCalendar): JournalCalendar {
  return {
    id: calendar.id,
    isVisible: calendar.isVisible !== false,
    async listEvents({ startDate, endDate }) {
      const timeZone = getEventTimeZone();
      // The margins cover every UTC offset.
      const events = await calendar.listEvents(
        parseDate(startDate).subtract(1, 'day').toDate(),
        parseDate(endDate).add(2, 'days').toDate(),
      );
      return events
        .flatMap((event) => toDeviceEvent(event, timeZone) ?? [])
        .filter(({ date }) => date >= startDate && date <= endDate);
    },
    async createEvent(event) {
      const details = buildEventDetails(event);
      await calendar.createEvent(event.repeatsYearly ? { ...details, recurrenceRule: YEARLY_RULE } : details);
    },
    delete: () => calendar.delete(),
  };
}
