import type { Timestamp } from '@/types/dates';
import type { WriteContext } from '@/utils/versions';

import { deleteUnusedCurrentPlaces } from './currentPlaces';
import type { SqlExecutor } from './types';

export async function getExpiredMemoryIds(executor: SqlExecutor, now: Timestamp): Promise<string[]> {
  const rows = await executor.getAllAsync<{ id: string }>(
    'SELECT id FROM memories WHERE retainedUntil <= ?',
    [now],
  );
  return rows.map((row) => row.id);
}

/** Erases the content of memories in Recently Deleted. Each row stays as a tombstone, which may still have to sync. */
export async function purgeMemories(
  transaction: SqlExecutor,
  context: WriteContext,
  memoryIds: string[],
): Promise<void> {
  const condition = 'id IN (SELECT value FROM json_each(?)) AND retainedUntil IS NOT NULL';
  const parameters = [JSON.stringify(memoryIds)];
  const placeRows = await transaction.getAllAsync<{ placeId: string }>(
    `SELECT DISTINCT placeId FROM memories WHERE ${condition} AND placeId IS NOT NULL`,
    parameters,
  );
  // A draft that was written after the deletion is in the list of drafts, and stays there.
  await transaction.runAsync(
    `DELETE FROM drafts
     WHERE EXISTS (SELECT 1 FROM memories WHERE id = drafts.id AND ${condition} AND deletedAt >= drafts.updatedAt)`,
    parameters,
  );
  await transaction.runAsync(
    `UPDATE memories SET title = '', note = '', photos = '[]', categoryId = NULL, songId = NULL, placeId = NULL,
                         retainedUntil = NULL
     WHERE ${condition}`,
    parameters,
  );
  await deleteUnusedCurrentPlaces(
    transaction,
    context,
    placeRows.map((row) => row.placeId),
  );
}

/** Returns the ids of the photos that a memory (live or in Recently Deleted), a conflict or a draft uses. */
export async function getReferencedPhotoIds(executor: SqlExecutor): Promise<Set<string>> {
  const [row] = await executor.getAllAsync<{ photoIds: string }>(
    `SELECT json_group_array(photo ->> 'id') AS photoIds FROM (
       SELECT value AS photo FROM memories, json_each(photos) WHERE photos != '[]'
       UNION ALL SELECT value FROM conflicts, json_each(memory, '$.photos') WHERE deletedAt IS NULL
       UNION ALL SELECT value FROM drafts, json_each(content, '$.photos'))`,
    [],
  );
  return new Set(JSON.parse(row!.photoIds));
}
