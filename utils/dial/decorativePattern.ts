import { buildDate, getDayIndex, getMonthDayAt } from '@/utils/dates';

import { DAY_COUNT } from './geometry';
import type { DialDateCount } from './marks';

const YEAR_COUNT = 10;
const SCATTERED_DAYS_PER_YEAR = 8;
const YEARLY_MONTH_DAYS = ['03-12', '10-17', '12-25'];
/** The years ago with a dot on the pattern's featured day. */
const FEATURED_YEARS_AGO = [1, 3, 5, 9];

export const DECORATIVE_MONTH_DAY = '06-14';
export const DECORATIVE_MEMORY_COUNT = FEATURED_YEARS_AGO.length;

function getPatternDayIndexes(yearsAgo: number): number[] {
  const holidayStart = getDayIndex('07-26') + ((yearsAgo * 7) % 11);
  const holidayDays = [0, 3, 5, 9].map((offset) => holidayStart + offset);
  const newYearDays = [getDayIndex('12-19') + ((yearsAgo * 3) % 5), getDayIndex('12-31') - (yearsAgo % 3)];
  // Quadratic steps modulo DAY_COUNT look irregular without a random source.
  const scatteredDays = Array.from(
    { length: SCATTERED_DAYS_PER_YEAR },
    (_, index) => (17 * (index + 3) ** 2 + 29 * (yearsAgo + 2) ** 2 + 53 * index * yearsAgo) % DAY_COUNT,
  ).filter((dayIndex) => dayIndex !== getDayIndex(DECORATIVE_MONTH_DAY));
  const featuredDays = FEATURED_YEARS_AGO.includes(yearsAgo) ? [getDayIndex(DECORATIVE_MONTH_DAY)] : [];
  return [
    ...YEARLY_MONTH_DAYS.map(getDayIndex),
    ...holidayDays,
    ...newYearDays,
    ...scatteredDays,
    ...featuredDays,
  ];
}

/** Builds the dots of an illustration: yearly spokes, a summer cluster and scattered days, up to `year`. */
export function buildDecorativeDateCounts(year: number): DialDateCount[] {
  return Array.from({ length: YEAR_COUNT }, (_, yearsAgo) => yearsAgo).flatMap((yearsAgo) =>
    getPatternDayIndexes(yearsAgo).map((dayIndex) => ({
      date: buildDate(year - yearsAgo, getMonthDayAt(dayIndex)),
      personalCount: 1,
      eventCount: 0,
    })),
  );
}
