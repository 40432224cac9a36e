import type { LocalDate } from './dates';

/** A memory's all-day event in the device calendar. */
export interface CalendarEvent {
  memoryId: string;
  date: LocalDate;
  title: string;
  repeatsYearly: boolean;
}

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}
