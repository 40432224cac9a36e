import type { Timestamp } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';

import { countRows } from './countRows';
import { selectMemorySummaries } from './memoryQueries';
import type { SqlExecutor } from './types';

const RETAINED_CLAUSE = 'WHERE retainedUntil IS NOT NULL';

export type DeletedMemory = MemorySummary & { retainedUntil: Timestamp };

/** Returns the memories in Recently Deleted, the most recently deleted first. */
export async function getDeletedMemories(executor: SqlExecutor): Promise<DeletedMemory[]> {
  const memories = await selectMemorySummaries(executor, `${RETAINED_CLAUSE} ORDER BY retainedUntil DESC`);
  const rows = await executor.getAllAsync<{ id: string; retainedUntil: Timestamp }>(
    `SELECT id, retainedUntil FROM memories ${RETAINED_CLAUSE}`,
    [],
  );
  const retentionEnds = new Map(rows.map(({ id, retainedUntil }) => [id, retainedUntil]));
  return memories.flatMap((memory) => {
    const retainedUntil = retentionEnds.get(memory.id);
    return retainedUntil === undefined ? [] : [{ ...memory, retainedUntil }];
  });
}

export function countDeletedMemories(executor: SqlExecutor): Promise<number> {
  return countRows(executor, `memories ${RETAINED_CLAUSE}`);
}
