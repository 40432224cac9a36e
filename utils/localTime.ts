import { DAY_MS, MINUTE_MS } from '@/constants/time';
import type { LocalDate, Timestamp } from '@/types/dates';

import { getLocalDate, parseDate } from './dates';

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;

/** Constructing a formatter costs far more than using one. */
const timeFormatters = new Map<string, Intl.DateTimeFormat>();

/** Parses `HH:mm`. */
export function parseTime(time: string): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3, 5)) };
}

/** Adds `minuteCount`, which can be negative, to the `HH:mm` value `time`. Wraps at midnight. */
export function addMinutes(time: string, minuteCount: number): string {
  const { hour, minute } = parseTime(time);
  const totalMinutes = (hour * 60 + minute + minuteCount + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  return new Date(totalMinutes * MINUTE_MS).toISOString().slice(11, 16);
}

/** Returns the `HH:mm` that a clock in the IANA `timeZone` shows at `timestamp`. */
export function getLocalTime(timestamp: Timestamp, timeZone: string): string {
  const formatter =
    timeFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' });
  timeFormatters.set(timeZone, formatter);
  return formatter.format(timestamp);
}

function getUtcTimestamp(date: LocalDate, time: string): Timestamp {
  return parseDate(date).set(parseTime(time)).valueOf();
}

function getUtcOffsetMs(timestamp: Timestamp, timeZone: string): number {
  return getUtcTimestamp(getLocalDate(timestamp, timeZone), getLocalTime(timestamp, timeZone)) - timestamp;
}

/**
 * Returns the instant at which `timeZone` reaches `date` and `time`. A time that daylight saving repeats gives its
 * first occurrence, and one that it skips moves forward by the gap. `Date`'s local methods are no substitute:
 * Hermes caches the zone that the process started in.
 */
export function getZonedTimestamp(date: LocalDate, time: string, timeZone: string): Timestamp {
  const utcTimestamp = getUtcTimestamp(date, time);
  const withEarlierOffset = utcTimestamp - getUtcOffsetMs(utcTimestamp - DAY_MS, timeZone);
  const withLaterOffset = utcTimestamp - getUtcOffsetMs(utcTimestamp + DAY_MS, timeZone);
  const candidates = [withEarlierOffset, withLaterOffset];
  return candidates.find((timestamp) => getLocalTime(timestamp, timeZone) === time) ?? withEarlierOffset;
}

export function getStartOfDay(date: LocalDate, timeZone: string): Timestamp {
  return getZonedTimestamp(date, '00:00', timeZone);
}
