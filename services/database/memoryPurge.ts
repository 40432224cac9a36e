import type { Timestamp } from '@/types/dates';
import { createTombstoneVersion, type WriteContext } from '@/utils/versions';

import { placeTable } from './tables';
import type { SqlExecutor } from './types';

export async function getExpiredMemoryIds(executor: SqlExecutor, now: Timestamp): Promise<string[]> {
  const rows = await executor.getAllAsync<{ id: string }>(
    'SELECT id FROM memories WHERE retainedUntil <= ?',
    [now],
  );
  return rows.map((row) => row.id);
}

/** A current-location place records where the user was, so it does not outlive its last memory. */
async function deleteUnusedCurrentPlaces(
  transaction: SqlExecutor,
  context: WriteContext,
  placeIds: string[],
): Promise<void> {
  const places = await placeTable.select(
    transaction,
    `WHERE id IN (SELECT value FROM json_each(?)) AND source = 'current' AND deletedAt IS NULL
     AND NOT EXISTS (SELECT 1 FROM memories WHERE placeId = places.id)`,
    [JSON.stringify(placeIds)],
  );
  await placeTable.upsert(
    transaction,
    places.map((place) => ({
      ...place,
      ...createTombstoneVersion(context, place),
      name: '',
      region: '',
      lat: 0,
      lng: 0,
    })),
  );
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
  await transaction.runAsync(
    `UPDATE memories SET title = '', note = '', photos = '[]', categoryId = NULL, songId = NULL, placeId = NULL,
                         retainedUntil = NULL
     WHERE ${condition}`,
    parameters,
  );
  await transaction.runAsync(
    `DELETE FROM drafts WHERE id IN (SELECT value FROM json_each(?))
     AND id NOT IN (SELECT id FROM memories WHERE id = drafts.id AND deletedAt IS NULL)`,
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
