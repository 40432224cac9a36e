/**
 * Coordinates of the dial. Lengths are in dial units, measured from the centre of a `DIAL_SIZE` square. Angles are in
 * degrees, clockwise from 12 o'clock. A `position` is the fractional day index under the pointer; it is unbounded, so
 * the dial crosses the year's end in both directions without a jump.
 */

import { MONTH_LENGTHS } from '@/utils/dates';

export interface Point {
  x: number;
  y: number;
}

export const DAY_COUNT = 366;
export const DEGREES_PER_DAY = 360 / DAY_COUNT;
export const DIAL_SIZE = 366;
export const DIAL_RADIUS = DIAL_SIZE / 2;

export const RADII = {
  hub: 59,
  innermostRing: 68,
  outermostRing: 123.5,
  face: 131,
  seasonBand: 135,
  monthBaseline: 141,
  monthRing: 156,
  tickRing: 170,
  bezel: 172,
  grip: 176,
} as const;

/** Day index of each month's first day, followed by `DAY_COUNT`. */
const MONTH_START_INDEXES = Array.from({ length: 13 }, (_, monthIndex) =>
  MONTH_LENGTHS.slice(0, monthIndex).reduce((sum, length) => sum + length, 0),
);

/** Returns the day index, 0 to 365, nearest to `position`. */
export function getDayIndexAt(position: number): number {
  'worklet';
  return ((Math.round(position) % DAY_COUNT) + DAY_COUNT) % DAY_COUNT;
}

/** Returns the month index, 0 to 11, of `dayIndex`. */
export function getMonthIndex(dayIndex: number): number {
  'worklet';
  return MONTH_START_INDEXES.findIndex((startIndex) => startIndex > dayIndex) - 1;
}

/** Returns the day index of the first day of `monthIndex`; 12 gives `DAY_COUNT`. */
export function getMonthStartIndex(monthIndex: number): number {
  'worklet';
  return MONTH_START_INDEXES[monthIndex] ?? DAY_COUNT;
}

/** Returns the day of the month, 1 to 31, of `dayIndex`. */
export function getDayOfMonth(dayIndex: number): number {
  'worklet';
  return dayIndex - getMonthStartIndex(getMonthIndex(dayIndex)) + 1;
}

/** Returns the rotation of the dial that puts `position` under the pointer. */
export function getRotationDegrees(position: number): number {
  'worklet';
  return -position * DEGREES_PER_DAY;
}

export function getPointAngle({ x, y }: Point): number {
  'worklet';
  return (Math.atan2(x, -y) * 180) / Math.PI;
}

export function getPolarPoint(radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: radius * Math.sin(radians), y: -radius * Math.cos(radians) };
}

/** Converts `point`, relative to the top left corner of a dial `size` points wide, to dial units. */
export function toDialPoint(point: Point, size: number): Point {
  'worklet';
  const unitsPerPoint = DIAL_SIZE / size;
  return { x: point.x * unitsPerPoint - DIAL_RADIUS, y: point.y * unitsPerPoint - DIAL_RADIUS };
}
