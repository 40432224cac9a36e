import { DAY_MS } from '@/constants/time';
import { systemClock } from '@/services/clock/systemClock';
import type { Clock } from '@/services/clock/types';
import { countDaysBetween, getLocalDate } from '@/utils/dates';

import { getSwitch } from '../switches';

/** Runs at the real time of day, on the date of the `today` switch. */
export function createClockStandIn(): Clock {
  return {
    getTimeZone: systemClock.getTimeZone,
    now() {
      const now = systemClock.now();
      const today = getSwitch('today');
      return today
        ? now + countDaysBetween(getLocalDate(now, systemClock.getTimeZone()), today) * DAY_MS
        : now;
    },
  };
}
