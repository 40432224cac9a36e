import { getReferencedPhotoIds } from '@/services/database/memoryPurge';
import { restoreConflicts, restoreMemories, restoreRelations } from '@/services/database/transferCommands';
import { enqueuePhotoDownloads } from '@/services/sync/photoQueues';
import type { Services } from '@/services/types';
import type { Photo } from '@/types/journal';
import { yieldToEventLoop } from '@/utils/transfer/checkpoint';
import { type JournalState, planRestore } from '@/utils/transfer/planImport';
import type { TransferControls, VolvelleJournal } from '@/utils/transfer/types';

import { getWriteContext } from '../journalWrites';
import { settingsChanged } from '../slices/settings/settingsSlice';
import type { AppThunk } from '../types';
import { importInBatches, type ImportResult } from './importInBatches';
import { restorePhoto } from './photoImport';

/** A memory keeps a photo whose file is missing, since sync or another export can still supply it. */
export function restoreExport(
  journal: VolvelleJournal,
  state: JournalState,
  controls: TransferControls,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch, _getState, services) => {
    const { database } = services;
    await database.runTransaction((transaction) => restoreRelations(transaction, journal.records));
    // Settings have no updatedAt: in a journal that is in use, the phone's own are the newer ones.
    if (journal.settings && state.occupiedDates.size === 0) dispatch(settingsChanged(journal.settings));

    return importInBatches(
      planRestore(journal, state),
      {
        listPhotoTasks: ({ photos }) => listRestoreTasks(services, journal, photos),
        commitBatch: (batch) =>
          database.runTransaction((transaction) =>
            restoreMemories(
              transaction,
              dispatch(getWriteContext()),
              batch.map(({ entry }) => entry),
            ),
          ),
        async finishImport() {
          await database.runTransaction((transaction) =>
            restoreConflicts(transaction, journal.records.conflicts),
          );
          await restoreAbsentPhotos(services, journal, controls.signal);
        },
      },
      controls,
    );
  };
}

function listRestoreTasks(
  services: Services,
  journal: VolvelleJournal,
  photos: Photo[],
): (() => Promise<Photo | null>)[] {
  return photos.flatMap((photo) => {
    const file = journal.photosById.get(photo.id);
    if (!file) return [];
    // The bytes of a photo never change, so a file on the phone is never replaced.
    return async () => (services.photos.getPhotoUri(photo.id) ? photo : restorePhoto(services, photo, file));
  });
}

/** Supplies the photo files of conflicts, and those that memories already on the phone lack. */
async function restoreAbsentPhotos(
  services: Services,
  journal: VolvelleJournal,
  signal: AbortSignal,
): Promise<void> {
  const { memories, conflicts } = journal.records;
  const referencedIds = await getReferencedPhotoIds(services.database);
  const absentPhotos = [...memories, ...conflicts.map(({ memory }) => memory)]
    .flatMap(({ photos }) => photos)
    .filter(({ id }) => referencedIds.has(id) && !services.photos.getPhotoUri(id));
  for (const storePhoto of listRestoreTasks(services, journal, absentPhotos)) {
    await yieldToEventLoop(signal);
    await storePhoto();
  }
  // Sync does not apply a version that the phone already has, so it would not queue these itself.
  await enqueuePhotoDownloads(
    services.database,
    absentPhotos.filter(({ id }) => !services.photos.getPhotoUri(id)),
  );
}
