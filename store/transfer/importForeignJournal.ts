import { insertImportedEntries } from '@/services/database/transferCommands';
import { buildEntryRecords } from '@/utils/transfer/buildEntryRecords';
import { type JournalState, planForeignImport } from '@/utils/transfer/planImport';
import type { ForeignJournal, TransferControls } from '@/utils/transfer/types';

import { getWriteContext } from '../journalWrites';
import type { AppThunk } from '../types';
import { importInBatches, type ImportResult } from './importInBatches';
import { importForeignPhoto } from './photoImport';

export function importForeignJournal(
  journal: ForeignJournal,
  state: JournalState,
  controls: TransferControls,
): AppThunk<Promise<ImportResult>> {
  return (dispatch, _getState, services) =>
    importInBatches(
      planForeignImport(journal, state),
      {
        listPhotoTasks: (entry) => entry.photos.map((file) => () => importForeignPhoto(services, file)),
        commitBatch(batch) {
          const records = batch.map(({ entry, photos }) => buildEntryRecords(entry, photos));
          return services.database.runTransaction((transaction) =>
            insertImportedEntries(transaction, dispatch(getWriteContext()), records),
          );
        },
      },
      controls,
    );
}
