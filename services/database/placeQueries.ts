import type { MemorySummary, Place } from '@/types/journal';
import type { VisitedPlace } from '@/types/places';
import { createVersion, type WriteContext } from '@/utils/versions';

import { selectMemorySummaries, type PageRange } from './memoryQueries';
import { selectAsJson } from './selectAsJson';
import { placeTable } from './tables';
import type { SqlExecutor } from './types';

const LIVE_MEMORIES_OF_PLACE = 'FROM memories WHERE placeId = places.id AND memories.deletedAt IS NULL';

/** `query` selects the columns of `places` and `memoryCount`. */
function selectPlaces(executor: SqlExecutor, query: string): Promise<VisitedPlace[]> {
  return selectAsJson(
    executor,
    `json_object('id', id, 'name', name, 'region', region, 'lat', lat, 'lng', lng,
       'favourite', json(iif(favourite, 'true', 'false')), 'source', source, 'memoryCount', memoryCount)`,
    query,
  );
}

/** Returns the favourite places that have a live memory, those with the most memories first. */
export function getFavouritePlaces(executor: SqlExecutor): Promise<VisitedPlace[]> {
  return selectPlaces(
    executor,
    `SELECT *, (SELECT count(*) ${LIVE_MEMORIES_OF_PLACE}) AS memoryCount FROM places
     WHERE favourite AND deletedAt IS NULL AND EXISTS (SELECT 1 ${LIVE_MEMORIES_OF_PLACE})
     ORDER BY memoryCount DESC, name`,
  );
}

/** Returns the places that are favourites or have a live memory, the most recently visited first. */
export function getEarlierPlaces(executor: SqlExecutor): Promise<VisitedPlace[]> {
  return selectPlaces(
    executor,
    `SELECT *, (SELECT count(*) ${LIVE_MEMORIES_OF_PLACE}) AS memoryCount FROM places
     WHERE deletedAt IS NULL AND (favourite OR EXISTS (SELECT 1 ${LIVE_MEMORIES_OF_PLACE}))
     ORDER BY (SELECT max(date) ${LIVE_MEMORIES_OF_PLACE}) DESC, name`,
  );
}

/** Returns one page of the live memories at `placeId`, the newest first. */
export function getPlaceMemories(
  executor: SqlExecutor,
  placeId: string,
  { offset, limit }: PageRange,
): Promise<MemorySummary[]> {
  return selectMemorySummaries(
    executor,
    'WHERE placeId = ? AND deletedAt IS NULL ORDER BY date DESC, rowid DESC LIMIT ? OFFSET ?',
    [placeId, limit, offset],
  );
}

export async function setPlaceFavourite(
  transaction: SqlExecutor,
  context: WriteContext,
  { id, favourite }: Pick<Place, 'id' | 'favourite'>,
): Promise<void> {
  const stored = await placeTable.getById(transaction, id);
  if (!stored || stored.deletedAt !== null || stored.favourite === favourite) return;
  await placeTable.upsert(transaction, [{ ...stored, ...createVersion(context, stored), favourite }]);
}
