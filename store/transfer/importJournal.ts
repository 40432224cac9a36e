import { getDateCounts } from '@/services/database/memoryQueries';
import { memoryTable } from '@/services/database/tables';
import { getStoredVersions } from '@/services/database/transferQueries';
import { countByYear } from '@/utils/transfer/countByYear';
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

export interface ImportPreview extends ImportSummary {
  /** Leaves out added world events, which can be centuries old. */
  countsByYear: Map<number, number>;
}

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
export function previewImport(journal: ParsedJournal): AppThunk<Promise<ImportPreview>> {
  return async (dispatch) => {
    const state = await dispatch(readJournalState(journal));
    if (journal.format !== 'volvelle') {
      const { summary } = planForeignImport(journal, state);
      return { ...summary, countsByYear: countByYear(summary.entryDates) };
    }
    const { entries, summary } = planRestore(journal, state);
    const personalDates = entries.filter(({ kind }) => kind === 'personal').map(({ date }) => date);
    return { ...summary, countsByYear: countByYear(personalDates) };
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
