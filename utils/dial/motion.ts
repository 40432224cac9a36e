import {
  DAY_COUNT,
  DEGREES_PER_DAY,
  DIAL_RADIUS,
  RADII,
  getDayIndexAt,
  getDayOfMonth,
  getMonthIndex,
  getMonthStartIndex,
  getPointAngle,
  type Point,
} from './geometry';

type Direction = 1 | -1;

interface Fling {
  targetPosition: number;
  durationMs: number;
}

/** Within this radius the angle of a touch changes too abruptly to follow. */
const DEAD_ZONE_RADIUS = 24;
/** Speeds in days per second. */
const MIN_FLING_SPEED = 25;
const MAX_FLING_SPEED = 900;
/** A fling lasts this many milliseconds times the square root of its speed. */
const FLING_DURATION_FACTOR = 85;

/** Returns the value congruent to `delta` modulo `period` that is nearest to 0. */
function getShortestDelta(delta: number, period: number): number {
  'worklet';
  return delta - period * Math.round(delta / period);
}

function getDistanceFromCentre(point: Point): number {
  'worklet';
  return Math.hypot(point.x, point.y);
}

/** Returns the change of position that keeps the dial under a touch moving from `from` to `to`. */
export function getDragDelta(from: Point, to: Point): number {
  'worklet';
  if (Math.min(getDistanceFromCentre(from), getDistanceFromCentre(to)) < DEAD_ZONE_RADIUS) return 0;
  return getShortestDelta(getPointAngle(from) - getPointAngle(to), 360) / DEGREES_PER_DAY;
}

/** Returns the dial's velocity, in days per second, for a touch at `point` with `velocity` in units per second. */
export function getReleaseVelocity(point: Point, velocity: Point): number {
  'worklet';
  const distance = getDistanceFromCentre(point);
  if (distance < DEAD_ZONE_RADIUS) return 0;
  const radiansPerSecond = (point.y * velocity.x - point.x * velocity.y) / distance ** 2;
  return (radiansPerSecond * DAY_COUNT) / (2 * Math.PI);
}

/**
 * Returns the cubic ease-out that starts at `velocity` (days per second) and ends on a whole day, or null when
 * `velocity` is too low for a fling.
 */
export function getFling(position: number, velocity: number): Fling | null {
  'worklet';
  const speed = Math.min(Math.abs(velocity), MAX_FLING_SPEED);
  if (speed < MIN_FLING_SPEED) return null;
  const durationMs = FLING_DURATION_FACTOR * Math.sqrt(speed);
  // A cubic ease-out starts at three times its mean speed.
  const distance = (speed * durationMs) / 1000 / 3;
  return { targetPosition: Math.round(position + Math.sign(velocity) * distance), durationMs };
}

/** Returns the position of `dayIndex` that is at most half a turn from `position`. */
export function getNearestPosition(position: number, dayIndex: number): number {
  'worklet';
  return dayIndex + DAY_COUNT * Math.round((position - dayIndex) / DAY_COUNT);
}

/**
 * Returns the day index that a tap at `point` selects, or null outside the dial. The hub selects the day under the
 * pointer. A tap one day off a day with memories selects that day.
 */
export function getTappedDayIndex(
  point: Point,
  position: number,
  memoryCounts: readonly number[],
): number | null {
  const distance = getDistanceFromCentre(point);
  if (distance > DIAL_RADIUS) return null;
  if (distance <= RADII.hub) return getDayIndexAt(position);

  const tappedPosition = position + getPointAngle(point) / DEGREES_PER_DAY;
  const nearerSide = tappedPosition >= Math.round(tappedPosition) ? 1 : -1;
  const candidates = [0, nearerSide, -nearerSide].map((offset) =>
    getDayIndexAt(Math.round(tappedPosition) + offset),
  );
  return candidates.find((dayIndex) => memoryCounts[dayIndex]) ?? getDayIndexAt(tappedPosition);
}

/** Returns the nearest other day index in `direction` that has memories, or null when there is none. */
export function findDayWithMemories(
  dayIndex: number,
  direction: Direction,
  memoryCounts: readonly number[],
): number | null {
  for (let distance = 1; distance < DAY_COUNT; distance += 1) {
    const candidate = getDayIndexAt(dayIndex + direction * distance);
    if (memoryCounts[candidate]) return candidate;
  }
  return null;
}

/** Returns the same day of the adjacent month, or that month's last day when it is shorter. */
export function shiftDayIndexByMonth(dayIndex: number, direction: Direction): number {
  const monthIndex = (getMonthIndex(dayIndex) + direction + 12) % 12;
  const lastDayIndex = getMonthStartIndex(monthIndex + 1) - 1;
  return Math.min(getMonthStartIndex(monthIndex) + getDayOfMonth(dayIndex) - 1, lastDayIndex);
}
