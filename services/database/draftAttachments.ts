import type { Draft } from '@/types/drafts';
import type { Place, Song, Stored } from '@/types/journal';

import type { Table } from './defineTable';
import { placeTable, songTable } from './tables';
import type { SqlExecutor } from './types';

async function refreshFavourite<Attachment extends Song | Place>(
  executor: SqlExecutor,
  table: Table<Stored<Attachment>>,
  attachment: Attachment | null,
  editedFavouriteIds: string[],
): Promise<Attachment | null> {
  if (!attachment || editedFavouriteIds.includes(attachment.id)) return attachment;
  const stored = await table.getById(executor, attachment.id);
  return stored?.deletedAt === null ? { ...attachment, favourite: stored.favourite } : attachment;
}

/** Returns `draft` with the stored `favourite` of its song and place, except where the draft edited it. */
export async function refreshFavourites(executor: SqlExecutor, draft: Draft): Promise<Draft> {
  return {
    ...draft,
    song: await refreshFavourite(executor, songTable, draft.song, draft.editedFavouriteIds),
    place: await refreshFavourite(executor, placeTable, draft.place, draft.editedFavouriteIds),
  };
}
