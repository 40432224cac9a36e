import fc from 'fast-check';

import { localDateArbitrary, monthDayArbitrary, PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import {
  addDays,
  countDaysBetween,
  getDayIndex,
  getLocalDate,
  getMonthDay,
  getMostRecentOccurrence,
  isLocalDate,
  MONTH_DAYS,
  shiftMonthDay,
} from './dates';

test('the year has 366 distinct month-days', () => {
  expect(new Set(MONTH_DAYS).size).toBe(366);
});

test.each([
  ['12-31', 1, '01-01'],
  ['01-01', -1, '12-31'],
  ['02-28', 1, '02-29'],
])('shifts %s by %i to %s', (monthDay, dayCount, expected) => {
  expect(shiftMonthDay(monthDay, dayCount)).toBe(expected);
});

test('shifting a month-day back undoes any shift', () => {
  fc.assert(
    fc.property(monthDayArbitrary, fc.integer({ min: -5000, max: 5000 }), (monthDay, dayCount) => {
      expect(shiftMonthDay(shiftMonthDay(monthDay, dayCount), -dayCount)).toBe(monthDay);
    }),
    PROPERTY_OPTIONS,
  );
});

test('rejects the index of an invalid month-day', () => {
  expect(() => getDayIndex('02-30')).toThrow('"02-30"');
});

test.each(['2023-02-29', '1900-02-29', '2024-13-01', '2024-1-1', '0000-01-01', '2024-01-01T00:00', ''])(
  'rejects the date "%s"',
  (value) => {
    expect(isLocalDate(value)).toBe(false);
  },
);

test('counts the days that were added', () => {
  fc.assert(
    fc.property(localDateArbitrary, fc.integer({ min: 1, max: 9000 }), (date, dayCount) => {
      expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['2024-03-11T01:30:00Z', 'America/New_York', '2024-03-10'],
  ['2022-12-31T11:30:00Z', 'Pacific/Auckland', '2023-01-01'],
  ['2024-02-28T18:15:00Z', 'Asia/Kathmandu', '2024-02-29'],
])('reads %s in %s as %s', (isoTime, timeZone, expected) => {
  expect(getLocalDate(Date.parse(isoTime), timeZone)).toBe(expected);
});

test.each([
  ['06-14', '2027-06-14', '2027-06-14'],
  ['06-15', '2027-06-14', '2026-06-15'],
  ['02-29', '2027-06-14', '2024-02-29'],
  ['02-29', '2028-02-28', '2024-02-29'],
])('the most recent %s on %s is %s', (monthDay, today, expected) => {
  expect(getMostRecentOccurrence(monthDay, today)).toBe(expected);
});

test('the most recent occurrence is an existing date that is not in the future', () => {
  fc.assert(
    fc.property(monthDayArbitrary, localDateArbitrary, (monthDay, today) => {
      const date = getMostRecentOccurrence(monthDay, today);
      expect(isLocalDate(date) && date <= today && getMonthDay(date) === monthDay).toBe(true);
    }),
    PROPERTY_OPTIONS,
  );
});
