import moment from 'moment';

import type { LocalDate, MonthDay, Timestamp } from '@/types/dates';

const DATE_FORMAT = 'YYYY-MM-DD';

const FIRST_GREGORIAN_ONLY_YEAR = 1924;

export const LEAP_DAY: MonthDay = '02-29';

/** The month lengths of a leap year. */
export const MONTH_LENGTHS = [31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function padNumber(value: number, length: number): string {
  return String(value).padStart(length, '0');
}

/** All 366 month-days, from 01-01 to 12-31. */
export const MONTH_DAYS: MonthDay[] = MONTH_LENGTHS.flatMap((dayCount, monthIndex) =>
  Array.from(
    { length: dayCount },
    (_, index) => `${padNumber(monthIndex + 1, 2)}-${padNumber(index + 1, 2)}`,
  ),
);

const DAY_INDEXES = new Map(MONTH_DAYS.map((monthDay, index) => [monthDay, index]));

export function isMonthDay(value: string): boolean {
  return DAY_INDEXES.has(value);
}

/** Returns the index of `monthDay` in `MONTH_DAYS`. */
export function getDayIndex(monthDay: MonthDay): number {
  const dayIndex = DAY_INDEXES.get(monthDay);
  if (dayIndex === undefined) throw new RangeError(`monthDay "${monthDay}" is not a valid MM-DD value`);
  return dayIndex;
}

/** Returns the month-day at the integer `dayIndex`, which wraps in both directions. */
export function getMonthDayAt(dayIndex: number): MonthDay {
  return MONTH_DAYS.at(dayIndex % MONTH_DAYS.length)!;
}

export function shiftMonthDay(monthDay: MonthDay, dayCount: number): MonthDay {
  return getMonthDayAt(getDayIndex(monthDay) + dayCount);
}

export function getYear(date: LocalDate): number {
  return Number(date.slice(0, 4));
}

export function getMonthDay(date: LocalDate): MonthDay {
  return date.slice(5);
}

export function buildDate(year: number, monthDay: MonthDay): LocalDate {
  return `${padNumber(year, 4)}-${monthDay}`;
}

/** An earlier world event can be dated in the Julian calendar, whose weekdays differ from the computed ones. */
export function hasKnownWeekday(date: LocalDate): boolean {
  return getYear(date) >= FIRST_GREGORIAN_ONLY_YEAR;
}

export function isLeapYear(year: number): boolean {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** Returns whether `value` is a `YYYY-MM-DD` date that exists, in year 1 or later. */
export function isLocalDate(value: string): boolean {
  if (!/^\d{4}-/.test(value) || !isMonthDay(getMonthDay(value))) return false;
  const year = getYear(value);
  return year > 0 && (getMonthDay(value) !== LEAP_DAY || isLeapYear(year));
}

/** Parses `date` in UTC mode, where calendar arithmetic meets no daylight-saving change. */
export function parseDate(date: LocalDate): moment.Moment {
  return moment.utc(date, DATE_FORMAT, 'en');
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return parseDate(date).add(dayCount, 'days').format(DATE_FORMAT);
}

export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return parseDate(endDate).diff(parseDate(startDate), 'days');
}

/** Constructing a formatter costs far more than using one. */
const zoneFormatters = new Map<string, Intl.DateTimeFormat>();

/** Returns the calendar date at `timestamp` in the IANA `timeZone`. Throws a RangeError for an unknown zone. */
export function getLocalDate(timestamp: Timestamp, timeZone: string): LocalDate {
  const formatter =
    zoneFormatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  zoneFormatters.set(timeZone, formatter);
  const [month, day, year] = formatter.format(timestamp).split('/');
  return buildDate(Number(year), `${month}-${day}`);
}

/** Returns the latest date with `monthDay` that is not after `today`. */
export function getMostRecentOccurrence(monthDay: MonthDay, today: LocalDate): LocalDate {
  let year = monthDay <= getMonthDay(today) ? getYear(today) : getYear(today) - 1;
  while (monthDay === LEAP_DAY && !isLeapYear(year)) year -= 1;
  return buildDate(year, monthDay);
}
