import type { LocalDate } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';
import { getAnniversaryMonthDays } from '@/utils/anniversaries';
import { addDays, buildDate, countDaysBetween, getMonthDay, getYear } from '@/utils/dates';

import { countRows } from './countRows';
import { selectMemorySummaries } from './memoryQueries';
import type { SqlExecutor } from './types';

const IS_ELIGIBLE = `kind = 'personal' AND isMuted = 0 AND deletedAt IS NULL`;

/** A prime, so that stepping by it visits every memory before one repeats. */
const FALLBACK_STRIDE = 2_654_435_761;

/** Prefers a memory with a photo, then the oldest. */
async function findAnniversary(executor: SqlExecutor, date: LocalDate): Promise<MemorySummary | undefined> {
  const year = getYear(date);
  const [memory] = await selectMemorySummaries(
    executor,
    `WHERE rowid = (SELECT rowid FROM memories INDEXED BY memoriesByMonthDay
                    WHERE monthDay IN (SELECT value FROM json_each(?)) AND date < ? AND ${IS_ELIGIBLE}
                    ORDER BY photos = '[]', date, createdAt, id LIMIT 1)`,
    [JSON.stringify(getAnniversaryMonthDays(getMonthDay(date), year)), buildDate(year, '01-01')],
  );
  return memory;
}

function countEligibleMemories(executor: SqlExecutor): Promise<number> {
  return countRows(executor, `memories WHERE ${IS_ELIGIBLE}`);
}

/** The choice depends on `date` alone, so a refresh does not change what the widget shows. */
async function pickFallbackMemory(
  executor: SqlExecutor,
  date: LocalDate,
  eligibleCount: number,
): Promise<MemorySummary | undefined> {
  if (eligibleCount === 0) return undefined;
  const offset = (countDaysBetween('1970-01-01', date) * FALLBACK_STRIDE) % eligibleCount;
  const [memory] = await selectMemorySummaries(
    executor,
    `WHERE rowid = (SELECT rowid FROM memories WHERE ${IS_ELIGIBLE} ORDER BY date LIMIT 1 OFFSET ?)`,
    [offset],
  );
  return memory;
}

/**
 * Returns one memory for each of `dayCount` days from `startDate`: an anniversary, or else any other. Returns
 * none if the journal has only muted and world-event memories.
 */
export async function getWidgetMemories(
  executor: SqlExecutor,
  startDate: LocalDate,
  dayCount: number,
): Promise<MemorySummary[]> {
  const memories: MemorySummary[] = [];
  let eligibleCount: number | undefined;
  for (let index = 0; index < dayCount; index += 1) {
    const date = addDays(startDate, index);
    let memory = await findAnniversary(executor, date);
    if (!memory) {
      eligibleCount ??= await countEligibleMemories(executor);
      memory = await pickFallbackMemory(executor, date, eligibleCount);
    }
    if (!memory) break;
    memories.push(memory);
  }
  return memories;
}
