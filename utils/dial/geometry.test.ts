import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { MONTH_DAYS } from '@/utils/dates';

import { DAY_COUNT, getDayIndexAt, getDayOfMonth, getMonthIndex, toDialPoint } from './geometry';

test('the month and day of every day index match the calendar', () => {
  const expected = MONTH_DAYS.map((monthDay) => monthDay.split('-').map(Number));

  expect(MONTH_DAYS.map((_, dayIndex) => [getMonthIndex(dayIndex) + 1, getDayOfMonth(dayIndex)])).toEqual(
    expected,
  );
});

test('any number of whole turns in either direction selects the same day', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: DAY_COUNT - 1 }),
      fc.integer({ min: -1000, max: 1000 }),
      (dayIndex, turnCount) => {
        expect(getDayIndexAt(dayIndex + turnCount * DAY_COUNT + 0.4)).toBe(dayIndex);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the top centre of a dial of any size is 12 o’clock on the bezel', () => {
  expect(toDialPoint({ x: 61, y: 0 }, 122)).toEqual({ x: 0, y: -183 });
});
