import { getCalendars } from 'expo-localization';

import type { Clock } from './types';

export const systemClock: Clock = {
  now: () => Date.now(),
  // Asks the system each time, so that a time-zone change shows without a restart. Null occurs only on the web.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
