import type { CalendarEvent, DateRange } from '@/types/calendar';

import { getCalendarEvents, getYearlyMemoryIds } from '../database/calendarQueries';
import type { SqlExecutor } from '../database/types';
import type { DeviceEvent, JournalCalendar } from './types';

type CalendarWrite = () => Promise<void>;

interface PlanInput {
  database: SqlExecutor;
  calendar: JournalCalendar;
  /** In date order, without overlap. */
  ranges: DateRange[];
  /** The title of an untitled memory's event. A note never reaches the calendar. */
  fallbackTitle: string;
  /** If false, the writes only update and delete events. */
  canCreateEvents: boolean;
}

function isSameEvent(first: CalendarEvent, second: CalendarEvent | undefined): boolean {
  return (
    first.date === second?.date &&
    first.title === second.title &&
    first.repeatsYearly === second.repeatsYearly
  );
}

/**
 * Returns the writes that make `calendar` match the journal within `ranges`. It compares the two directly, with no
 * record of earlier writes, so an interrupted run or an event changed by hand needs no special handling.
 */
export async function planCalendarWrites(input: PlanInput): Promise<CalendarWrite[]> {
  const { database, calendar, ranges, fallbackTitle, canCreateEvents } = input;
  const missingEvents = new Map<string, CalendarEvent>();
  const surplusEvents: DeviceEvent[] = [];
  const seenSeriesIds = new Set<string>();
  const yearlyMemoryIds = await getYearlyMemoryIds(database);
  const comparedYearlyIds = new Set<string>();

  for (const range of ranges) {
    for (const event of await getCalendarEvents(database, range)) {
      missingEvents.set(event.memoryId, { ...event, title: event.title || fallbackTitle });
      if (event.repeatsYearly) comparedYearlyIds.add(event.memoryId);
    }
    for (const event of await calendar.listEvents(range)) {
      if (event.repeatsYearly) {
        if (seenSeriesIds.has(event.id)) continue;
        seenSeriesIds.add(event.id);
      }
      if (isSameEvent(event, missingEvents.get(event.memoryId))) missingEvents.delete(event.memoryId);
      else surplusEvents.push(event);
    }
  }

  const writes: CalendarWrite[] = [];
  for (const event of surplusEvents) {
    const startsOutsideRanges = yearlyMemoryIds.has(event.memoryId) && !comparedYearlyIds.has(event.memoryId);
    if (startsOutsideRanges) continue;
    const expectedEvent = missingEvents.get(event.memoryId);
    if (expectedEvent && !expectedEvent.repeatsYearly && !event.repeatsYearly) {
      missingEvents.delete(event.memoryId);
      writes.push(() => event.update(expectedEvent));
    } else {
      writes.push(() => event.delete());
    }
  }
  if (!canCreateEvents) return writes;
  // The newest first: during a long first run, those are the ones that the user looks at.
  for (const event of [...missingEvents.values()].reverse()) writes.push(() => calendar.createEvent(event));
  return writes;
}
