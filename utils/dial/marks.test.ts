import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { MONTH_DAYS, getDayIndex } from '@/utils/dates';

import { DEGREES_PER_DAY, RADII, getDayIndexAt, getPointAngle } from './geometry';
import { buildMarkPaths, countMemoriesByDay, getRingLayout } from './marks';

const YEAR = 2027;

function buildDateCount(date: string, counts = {}) {
  return { date, personalCount: 1, eventCount: 0, ...counts };
}

function buildPaths(dateCounts) {
  return buildMarkPaths(dateCounts, getRingLayout(dateCounts, YEAR));
}

function parseStartPoints(path: string) {
  return [...path.matchAll(/M(\S+) ([-\d.]+)/g)].map(([, x, y]) => ({
    dayIndex: getDayIndexAt(getPointAngle({ x: Number(x), y: Number(y) }) / DEGREES_PER_DAY),
    radius: Math.hypot(Number(x), Number(y)),
  }));
}

describe('getRingLayout', () => {
  test.each([
    ['2027-01-01', 10],
    ['2013-01-01', 15],
    ['1950-01-01', 30],
  ])('a journal that starts on %s has %i rings', (date, expected) => {
    expect(getRingLayout([buildDateCount(date)], YEAR).radii).toHaveLength(expected);
  });

  test('an added world event adds no ring', () => {
    const worldEvent = buildDateCount('1969-07-20', { personalCount: 0, eventCount: 1 });

    expect(getRingLayout([worldEvent], YEAR).radii).toHaveLength(10);
  });

  test('dots are smaller in a fuller journal', () => {
    const fullYear = MONTH_DAYS.map((monthDay) => buildDateCount(`2024-${monthDay}`));

    expect(getRingLayout(fullYear, YEAR).dotDiameter).toBeLessThan(getRingLayout([], YEAR).dotDiameter);
  });
});

describe('buildMarkPaths', () => {
  test('draws a memory at the angle of its day on the ring of its year', () => {
    fc.assert(
      fc.property(fc.constantFrom(...MONTH_DAYS), fc.integer({ min: 0, max: 29 }), (monthDay, yearsAgo) => {
        const dateCounts = [buildDateCount(`${YEAR - yearsAgo}-${monthDay}`)];
        const expectedRadius = getRingLayout(dateCounts, YEAR).radii[yearsAgo];

        expect(parseStartPoints(buildPaths(dateCounts).dots)).toEqual([
          { dayIndex: getDayIndex(monthDay), radius: expect.closeTo(expectedRadius, 1) },
        ]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('years older than the last ring share one dot on it', () => {
    const { dots } = buildPaths([buildDateCount('1950-06-14'), buildDateCount('1960-06-14')]);

    expect(parseStartPoints(dots)).toEqual([
      { dayIndex: 165, radius: expect.closeTo(RADII.innermostRing, 1) },
    ]);
  });

  test('an added world event has a tick and no dot', () => {
    const { dots, ticks } = buildPaths([buildDateCount('1969-07-20', { personalCount: 0, eventCount: 1 })]);

    expect(dots).toBe('');
    expect(parseStartPoints(ticks)).toMatchObject([{ dayIndex: getDayIndex('07-20') }]);
  });
});

describe('countMemoriesByDay', () => {
  test('sums the years and kinds of a month-day', () => {
    const dateCounts = [
      buildDateCount('2020-06-14', { personalCount: 2 }),
      buildDateCount('2022-06-14', { eventCount: 1 }),
    ];

    expect(countMemoriesByDay(dateCounts, YEAR)[getDayIndex('06-14')]).toBe(4);
  });

  test.each([
    [2027, [1, 1]],
    [2028, [0, 1]],
  ])('in %i, a leap-day memory counts %j on 02-28 and 02-29', (year, expected) => {
    expect(countMemoriesByDay([buildDateCount('2024-02-29')], year).slice(58, 60)).toEqual(expected);
  });
});
