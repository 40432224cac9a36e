import { MINUTE_MS } from '@/constants/time';
import type { LocalDate, Timestamp } from '@/types/dates';

import { getLocalDate, parseDate } from './dates';

/** Every UTC offset in use is a multiple of this, and less than 15 hours. */
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const MAX_OFFSET_STEP_COUNT = 60;

/** Returns the first moment of `date` in the IANA `timeZone`, also where daylight saving skips midnight. */
export function getStartOfDay(date: LocalDate, timeZone: string): Timestamp {
  const utcMidnight = parseDate(date).valueOf();
  let lowStep = -MAX_OFFSET_STEP_COUNT;
  let highStep = MAX_OFFSET_STEP_COUNT;
  while (lowStep < highStep) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (getLocalDate(utcMidnight + middleStep * OFFSET_STEP_MS, timeZone) < date) lowStep = middleStep + 1;
    else highStep = middleStep;
  }
  return utcMidnight + lowStep * OFFSET_STEP_MS;
}
