import type { LocalDate } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';

import type { RandomSource } from '../random/types';
import { countRows } from './countRows';
import { selectMemorySummaries } from './memoryQueries';
import type { SqlExecutor } from './types';

/** Takes today's date as its one parameter. */
const ELIGIBLE_CONDITION = 'date < ? AND NOT isMuted AND deletedAt IS NULL';
const SAMPLE_SIZE = 32;

/** `dateCounts` has the unmuted personal memories, which spares a scan of them all. */
export async function countShuffleMemories(executor: SqlExecutor, today: LocalDate): Promise<number> {
  const [row] = await executor.getAllAsync<{ count: number }>(
    `SELECT (SELECT coalesce(sum(resurfacingCount), 0) FROM dateCounts WHERE date < ?)
          + (SELECT count(*) FROM memories INDEXED BY worldEventMemories
             WHERE kind = 'event' AND ${ELIGIBLE_CONDITION}) AS count`,
    [today, today],
  );
  return row!.count;
}

/** Returns how many of `memoryIds` are still eligible for Shuffle. */
export function countEligibleIds(
  executor: SqlExecutor,
  today: LocalDate,
  memoryIds: readonly string[],
): Promise<number> {
  return countRows(
    executor,
    `json_each(?) AS ids CROSS JOIN memories ON memories.id = ids.value
     WHERE ${ELIGIBLE_CONDITION}`,
    [JSON.stringify(memoryIds), today],
  );
}

/** Returns the memory with `memoryId`, or null if it is not eligible for Shuffle. */
export async function getShuffleMemory(
  executor: SqlExecutor,
  today: LocalDate,
  memoryId: string,
): Promise<MemorySummary | null> {
  const [memory] = await selectMemorySummaries(executor, `WHERE id = ? AND ${ELIGIBLE_CONDITION}`, [
    memoryId,
    today,
  ]);
  return memory ?? null;
}

/** Returns the ids of the eligible rows among `SAMPLE_SIZE` independent, uniformly drawn rowids, in draw order. */
async function sampleEligibleIds(
  executor: SqlExecutor,
  random: RandomSource,
  today: LocalDate,
): Promise<string[]> {
  const fractions = Array.from({ length: SAMPLE_SIZE }, () => random.getFraction());
  const rows = await executor.getAllAsync<{ id: string }>(
    `SELECT memories.id FROM json_each(?) AS fractions CROSS JOIN memories
       ON memories.rowid = 1 + CAST(fractions.value * (SELECT max(rowid) FROM memories) AS INTEGER)
     WHERE ${ELIGIBLE_CONDITION} ORDER BY fractions.key`,
    [JSON.stringify(fractions), today],
  );
  return rows.map((row) => row.id);
}

/** Scans the date index for every eligible memory outside `excludedIds`, and returns the id of a random one. */
async function scanForRandomId(
  executor: SqlExecutor,
  random: RandomSource,
  today: LocalDate,
  excludedIds: readonly string[],
): Promise<string | undefined> {
  const [row] = await executor.getAllAsync<{ id: string }>(
    `WITH candidates AS MATERIALIZED (
       SELECT rowid FROM memories WHERE ${ELIGIBLE_CONDITION}
         AND rowid NOT IN (SELECT rowid FROM memories WHERE id IN (SELECT value FROM json_each(?))))
     SELECT id FROM memories WHERE rowid =
       (SELECT rowid FROM candidates LIMIT 1 OFFSET CAST(? * (SELECT count(*) FROM candidates) AS INTEGER))`,
    [today, JSON.stringify(excludedIds), random.getFraction()],
  );
  return row?.id;
}

/**
 * Returns a uniformly chosen eligible memory outside `excludedIds`, or null if there is none. Rejection sampling
 * takes constant time at any journal size; the scan runs only when it rejects every sample.
 */
export async function pickRandomMemory(
  executor: SqlExecutor,
  random: RandomSource,
  today: LocalDate,
  excludedIds: readonly string[],
): Promise<MemorySummary | null> {
  const sampledIds = await sampleEligibleIds(executor, random, today);
  const memoryId =
    sampledIds.find((id) => !excludedIds.includes(id)) ??
    (await scanForRandomId(executor, random, today, excludedIds));
  return memoryId === undefined ? null : getShuffleMemory(executor, today, memoryId);
}
