import type { MemorySummary } from '@/types/journal';

import { countRows } from './countRows';
import { selectMemorySummaries, type PageRange } from './memoryQueries';
import type { SqlExecutor } from './types';

/** Matches the partial index `mutedMemories`. */
const MUTED_CLAUSE = 'INDEXED BY mutedMemories WHERE isMuted = 1 AND deletedAt IS NULL';

/** Returns one page of the live muted memories, newest first. */
export function getMutedMemories(
  executor: SqlExecutor,
  { offset, limit }: PageRange,
): Promise<MemorySummary[]> {
  return selectMemorySummaries(executor, `${MUTED_CLAUSE} ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?`, [
    limit,
    offset,
  ]);
}

export function countMutedMemories(executor: SqlExecutor): Promise<number> {
  return countRows(executor, `memories ${MUTED_CLAUSE}`);
}
