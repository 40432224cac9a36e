import { createTombstoneVersion, type WriteContext } from '@/utils/versions';

import { placeTable } from './tables';
import type { SqlExecutor } from './types';

/** A current-location place records where the user was, so it does not outlive its last memory or conflict. */
export async function deleteUnusedCurrentPlaces(
  transaction: SqlExecutor,
  context: WriteContext,
  placeIds: string[],
): Promise<void> {
  const places = await placeTable.select(
    transaction,
    `WHERE id IN (SELECT value FROM json_each(?)) AND source = 'current' AND deletedAt IS NULL
     AND NOT EXISTS (SELECT 1 FROM memories WHERE placeId = places.id)
     AND NOT EXISTS (SELECT 1 FROM conflicts WHERE memory ->> 'placeId' = places.id AND deletedAt IS NULL)`,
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
