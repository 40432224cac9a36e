import type { MemorySummary } from '@/types/journal';

import { countRows } from './countRows';
import { selectMemorySummaries } from './memoryQueries';
import type { SqlExecutor } from './types';

/** Matches the partial index `mutedMemories`. */
const MUTED_CLAUSE = 'INDEXED BY mutedMemories WHERE isMuted = 1 AND deletedAt IS NULL';

/** Returns the live muted memories, newest first. */
export function getMutedMemories(executor: SqlExecutor): Promise<MemorySummary[]> {
  return selectMemorySummaries(executor, `${MUTED_CLAUSE} ORDER BY date DESC`);
}

export function countMutedMemories(executor: SqlExecutor): Promise<number> {
  return countRows(executor, `memories ${MUTED_CLAUSE}`);
}
