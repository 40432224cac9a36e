import type { LocalDate } from '@/types/dates';

import { getObservedMonthDay } from './anniversaries';
import { buildDate, getMonthDay, getYear, isLocalDate, MONTH_DAYS, parseDate } from './dates';

const EARLIEST_LISTED_YEAR = 1900;

export const DAYS_PER_WEEK = 7;

/** Returns the dates of the month that `date` is in. */
function listMonthDates(date: LocalDate): LocalDate[] {
  const month = getMonthDay(date).slice(0, 2);
  return MONTH_DAYS.filter((monthDay) => monthDay.startsWith(month))
    .map((monthDay) => buildDate(getYear(date), monthDay))
    .filter(isLocalDate);
}

/** Returns the dates of `date`'s month, preceded by one null for each weekday before the 1st. */
export function buildMonthGrid(date: LocalDate, firstWeekdayIndex: number): (LocalDate | null)[] {
  const dates = listMonthDates(date);
  const blankCount = (parseDate(dates[0]!).day() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return [...Array<null>(blankCount).fill(null), ...dates];
}

/** Returns the years from `latestDate`'s back to 1900, or back to `date`'s if that is earlier. */
export function listSelectableYears(date: LocalDate, latestDate: LocalDate): number[] {
  const latestYear = getYear(latestDate);
  const yearCount = latestYear - Math.min(getYear(date), EARLIEST_LISTED_YEAR) + 1;
  return Array.from({ length: yearCount }, (_, index) => latestYear - index);
}

export function capDate(date: LocalDate, latestDate: LocalDate): LocalDate {
  return date > latestDate ? latestDate : date;
}

/** 02-29 becomes 02-28 in a common year. */
export function replaceYear(date: LocalDate, year: number): LocalDate {
  return buildDate(year, getObservedMonthDay(getMonthDay(date), year));
}

/** `monthIndex` is 0 for January. A day that the month lacks becomes its last day. */
export function replaceMonth(date: LocalDate, monthIndex: number): LocalDate {
  return parseDate(date).month(monthIndex).format('YYYY-MM-DD');
}
