import type { SyncFields } from '@/types/journal';
import type { Exported, ExportedRecords } from '@/utils/transfer/exportFormat';
import type { StoredVersion } from '@/utils/transfer/planImport';

import { categoryTable, conflictTable, memoryTable, placeTable, songTable } from './tables';
import type { SqlExecutor } from './types';

export interface JournalTotals {
  memoryCount: number;
  photoCount: number;
  /** Pairs of a year and its number of personal memories. */
  yearCounts: [number, number][];
}

export async function getJournalTotals(executor: SqlExecutor): Promise<JournalTotals> {
  const [counts] = await executor.getAllAsync<Omit<JournalTotals, 'yearCounts'>>(
    `SELECT (SELECT coalesce(sum(personalCount + eventCount), 0) FROM dateCounts) AS memoryCount,
            (SELECT count(DISTINCT value ->> 'id') FROM memories INDEXED BY memoriesWithPhotos, json_each(photos)
             WHERE photos != '[]' AND deletedAt IS NULL) AS photoCount`,
    [],
  );
  const years = await executor.getAllAsync<{ year: number; memoryCount: number }>(
    `SELECT CAST(substr(date, 1, 4) AS INTEGER) AS year, sum(personalCount) AS memoryCount
     FROM dateCounts WHERE personalCount > 0 GROUP BY year`,
    [],
  );
  return { ...counts!, yearCounts: years.map(({ year, memoryCount }) => [year, memoryCount]) };
}

/** Returns the versions of those rows of `tableName`, live or deleted, whose id is in `ids`. */
export async function getStoredVersions(
  executor: SqlExecutor,
  tableName: string,
  ids: string[],
): Promise<Map<string, StoredVersion>> {
  const rows = await executor.getAllAsync<StoredVersion & { id: string }>(
    `SELECT id, updatedAt, deletedAt FROM ${tableName} WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(ids)],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

export async function getMemoryIdsByDate(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAllAsync<{ id: string }>(
    'SELECT id FROM memories WHERE deletedAt IS NULL ORDER BY date, createdAt, id',
    [],
  );
  return rows.map(({ id }) => id);
}

function removeLocalFields<Entity>({
  deletedAt,
  isDirty,
  retainedUntil,
  ...record
}: Entity & SyncFields & { retainedUntil?: unknown }): Exported<Entity> {
  return record as Exported<Entity>;
}

/** Returns the live memories among `memoryIds`, in date order, and their conflicts. */
export async function getExportedMemories(
  executor: SqlExecutor,
  memoryIds: string[],
): Promise<Pick<ExportedRecords, 'memories' | 'conflicts'>> {
  const condition = 'IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL';
  const parameters = [JSON.stringify(memoryIds)];
  const memories = await memoryTable.select(
    executor,
    `WHERE id ${condition} ORDER BY date, createdAt, id`,
    parameters,
  );
  const conflicts = await conflictTable.select(executor, `WHERE memoryId ${condition}`, parameters);
  return { memories: memories.map(removeLocalFields), conflicts: conflicts.map(removeLocalFields) };
}

/** Returns the conflicts whose memory is deleted or missing. */
export async function getExportedOrphanedConflicts(
  executor: SqlExecutor,
): Promise<ExportedRecords['conflicts']> {
  const conflicts = await conflictTable.select(
    executor,
    `WHERE deletedAt IS NULL
     AND NOT EXISTS (SELECT 1 FROM memories WHERE id = conflicts.memoryId AND deletedAt IS NULL)`,
  );
  return conflicts.map(removeLocalFields);
}

/** Returns the records that every part of an export repeats. */
export async function getExportedRelations(
  executor: SqlExecutor,
): Promise<Pick<ExportedRecords, 'categories' | 'songs' | 'places'>> {
  const categories = await categoryTable.select(executor, 'WHERE deletedAt IS NULL');
  const songs = await songTable.select(executor, 'WHERE deletedAt IS NULL');
  // A current-location place without a live memory or conflict would tell where a deleted memory was written.
  const places = await placeTable.select(
    executor,
    `WHERE deletedAt IS NULL AND (source != 'current' OR favourite
       OR EXISTS (SELECT 1 FROM memories WHERE placeId = places.id AND deletedAt IS NULL)
       OR id IN (SELECT memory ->> 'placeId' FROM conflicts WHERE deletedAt IS NULL))`,
  );
  return {
    categories: categories.map(removeLocalFields),
    songs: songs.map(removeLocalFields),
    places: places.map(removeLocalFields),
  };
}
