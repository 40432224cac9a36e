import { getDateCounts } from '@/services/database/memoryQueries';
import { memoryTable } from '@/services/database/tables';
import { getStoredVersions } from '@/services/database/transferQueries';
import {
  type ImportSummary,
  type JournalState,
  planForeignImport,
  planRestore,
} from '@/utils/transfer/planImport';
import type { ParsedJournal, TransferControls } from '@/utils/transfer/types';

import { journalChanged } from '../actions';
import { getWriteContext } from '../journalWrites';
import type { AppThunk } from '../types';
import { importForeignJournal } from './importForeignJournal';
import type { ImportResult } from './importInBatches';
import { restoreExport } from './restoreExport';

function readJournalState(journal: ParsedJournal): AppThunk<Promise<JournalState>> {
  return async (dispatch, _getState, { database }) => {
    const entries = journal.format === 'volvelle' ? journal.records.memories : journal.entries;
    const { today, hasUnlimitedMemories } = dispatch(getWriteContext());
    const dateCounts = await getDateCounts(database);
    return {
      today,
      hasUnlimitedMemories,
      versionsById: await getStoredVersions(
        database,
        memoryTable.name,
        entries.map(({ id }) => id),
      ),
      occupiedDates: new Set(
        dateCounts.filter(({ personalCount }) => personalCount > 0).map(({ date }) => date),
      ),
    };
  };
}

/** Returns what `importJournal` would add now. Writes nothing. */
export function previewImport(journal: ParsedJournal): AppThunk<Promise<ImportSummary>> {
  return async (dispatch) => {
    const state = await dispatch(readJournalState(journal));
    return (journal.format === 'volvelle' ? planRestore(journal, state) : planForeignImport(journal, state))
      .summary;
  };
}

/** Imports in batches. After an interruption the committed batches stay, and a second run adds the rest. */
export function importJournal(
  journal: ParsedJournal,
  controls: TransferControls,
): AppThunk<Promise<ImportResult>> {
  return async (dispatch) => {
    const state = await dispatch(readJournalState(journal));
    const result = await dispatch(
      journal.format === 'volvelle'
        ? restoreExport(journal, state, controls)
        : importForeignJournal(journal, state, controls),
    );
    dispatch(journalChanged({ origin: 'local' }));
    return result;
  };
}
