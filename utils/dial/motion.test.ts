import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import { DAY_COUNT, DEGREES_PER_DAY, getDayIndexAt, getPolarPoint, getRotationDegrees } from './geometry';
import {
  findDayWithMemories,
  getDragDelta,
  getFling,
  getNearestPosition,
  getReleaseVelocity,
  getTappedDayIndex,
  shiftDayIndexByMonth,
} from './motion';

const anyPosition = fc.double({ min: -5000, max: 5000, noNaN: true });
const anyDayIndex = fc.integer({ min: 0, max: DAY_COUNT - 1 });
const anyAngle = fc.double({ min: -180, max: 180, noNaN: true });
const anyTouchRadius = fc.double({ min: 60, max: 182, noNaN: true });
const anyFlingVelocity = fc.oneof(fc.integer({ min: 25, max: 9000 }), fc.integer({ min: -9000, max: -25 }));

function buildMemoryCounts(...dayIndexes: number[]) {
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => (dayIndexes.includes(dayIndex) ? 1 : 0));
}

function getDayPoint(dayIndex: number, position = 0, radius = 160) {
  return getPolarPoint(radius, dayIndex * DEGREES_PER_DAY + getRotationDegrees(position));
}

describe('getDragDelta', () => {
  test('rotates the dial by the angle that the touch moved, also across 6 o’clock', () => {
    const anyStep = fc.double({ min: -170, max: 170, noNaN: true });
    fc.assert(
      fc.property(anyAngle, anyStep, anyTouchRadius, anyTouchRadius, (angle, step, fromRadius, toRadius) => {
        const delta = getDragDelta(getPolarPoint(fromRadius, angle), getPolarPoint(toRadius, angle + step));

        expect(getRotationDegrees(delta)).toBeCloseTo(step);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('ignores a touch that crosses the centre', () => {
    expect(getDragDelta({ x: -5, y: 0 }, { x: 5, y: 0 })).toBe(0);
  });
});

describe('getReleaseVelocity', () => {
  test('equals the rate of the drag that it continues', () => {
    const anyVelocity = fc.record({
      x: fc.integer({ min: -3000, max: 3000 }),
      y: fc.integer({ min: -3000, max: 3000 }),
    });
    const intervalSeconds = 1e-7;
    fc.assert(
      fc.property(anyAngle, anyTouchRadius, anyVelocity, (angle, radius, velocity) => {
        const point = getPolarPoint(radius, angle);
        const nextPoint = {
          x: point.x + velocity.x * intervalSeconds,
          y: point.y + velocity.y * intervalSeconds,
        };

        expect(getReleaseVelocity(point, velocity)).toBeCloseTo(
          getDragDelta(point, nextPoint) / intervalSeconds,
          1,
        );
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('is 0 at the centre', () => {
    expect(getReleaseVelocity({ x: 0, y: 0 }, { x: 900, y: 0 })).toBe(0);
  });
});

describe('getFling', () => {
  test('ends on a whole day in the direction of the release', () => {
    fc.assert(
      fc.property(anyPosition, anyFlingVelocity, (position, velocity) => {
        const { targetPosition } = getFling(position, velocity);

        expect(Number.isInteger(targetPosition)).toBe(true);
        expect(Math.sign(targetPosition - position)).toBe(Math.sign(velocity));
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('starts at the velocity of the release', () => {
    const { targetPosition, durationMs } = getFling(0, 400);

    expect((3 * targetPosition * 1000) / durationMs).toBeCloseTo(400, -1);
  });

  test('lasts under three seconds at any velocity', () => {
    expect(getFling(0, 1e6).durationMs).toBeLessThan(3000);
  });

  test('returns null for a slow release', () => {
    expect(getFling(0, -10)).toBeNull();
  });
});

describe('getNearestPosition', () => {
  test('reaches the day within half a turn', () => {
    fc.assert(
      fc.property(anyPosition, anyDayIndex, (position, dayIndex) => {
        const nearestPosition = getNearestPosition(position, dayIndex);

        expect(getDayIndexAt(nearestPosition)).toBe(dayIndex);
        expect(Math.abs(nearestPosition - position)).toBeLessThanOrEqual(DAY_COUNT / 2);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('getTappedDayIndex', () => {
  test('returns the day drawn under the tap at any rotation', () => {
    fc.assert(
      fc.property(anyPosition, anyDayIndex, anyTouchRadius, (position, dayIndex, radius) => {
        expect(getTappedDayIndex(getDayPoint(dayIndex, position, radius), position, [])).toBe(dayIndex);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('prefers an adjacent day with memories, also across the year’s end', () => {
    fc.assert(
      fc.property(anyDayIndex, fc.constantFrom(-1, 1), (dayIndex, offset) => {
        expect(getTappedDayIndex(getDayPoint(dayIndex + offset), 0, buildMemoryCounts(dayIndex))).toBe(
          dayIndex,
        );
      }),
      {
        ...PROPERTY_OPTIONS,
        examples: [
          [0, -1],
          [365, 1],
        ],
      },
    );
  });

  test('ignores memories two days away', () => {
    expect(getTappedDayIndex(getDayPoint(40), 0, buildMemoryCounts(42))).toBe(40);
  });

  test('keeps the tapped day when it has memories', () => {
    expect(getTappedDayIndex(getDayPoint(40.4), 0, buildMemoryCounts(40, 41))).toBe(40);
  });

  test('picks the nearer of two adjacent days with memories', () => {
    expect(getTappedDayIndex(getDayPoint(39.7), 0, buildMemoryCounts(39, 41))).toBe(39);
  });

  test('returns the selected day for the hub', () => {
    expect(getTappedDayIndex({ x: 30, y: 30 }, 165, buildMemoryCounts(166))).toBe(165);
  });

  test('returns null in a corner of the dial’s square', () => {
    expect(getTappedDayIndex({ x: 170, y: 170 }, 0, [])).toBeNull();
  });
});

describe('findDayWithMemories', () => {
  test.each([
    [100, 1, 200],
    [100, -1, 10],
    [200, 1, 10],
    [10, -1, 200],
  ])('from day index %i in direction %i returns %i', (dayIndex, direction, expected) => {
    expect(findDayWithMemories(dayIndex, direction, buildMemoryCounts(10, 100, 200))).toBe(expected);
  });

  test('returns null when no other day has memories', () => {
    expect(findDayWithMemories(10, 1, buildMemoryCounts(10))).toBeNull();
  });
});

describe('shiftDayIndexByMonth', () => {
  test.each([
    ['01-15 to 02-15', 14, 1, 45],
    ['01-31 to 02-29', 30, 1, 59],
    ['12-31 to 01-31', 365, 1, 30],
    ['01-01 to 12-01', 0, -1, 335],
  ])('moves %s', (_, dayIndex, direction, expected) => {
    expect(shiftDayIndexByMonth(dayIndex, direction)).toBe(expected);
  });
});
