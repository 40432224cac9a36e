import fc from 'fast-check';

import { localDateArbitrary, PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import { addDays, buildDate, getMonthDay, getYear, MONTH_DAYS } from '../dates';
import { getReminderDays, MAX_REMINDER_COUNT } from './eligibility';

const buildCounts = (dates) => dates.map((date) => ({ date, resurfacingCount: 1 }));

describe('with memories on 2024-02-29 and 2023-02-28', () => {
  const dateCounts = buildCounts(['2023-02-28', '2024-02-29']);

  test('reminds of both on 28 February in a common year', () => {
    const [reminderDay, nextDay] = getReminderDays(dateCounts, '2025-02-28');

    expect(reminderDay).toEqual({ date: '2025-02-28', yearsAgo: 1, memoryCount: 2 });
    expect(nextDay.date).toBe('2026-02-28');
  });

  test('reminds of each on its own day in a leap year', () => {
    expect(getReminderDays(dateCounts, '2028-02-28').slice(0, 2)).toEqual([
      { date: '2028-02-28', yearsAgo: 5, memoryCount: 1 },
      { date: '2028-02-29', yearsAgo: 4, memoryCount: 1 },
    ]);
  });
});

test('counts only earlier years of the same month-day', () => {
  const dateCounts = buildCounts(['2022-01-10', '2024-01-10', '2024-01-11', '2025-01-10']);

  expect(getReminderDays(dateCounts, '2025-01-10')[0]).toEqual({
    date: '2025-01-10',
    yearsAgo: 1,
    memoryCount: 2,
  });
});

test.each([
  ['the oldest milestone', ['2015-06-14', '2022-06-14', '2026-06-14'], 5],
  ['the oldest memory when none is a milestone', ['2020-06-14', '2024-06-14'], 7],
])('names %s', (_, dates, yearsAgo) => {
  expect(getReminderDays(buildCounts(dates), '2027-06-14')[0].yearsAgo).toBe(yearsAgo);
});

test('returns the earliest 64 days of a full journal', () => {
  const dateCounts = buildCounts(MONTH_DAYS.map((monthDay) => buildDate(2020, monthDay)));

  const dates = getReminderDays(dateCounts, '2027-12-20').map(({ date }) => date);

  expect(dates).toEqual(
    Array.from({ length: MAX_REMINDER_COUNT }, (_, index) => addDays('2027-12-20', index)),
  );
});

test('over any year, every unmuted past memory resurfaces exactly once', () => {
  const memoriesArbitrary = fc.array(
    fc.record({
      date: fc.oneof(localDateArbitrary, fc.constantFrom('1896-02-29', '2000-02-29', '2023-02-28')),
      isMuted: fc.boolean(),
    }),
    { maxLength: 40 },
  );
  fc.assert(
    fc.property(memoriesArbitrary, localDateArbitrary.map(getYear), (memories, year) => {
      const dateCounts = memories.map(({ date, isMuted }) => ({ date, resurfacingCount: isMuted ? 0 : 1 }));
      const hasLeapDay = new Date(Date.UTC(year, 1, 29)).getUTCMonth() === 1;
      const expectedMonthDays = memories
        .filter(({ date, isMuted }) => !isMuted && getYear(date) < year)
        .map(({ date }) => (hasLeapDay ? getMonthDay(date) : getMonthDay(date).replace('02-29', '02-28')));

      const resurfacedMonthDays = getReminderDays(dateCounts, buildDate(year, '01-01'))
        .filter(({ date }) => getYear(date) === year)
        .flatMap(({ date, memoryCount }) => Array(memoryCount).fill(getMonthDay(date)));

      expect(resurfacedMonthDays).toEqual(expectedMonthDays.sort());
    }),
    PROPERTY_OPTIONS,
  );
});
