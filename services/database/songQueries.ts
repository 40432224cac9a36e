import type { MemorySummary, PlaylistEntry } from '@/types/journal';

import type { SqlRow } from './defineTable';
import { selectMemorySummaries } from './memoryQueries';
import { songTable } from './tables';
import type { SqlExecutor } from './types';

/** Returns the favourite songs that a live memory uses, in the order of their first memories. */
export async function getPlaylist(executor: SqlExecutor): Promise<PlaylistEntry[]> {
  const rows = await executor.getAllAsync<SqlRow>(
    `SELECT id, title, artist, artworkUrl, url, favourite,
            (SELECT min(date) FROM memories WHERE songId = songs.id AND deletedAt IS NULL) AS firstDate
     FROM songs WHERE favourite AND deletedAt IS NULL AND firstDate IS NOT NULL
     ORDER BY firstDate, title`,
    [],
  );
  return rows.map((row) => ({ song: songTable.parseRow(row), firstDate: row.firstDate as string }));
}

export function getSongMemories(executor: SqlExecutor, songId: string): Promise<MemorySummary[]> {
  return selectMemorySummaries(executor, 'WHERE songId = ? AND deletedAt IS NULL ORDER BY date', [songId]);
}
