import type { DeviceEvent, JournalCalendar } from '@/services/deviceCalendar/types';
import type { CalendarEvent } from '@/types/calendar';
import { buildDate, getMonthDay, getYear, MONTH_DAYS } from '@/utils/dates';

export interface InMemoryCalendar extends JournalCalendar {
  isDeleted: boolean;
  getEvents(): CalendarEvent[];
}

/** `beforeWrite` runs before each change to an event, and can delay or fail it. */
export function createInMemoryCalendar(id: string, beforeWrite: () => Promise<void>): InMemoryCalendar {
  const eventsByDate = new Map<string, Map<string, CalendarEvent>>();
  const yearlyEvents = new Map<string, CalendarEvent>();
  let createdCount = 0;

  function getBucket({ date, repeatsYearly }: CalendarEvent): Map<string, CalendarEvent> {
    if (repeatsYearly) return yearlyEvents;
    if (!eventsByDate.has(date)) eventsByDate.set(date, new Map());
    return eventsByDate.get(date)!;
  }

  async function replaceEvent(
    eventId: string,
    oldEvent: CalendarEvent | null,
    newEvent: CalendarEvent | null,
  ): Promise<void> {
    await beforeWrite();
    if (calendar.isDeleted) throw new Error(`Calendar ${id} no longer exists`);
    if (oldEvent) getBucket(oldEvent).delete(eventId);
    if (newEvent) getBucket(newEvent).set(eventId, newEvent);
  }

  function listOccurrences(date: string): DeviceEvent[] {
    const repeatingEvents = [...yearlyEvents].filter(
      ([, event]) => event.date <= date && buildDate(getYear(date), getMonthDay(event.date)) === date,
    );
    return [...(eventsByDate.get(date) ?? []), ...repeatingEvents].map(([eventId, event]) => ({
      ...event,
      id: eventId,
      date,
      update: (newEvent) => replaceEvent(eventId, event, newEvent),
      delete: () => replaceEvent(eventId, event, null),
    }));
  }

  const calendar: InMemoryCalendar = {
    id,
    isVisible: true,
    isDeleted: false,
    getEvents: () => [...eventsByDate.values(), yearlyEvents].flatMap((bucket) => [...bucket.values()]),
    async listEvents({ startDate, endDate }) {
      if (!calendar.isVisible) return [];
      const dates = MONTH_DAYS.map((monthDay) => buildDate(getYear(startDate), monthDay));
      return dates.filter((date) => date >= startDate && date <= endDate).flatMap(listOccurrences);
    },
    createEvent: (event) => replaceEvent(`event-${(createdCount += 1)}`, null, event),
    delete: async () => void (calendar.isDeleted = true),
  };
  return calendar;
}
