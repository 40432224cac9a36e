import type { LocalDate, MonthDay } from '@/types/dates';
import type { DateCount, MemorySummary } from '@/types/journal';
import { getNextAnniversaryDate, getYearsAgo, isAnniversary, isMilestone } from '@/utils/anniversaries';
import { getMonthDay } from '@/utils/dates';

/** Each weight exceeds the sum of the weights after it. */
const RANK_WEIGHTS = { personal: 8, entryStart: 4, milestone: 2, photo: 1 };

function getPreviewRank(memory: MemorySummary, today: LocalDate): number {
  return (
    (memory.kind === 'personal' ? RANK_WEIGHTS.personal : 0) +
    (memory.continuationOfId === null ? RANK_WEIGHTS.entryStart : 0) +
    (isMilestone(getYearsAgo(memory.date, today)) ? RANK_WEIGHTS.milestone : 0) +
    (memory.photos.length > 0 ? RANK_WEIGHTS.photo : 0)
  );
}

/** Returns the unmuted `memories`, the best for the preview card first. Of equal ranks the older is first. */
export function rankPreviewMemories(memories: readonly MemorySummary[], today: LocalDate): MemorySummary[] {
  return memories
    .filter((memory) => !memory.isMuted)
    .sort(
      (first, second) =>
        getPreviewRank(second, today) - getPreviewRank(first, today) || compareByDate(first, second),
    );
}

function compareByDate(first: MemorySummary, second: MemorySummary): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}

/** Returns the unmuted personal `memories` that have an anniversary on `date`, oldest first. */
export function getReturningMemories(memories: readonly MemorySummary[], date: LocalDate): MemorySummary[] {
  return memories
    .filter((memory) => memory.kind === 'personal' && !memory.isMuted && isAnniversary(memory.date, date))
    .sort(compareByDate);
}

/**
 * Returns the first date, from `today` on, on which an unmuted personal memory returns, or null. `dateCounts` is in
 * date order.
 */
export function findNextReturnDate(dateCounts: readonly DateCount[], today: LocalDate): LocalDate | null {
  // The oldest date of a month-day returns no later than the others, so at most 366 dates need the rule.
  const oldestDates = new Map<MonthDay, LocalDate>();
  for (const { date, resurfacingCount } of dateCounts) {
    const monthDay = getMonthDay(date);
    if (resurfacingCount > 0 && !oldestDates.has(monthDay)) oldestDates.set(monthDay, date);
  }
  return [...oldestDates.values()].map((date) => getNextAnniversaryDate(date, today)).sort()[0] ?? null;
}
