import { lruMemoize } from '@reduxjs/toolkit';

import type { LocalDate, MonthDay } from '@/types/dates';
import type { DateCount, MemoryDetails, MemorySummary } from '@/types/journal';
import { getAnniversaryMonthDays } from '@/utils/anniversaries';

import type { SqlRow, Table } from './defineTable';
import { selectJsonText } from './selectAsJson';
import { categoryTable, memoryTable, placeTable, songTable } from './tables';
import type { SqlExecutor, SqlValue } from './types';

const EXCERPT_LENGTH = 400;

const RELATION_COLUMNS = `
  (SELECT json_object('id', id, 'name', name, 'colour', colour, 'builtIn', builtIn, 'enabled', enabled)
   FROM categories WHERE id = memories.categoryId AND deletedAt IS NULL) AS category,
  (SELECT json_object('id', id, 'title', title, 'artist', artist, 'artworkUrl', artworkUrl, 'url', url,
                      'favourite', favourite)
   FROM songs WHERE id = memories.songId AND deletedAt IS NULL) AS song,
  (SELECT json_object('id', id, 'name', name, 'region', region, 'lat', lat, 'lng', lng, 'favourite', favourite,
                      'source', source)
   FROM places WHERE id = memories.placeId AND deletedAt IS NULL) AS place`;

const SUMMARY_COLUMNS = `id, date, title, categoryId, kind, sourceEventId, songId, placeId, isMuted,
  continuationOfId, createdAt, photos, substr(note, 1, ${EXCERPT_LENGTH}) AS excerpt`;

export interface PageRange {
  offset: number;
  limit: number;
}

function parseRelation<Entity>(table: Table<Entity>, json: SqlValue | undefined): Entity | null {
  return typeof json === 'string' ? table.parseRow(JSON.parse(json)) : null;
}

function parseMemoryWithRelations(row: SqlRow): MemoryDetails {
  return Object.assign(memoryTable.parseRow(row), {
    category: parseRelation(categoryTable, row.category),
    song: parseRelation(songTable, row.song),
    place: parseRelation(placeTable, row.place),
  });
}

/** `clause` follows `FROM memories`: WHERE, ORDER BY and LIMIT. Deleted rows are not filtered out. */
export async function selectMemorySummaries(
  executor: SqlExecutor,
  clause: string,
  parameters: SqlValue[] = [],
): Promise<MemorySummary[]> {
  const rows = await executor.getAllAsync<SqlRow>(
    `SELECT ${SUMMARY_COLUMNS}, ${RELATION_COLUMNS} FROM memories ${clause}`,
    parameters,
  );
  return rows.map((row) => Object.assign(parseMemoryWithRelations(row), { excerpt: row.excerpt as string }));
}

/** Returns the live memories listed on `monthDay` in `year`: the newest year first, each in the order written. */
export function getDayMemories(
  executor: SqlExecutor,
  monthDay: MonthDay,
  year: number,
): Promise<MemorySummary[]> {
  return selectMemorySummaries(
    executor,
    `WHERE monthDay IN (SELECT value FROM json_each(?)) AND deletedAt IS NULL
     ORDER BY substr(date, 1, 4) DESC, date, createdAt, id`,
    [JSON.stringify(getAnniversaryMonthDays(monthDay, year))],
  );
}

/** Returns the live memory with `memoryId`, or null. */
export async function getMemory(executor: SqlExecutor, memoryId: string): Promise<MemoryDetails | null> {
  const [row] = await executor.getAllAsync<SqlRow>(
    `SELECT *, ${RELATION_COLUMNS} FROM memories WHERE id = ? AND deletedAt IS NULL`,
    [memoryId],
  );
  return row ? parseMemoryWithRelations(row) : null;
}

const parseDateCounts = lruMemoize((json: string): DateCount[] =>
  (JSON.parse(json) as [LocalDate, number, number, number][]).map(
    ([date, personalCount, eventCount, resurfacingCount]) => ({
      date,
      personalCount,
      eventCount,
      resurfacingCount,
    }),
  ),
);

/**
 * Returns one count for each date that has a live memory, in date order. Until a count changes, every caller gets the
 * same array and must not modify it.
 */
export async function getDateCounts(executor: SqlExecutor): Promise<DateCount[]> {
  return parseDateCounts(
    await selectJsonText(
      executor,
      'json_array(date, personalCount, eventCount, resurfacingCount)',
      'SELECT * FROM dateCounts ORDER BY date',
    ),
  );
}

/**
 * Returns the id of the personal memory that uses up the free limit on `date`, or null. The parts of the entry
 * `entryId` (a memory's `continuationOfId`, or else its `id`) do not count.
 */
export async function findOccupyingMemoryId(
  executor: SqlExecutor,
  date: LocalDate,
  entryId: string,
): Promise<string | null> {
  const [row] = await executor.getAllAsync<{ id: string }>(
    `SELECT id FROM memories
     WHERE date = ? AND kind = 'personal' AND deletedAt IS NULL AND coalesce(continuationOfId, id) != ?
     ORDER BY createdAt LIMIT 1`,
    [date, entryId],
  );
  return row?.id ?? null;
}
