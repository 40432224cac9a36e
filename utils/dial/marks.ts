import type { MonthDay } from '@/types/dates';
import type { DateCount } from '@/types/journal';
import { getAnniversaryMonthDays } from '@/utils/anniversaries';
import { MONTH_DAYS, getDayIndex, getMonthDay, getYear } from '@/utils/dates';

import { DAY_COUNT, DEGREES_PER_DAY, RADII } from './geometry';
import { buildCircle, buildRadialLine, formatPolarPoint } from './scalePaths';

/** The part of a `DateCount` that the dial draws. */
export type DialDateCount = Pick<DateCount, 'date' | 'personalCount' | 'eventCount'>;

export interface RingLayout {
  /** The year of the outermost ring. */
  year: number;
  /** One radius per ring, outermost first. */
  radii: number[];
  dotDiameter: number;
}

export interface MarkPaths {
  /** One short segment per dot, drawn with round caps. */
  dots: string;
  /** One rim tick per day with memories. */
  ticks: string;
}

const MIN_RING_COUNT = 10;
const MAX_RING_COUNT = 30;
const RING_SPAN = RADII.outermostRing - RADII.innermostRing;
const SPARSE_DOT_DIAMETER = 3.1;
/** Narrower than one day on most rings, so that a full ring still shows separate dots. */
const DENSE_DOT_DIAMETER = 1.3;
const MEMORY_TICK_LENGTH = 11.5;

const MEMORY_TICK_PATHS = Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
  buildRadialLine(dayIndex * DEGREES_PER_DAY, RADII.tickRing - MEMORY_TICK_LENGTH, RADII.tickRing - 0.5),
);

function getDateDayIndex({ date }: DialDateCount): number {
  return getDayIndex(getMonthDay(date));
}

function hasDot(dateCount: DialDateCount): boolean {
  return dateCount.personalCount > 0;
}

/** Returns one ring per year since the oldest personal memory, and a dot size that shrinks as the rings fill. */
export function getRingLayout(dateCounts: readonly DialDateCount[], year: number): RingLayout {
  const dottedDates = dateCounts.filter(hasDot);
  const oldestYear = dottedDates.reduce((oldest, { date }) => Math.min(oldest, getYear(date)), year);
  const ringCount = Math.min(Math.max(year - oldestYear + 1, MIN_RING_COUNT), MAX_RING_COUNT);
  const ringSpacing = RING_SPAN / (ringCount - 1);
  const density = Math.min(dottedDates.length / (DAY_COUNT * ringCount), 1);
  const dotDiameter = SPARSE_DOT_DIAMETER + (DENSE_DOT_DIAMETER - SPARSE_DOT_DIAMETER) * density ** 0.6;
  return {
    year,
    radii: Array.from({ length: ringCount }, (_, ringIndex) => RADII.outermostRing - ringIndex * ringSpacing),
    dotDiameter: Math.min(dotDiameter, ringSpacing * 1.1),
  };
}

/** Returns, per day index, a bit mask of the rings with a dot; bit 0 is the outermost ring. */
export function buildRingMasks(dateCounts: readonly DialDateCount[], { year, radii }: RingLayout): number[] {
  const ringMasks = new Array<number>(DAY_COUNT).fill(0);
  for (const dateCount of dateCounts.filter(hasDot)) {
    const ringIndex = Math.min(Math.max(year - getYear(dateCount.date), 0), radii.length - 1);
    const dayIndex = getDateDayIndex(dateCount);
    ringMasks[dayIndex] = (ringMasks[dayIndex] ?? 0) | (1 << ringIndex);
  }
  return ringMasks;
}

export function includesRing(ringMask: number, ringIndex: number): boolean {
  'worklet';
  return (ringMask & (1 << ringIndex)) !== 0;
}

/** Returns, per day index, the number of memories that its Day lists in `year`. */
export function countMemoriesByDay(dateCounts: readonly DialDateCount[], year: number): number[] {
  const totals = new Map<MonthDay, number>();
  for (const { date, personalCount, eventCount } of dateCounts) {
    const monthDay = getMonthDay(date);
    totals.set(monthDay, (totals.get(monthDay) ?? 0) + personalCount + eventCount);
  }
  return MONTH_DAYS.map((monthDay) =>
    getAnniversaryMonthDays(monthDay, year).reduce((sum, listedDay) => sum + (totals.get(listedDay) ?? 0), 0),
  );
}

export function buildRingsPath({ radii }: RingLayout): string {
  return radii.map(buildCircle).join('');
}

/** By ring radius, then day index. Formatting coordinates is most of the cost of a redraw. */
const dotCommandsByRadius = new Map<number, string[]>();

function buildRingDots(radius: number, ringIndex: number, ringMasks: number[]): string {
  const commands = dotCommandsByRadius.get(radius) ?? new Array<string>(DAY_COUNT);
  dotCommandsByRadius.set(radius, commands);
  let path = '';
  ringMasks.forEach((ringMask, dayIndex) => {
    // The segment has a length because not every renderer draws the caps of an empty one.
    if (includesRing(ringMask, ringIndex))
      path += commands[dayIndex] ??= `M${formatPolarPoint(radius, dayIndex * DEGREES_PER_DAY)}h.01`;
  });
  return path;
}

/** Builds two paths whatever the number of `dateCounts`, which keeps the dial's SVG element count constant. */
export function buildMarkPaths(dateCounts: readonly DialDateCount[], layout: RingLayout): MarkPaths {
  const ringMasks = buildRingMasks(dateCounts, layout);
  const memoryCounts = countMemoriesByDay(dateCounts, layout.year);
  return {
    dots: layout.radii.map((radius, ringIndex) => buildRingDots(radius, ringIndex, ringMasks)).join(''),
    ticks: MEMORY_TICK_PATHS.filter((_, dayIndex) => memoryCounts[dayIndex]).join(''),
  };
}

/** Splits `dateCounts` into those that `previousDateCounts` already marked on the dial and the rest. */
export function splitArrivals(
  previousDateCounts: readonly DialDateCount[],
  dateCounts: readonly DialDateCount[],
): { settled: DialDateCount[]; arriving: DialDateCount[] } {
  const previousDates = new Set(previousDateCounts.map(({ date }) => date));
  return {
    settled: dateCounts.filter(({ date }) => previousDates.has(date)),
    arriving: dateCounts.filter(({ date }) => !previousDates.has(date)),
  };
}
