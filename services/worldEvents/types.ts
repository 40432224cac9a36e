import type { Language } from '@/constants/languages';
import type { MonthDay } from '@/types/dates';
import type { EventRecord } from '@/utils/worldEvents/events';

/** A live source, whose events are shown beside the bundled ones. */
export interface WorldEvents {
  /** Rejects on a network failure or a timeout. An empty list means that the day has no events, and is cached. */
  getEvents(monthDay: MonthDay, language: Language): Promise<EventRecord[]>;
}
