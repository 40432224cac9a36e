import type { CalendarEvent, DateRange } from '@/types/calendar';

export interface DeviceEvent extends CalendarEvent {
  /** The same for every occurrence of a yearly event, whose `date` is that of the occurrence. */
  id: string;
  /** For events that do not repeat. */
  update(event: CalendarEvent): Promise<void>;
  /** Also deletes every later occurrence. */
  delete(): Promise<void>;
}

/** The app's own calendar. Nothing reaches an event except through it. */
export interface JournalCalendar {
  id: string;
  /** Android lists no events of a calendar that the user has hidden. */
  isVisible: boolean;
  /** Returns the events that link to a memory, in date order. `range` lies within one year. */
  listEvents(range: DateRange): Promise<DeviceEvent[]>;
  createEvent(event: CalendarEvent): Promise<void>;
  delete(): Promise<void>;
}

export interface DeviceCalendar {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  /** Returns the cloud account that would hold a new calendar, or null if it would stay on this phone. */
  getCloudAccountName(): Promise<string | null>;
  /** `calendarId` is the id of the calendar that was last created. */
  findCalendar(calendarId: string | null): Promise<JournalCalendar | null>;
  createCalendar(): Promise<JournalCalendar>;
}
