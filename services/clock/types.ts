import type { Timestamp } from '@/types/dates';

export interface Clock {
  now(): Timestamp;
  /** The device's current IANA time zone. */
  getTimeZone(): string;
}
