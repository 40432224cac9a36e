import { splitIntoChunks } from '@/utils/collections';
import { parseSearchTerms } from '@/utils/search/matching';

import { countRows } from './countRows';
import { selectAsJson } from './selectAsJson';
import type { Database, SqlExecutor, SqlValue } from './types';

/** The entries of one transaction. Other queries wait for it, so it is short. */
export const INDEX_CHUNK_SIZE = 250;
/** The entries that one walk of the date index selects. */
const INDEX_BATCH_SIZE = 20 * INDEX_CHUNK_SIZE;
const ENTRY_COLUMNS = ['date', 'memoryId', 'categoryId', 'hasPhoto', 'hasSong', 'hasPlace', 'text'];

type EntryRow = Record<string, SqlValue> & { text: string };

function countStaleEntries(executor: SqlExecutor): Promise<number> {
  return countRows(executor, 'staleSearchEntries');
}

/**
 * Returns the rowids of up to `limit` memories with a stale entry. If there are more, it returns the newest: a search
 * lists those first, and entries of neighbouring dates share database pages. Deleted memories come last.
 */
async function getStaleRowids(executor: SqlExecutor, limit: number): Promise<number[]> {
  const staleCount = await countStaleEntries(executor);
  if (staleCount === 0) return [];
  if (staleCount > limit) {
    const newestRowids = await selectAsJson<number>(
      executor,
      'memoryRowid',
      `SELECT rowid AS memoryRowid FROM memories INDEXED BY memoriesByDate
       WHERE deletedAt IS NULL AND +rowid IN staleSearchEntries ORDER BY date DESC LIMIT ${limit}`,
    );
    if (newestRowids.length > 0) return newestRowids;
  }
  return selectAsJson(executor, 'memoryRowid', `SELECT memoryRowid FROM staleSearchEntries LIMIT ${limit}`);
}

/** An entry holds each word once: no search term contains white space, and less text scans faster. */
async function rebuildEntries(transaction: SqlExecutor, rowids: number[]): Promise<void> {
  const staleCondition = 'memoryRowid IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(rowids)];
  const rows = await transaction.getAllAsync<EntryRow>(
    `SELECT date, memories.id AS memoryId, categoryId, photos != '[]' AS hasPhoto,
            songs.id IS NOT NULL AS hasSong, places.id IS NOT NULL AS hasPlace,
            concat_ws(' ', memories.title, songs.title, artist, places.name, region, note) AS text
     FROM staleSearchEntries CROSS JOIN memories ON memories.rowid = memoryRowid
     LEFT JOIN songs ON songs.id = songId AND songs.deletedAt IS NULL
     LEFT JOIN places ON places.id = placeId AND places.deletedAt IS NULL
     WHERE ${staleCondition} AND memories.deletedAt IS NULL ORDER BY date DESC, memoryId DESC`,
    parameters,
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
  await transaction.runAsync(`DELETE FROM staleSearchEntries WHERE ${staleCondition}`, parameters);
}

/** Rebuilds up to one chunk of stale entries. Returns the indexed fraction of the journal, or null if none is stale. */
export async function indexNewestChunk(database: Database): Promise<number | null> {
  const rowids = await getStaleRowids(database, INDEX_CHUNK_SIZE);
  if (rowids.length === 0) return null;
  await database.runTransaction((transaction) => rebuildEntries(transaction, rowids));
  const [staleCount, memoryCount] = await Promise.all([
    countStaleEntries(database),
    countRows(database, 'memories'),
  ]);
  return staleCount === 0 ? null : 1 - staleCount / Math.max(memoryCount, staleCount);
}

/** Rebuilds the stale entries, one transaction per chunk, until none is left or `signal` aborts. */
export async function updateSearchIndex(database: Database, signal?: AbortSignal): Promise<void> {
  while (!signal?.aborted) {
    const rowids = await getStaleRowids(database, INDEX_BATCH_SIZE);
    if (rowids.length === 0) return;
    for (const chunk of splitIntoChunks(rowids, INDEX_CHUNK_SIZE)) {
      if (signal?.aborted) return;
      await database.runTransaction((transaction) => rebuildEntries(transaction, chunk));
    }
  }
}
