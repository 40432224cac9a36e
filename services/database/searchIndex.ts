import { parseSearchTerms } from '@/utils/search/matching';

import type { Database, SqlExecutor, SqlValue } from './types';

const CHUNK_ROW_COUNT = 250;
const STALE_CHUNK = `SELECT memoryRowid FROM staleSearchEntries ORDER BY memoryRowid LIMIT ${CHUNK_ROW_COUNT}`;
const ENTRY_COLUMNS = ['date', 'memoryId', 'kind', 'categoryId', 'hasPhoto', 'hasSong', 'hasPlace', 'text'];

type EntryRow = Record<string, SqlValue> & { text: string };

async function hasStaleEntries(executor: SqlExecutor): Promise<boolean> {
  return (await executor.getAllAsync('SELECT 1 FROM staleSearchEntries LIMIT 1', [])).length > 0;
}

/** An entry holds each word once: no search term contains white space, and less text scans faster. */
async function indexStaleChunk(transaction: SqlExecutor): Promise<void> {
  const rows = await transaction.getAllAsync<EntryRow>(
    `SELECT date, memories.id AS memoryId, kind, categoryId, photos != '[]' AS hasPhoto,
            songs.id IS NOT NULL AS hasSong, places.id IS NOT NULL AS hasPlace,
            concat_ws(' ', memories.title, songs.title, artist, places.name, region, note) AS text
     FROM memories
     LEFT JOIN songs ON songs.id = songId AND songs.deletedAt IS NULL
     LEFT JOIN places ON places.id = placeId AND places.deletedAt IS NULL
     WHERE memories.rowid IN (${STALE_CHUNK}) AND +memories.deletedAt IS NULL`,
    [],
  );
  if (rows.length > 0) {
    const rowPlaceholders = `(${ENTRY_COLUMNS.map(() => '?').join()})`;
    await transaction.runAsync(
      `INSERT OR REPLACE INTO searchEntries (${ENTRY_COLUMNS.join()}) VALUES ${rows.map(() => rowPlaceholders).join()}`,
      rows.flatMap((row) =>
        ENTRY_COLUMNS.map((column) =>
          column === 'text' ? parseSearchTerms(row.text).join(' ') : (row[column] ?? null),
        ),
      ),
    );
  }
  await transaction.execAsync(`DELETE FROM staleSearchEntries WHERE memoryRowid IN (${STALE_CHUNK})`);
}

/** Rebuilds the stale entries, one transaction per chunk, until none is left or `signal` aborts. */
export async function updateSearchIndex(database: Database, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted && (await hasStaleEntries(database)))
    await database.runTransaction(indexStaleChunk);
}
