import type { MonthDay } from '@/types/dates';
import type { MatchCount } from '@/types/search';
import { getMonthDay } from '@/utils/dates';

const MONTH_INDEXES = Array.from({ length: 12 }, (_, index) => index);
const SEASON_MONTH_COUNT = 3;
/** The share of the matches above which a month or a season holds most of them. */
const MAJORITY_SHARE = 0.6;

export interface MatchSeason {
  kind: 'singleDay' | 'singleMonth' | 'mostlyMonth' | 'mostlySeason' | 'spread';
  /** Zero-based. They are equal unless `kind` is `mostlySeason`, which can span the new year. */
  firstMonthIndex: number;
  lastMonthIndex: number;
  /** The day with the most matches in the month with the most matches. */
  peakMonthDay: MonthDay;
  matchCount: number;
  /** The matches on each day that has any, summed over the years. */
  dayCounts: ReadonlyMap<MonthDay, number>;
}

function getMonthIndex(monthDay: MonthDay): number {
  return Number(monthDay.slice(0, 2)) - 1;
}

function findMaximum<Item>(items: Item[], getValue: (item: Item) => number): Item {
  return items.reduce((maximum, item) => (getValue(item) > getValue(maximum) ? item : maximum));
}

/** Describes where in the year the matches fall. `matchCounts` must not be empty. */
export function getMatchSeason(matchCounts: readonly MatchCount[]): MatchSeason {
  const dayCounts = new Map<MonthDay, number>();
  const monthCounts = MONTH_INDEXES.map(() => 0);
  for (const { date, count } of matchCounts) {
    const monthDay = getMonthDay(date);
    dayCounts.set(monthDay, (dayCounts.get(monthDay) ?? 0) + count);
    monthCounts[getMonthIndex(monthDay)]! += count;
  }
  const countMatches = (firstMonthIndex: number, monthCount: number): number =>
    MONTH_INDEXES.slice(0, monthCount).reduce(
      (sum, offset) => sum + monthCounts[(firstMonthIndex + offset) % 12]!,
      0,
    );

  const matchCount = countMatches(0, 12);
  const peakMonthIndex = findMaximum(MONTH_INDEXES, (index) => countMatches(index, 1));
  const peakMonthDay = findMaximum(
    [...dayCounts.keys()].filter((monthDay) => getMonthIndex(monthDay) === peakMonthIndex),
    (monthDay) => dayCounts.get(monthDay)!,
  );
  const peak = {
    firstMonthIndex: peakMonthIndex,
    lastMonthIndex: peakMonthIndex,
    peakMonthDay,
    matchCount,
    dayCounts,
  };
  const peakShare = countMatches(peakMonthIndex, 1) / matchCount;
  if (dayCounts.size === 1) return { ...peak, kind: 'singleDay' };
  if (peakShare === 1) return { ...peak, kind: 'singleMonth' };
  if (peakShare > MAJORITY_SHARE) return { ...peak, kind: 'mostlyMonth' };

  const firstMonthIndex = findMaximum(
    MONTH_INDEXES.filter((index) => countMatches(index, 1) > 0),
    (index) => countMatches(index, SEASON_MONTH_COUNT),
  );
  if (countMatches(firstMonthIndex, SEASON_MONTH_COUNT) / matchCount <= MAJORITY_SHARE) {
    return { ...peak, kind: 'spread' };
  }
  const lastOffset = countMatches(firstMonthIndex + 2, 1) > 0 ? 2 : 1;
  return {
    ...peak,
    kind: 'mostlySeason',
    firstMonthIndex,
    lastMonthIndex: (firstMonthIndex + lastOffset) % 12,
  };
}
