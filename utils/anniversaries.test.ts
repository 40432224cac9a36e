import fc from 'fast-check';

import { localDateArbitrary, monthDayArbitrary, PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import { getAnniversaryMonthDays, getNextAnniversaryDate, isAnniversary } from './anniversaries';
import { buildDate, getMostRecentOccurrence, getYear, isLocalDate, MONTH_DAYS } from './dates';

function listDates(year) {
  return MONTH_DAYS.map((monthDay) => buildDate(year, monthDay)).filter(isLocalDate);
}

test.each([
  ['02-28', 2025, ['02-28', '02-29']],
  ['02-28', 2028, ['02-28']],
  ['02-29', 2025, ['02-29']],
  ['02-29', 2028, ['02-29']],
  ['03-01', 2025, ['03-01']],
])('lists on %s of %i the month-days %j', (monthDay, year, expected) => {
  expect(getAnniversaryMonthDays(monthDay, year)).toEqual(expected);
});

test('a memory has no anniversary in its own year', () => {
  expect(getNextAnniversaryDate('2027-06-14', '2027-06-14')).toBe('2028-06-14');
});

test('every past memory has exactly one anniversary in any later year', () => {
  fc.assert(
    fc.property(
      monthDayArbitrary,
      localDateArbitrary,
      fc.integer({ min: 1, max: 40 }),
      (monthDay, date, yearCount) => {
        const memoryDate = getMostRecentOccurrence(monthDay, date);
        const dates = listDates(getYear(memoryDate) + yearCount);
        expect(dates.filter((candidate) => isAnniversary(memoryDate, candidate))).toHaveLength(1);
      },
    ),
    {
      ...PROPERTY_OPTIONS,
      examples: [
        ['02-29', '2024-03-01', 1],
        ['02-29', '2024-03-01', 4],
      ],
    },
  );
});

test.each([2025, 2028, 2100])('the days of %i list each month-day exactly once', (year) => {
  const listedMonthDays = listDates(year).flatMap((date) => getAnniversaryMonthDays(date.slice(5), year));

  expect(listedMonthDays).toEqual(MONTH_DAYS);
});
