import fc from 'fast-check';

import { addDays, MONTH_DAYS } from '@/utils/dates';

/** Property tests are seeded, so that a failure repeats. */
export const PROPERTY_OPTIONS = { seed: 20270614, numRuns: 500 };

/** Dates from 1890 to about 2110, which include the common years 1900 and 2100. */
export const localDateArbitrary = fc
  .integer({ min: 0, max: 80_000 })
  .map((offset) => addDays('1890-01-01', offset));

export const monthDayArbitrary = fc.constantFrom(...MONTH_DAYS);
