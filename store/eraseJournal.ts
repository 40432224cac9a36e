import { JOURNAL_CACHE_DIRECTORIES } from '@/constants/cacheDirectories';
import { eraseDatabase } from '@/services/database/eraseDatabase';
import { PHOTO_DIRECTORY } from '@/utils/photos';

import { journalChanged } from './actions';
import { journalApi } from './api/journalApi';
import { ACCEPTED_ACCOUNT_KEY } from './slices/calendarSync/enableCalendarSync';
import { removeDeviceCalendar } from './slices/calendarSync/removeDeviceCalendar';
import { signOut } from './slices/session/signOut';
import { settingsChanged } from './slices/settings/settingsSlice';
import type { AppThunk } from './types';

export interface EraseOutcome {
  isCalendarRemoved: boolean;
}

/**
 * Signs out and removes the journal from this phone; the account keeps its data. The entitlement, the app lock and
 * the display settings stay. After a rejection it is safe to run again.
 */
export function eraseJournal(): AppThunk<Promise<EraseOutcome>> {
  return async (dispatch, _getState, { cache, database, documents, keyValueStore, transferFiles }) => {
    // First, so that no running sync writes to the emptied tables.
    await dispatch(signOut());
    const isCalendarRemoved = await dispatch(removeDeviceCalendar());
    await eraseDatabase(database);
    // Listeners respond by cancelling the reminders and clearing the widgets.
    dispatch(settingsChanged({ remindersEnabled: false, lastExportAt: null }));
    dispatch(journalChanged({ origin: 'local' }));
    dispatch(journalApi.util.invalidateTags(['Draft', 'WorldEvent', 'Sync']));

    await documents.deleteDirectory(PHOTO_DIRECTORY);
    for (const directory of Object.values(JOURNAL_CACHE_DIRECTORIES)) await cache.deleteDirectory(directory);
    await transferFiles.deleteExportFiles();
    await keyValueStore.removeItem(ACCEPTED_ACCOUNT_KEY);
    return { isCalendarRemoved };
  };
}
