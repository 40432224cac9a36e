import moment from 'moment';

import type { LocalDate, Timestamp } from '@/types/dates';
import { getLocalDate } from '@/utils/dates';

/**
 * Returns the instant of `timestamp` and the calendar date that its author saw in `timeZone`. Without a known
 * zone, ISO 8601 text keeps its own offset and epoch milliseconds take the phone's. Throws a RangeError if
 * `timestamp` is invalid.
 */
export function resolveTimestamp(
  timestamp: string | number,
  timeZone?: string,
): { date: LocalDate; createdAt: Timestamp } {
  const instant =
    typeof timestamp === 'number'
      ? moment(timestamp)
      : moment.parseZone(timestamp.trim(), moment.ISO_8601, true);
  if (!instant.isValid()) throw new RangeError(`timestamp ${timestamp} is not an ISO 8601 date`);
  const createdAt = instant.valueOf();
  return {
    date: findDateInZone(createdAt, timeZone) ?? instant.locale('en').format('YYYY-MM-DD'),
    createdAt,
  };
}

function findDateInZone(timestamp: Timestamp, timeZone?: string): LocalDate | null {
  try {
    return timeZone ? getLocalDate(timestamp, timeZone) : null;
  } catch {
    return null;
  }
}
