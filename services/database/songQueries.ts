import type { MemorySummary, PlaylistEntry } from '@/types/journal';

import { selectMemorySummaries, type PageRange } from './memoryQueries';
import { selectAsJson } from './selectAsJson';
import type { SqlExecutor } from './types';

/** Returns the favourite songs that a live memory uses, in the order of their first memories. */
export function getPlaylist(executor: SqlExecutor): Promise<PlaylistEntry[]> {
  return selectAsJson(
    executor,
    `json_object('firstDate', firstDate, 'song', json_object('id', id, 'title', title, 'artist', artist,
       'artworkUrl', artworkUrl, 'url', url, 'favourite', json('true')))`,
    `SELECT *, (SELECT min(date) FROM memories WHERE songId = songs.id AND deletedAt IS NULL) AS firstDate
     FROM songs WHERE favourite AND deletedAt IS NULL AND firstDate IS NOT NULL
     ORDER BY firstDate, title`,
  );
}

/** Returns one page of the live memories with `songId`, the oldest first. */
export function getSongMemories(
  executor: SqlExecutor,
  songId: string,
  { offset, limit }: PageRange,
): Promise<MemorySummary[]> {
  return selectMemorySummaries(
    executor,
    'WHERE songId = ? AND deletedAt IS NULL ORDER BY date, rowid LIMIT ? OFFSET ?',
    [songId, limit, offset],
  );
}
