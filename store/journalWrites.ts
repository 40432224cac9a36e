import { truncateWriteAheadLog } from '@/services/database/eraseDatabase';
import type { JournalWriteContext } from '@/services/database/memoryCommands';
import { getReferencedPhotoIds, purgeMemories } from '@/services/database/memoryPurge';
import { memoryTable } from '@/services/database/tables';
import type { SqlExecutor } from '@/services/database/types';
import { getLocalDate } from '@/utils/dates';
import { hasPremiumAccess } from '@/utils/premiumAccess';

import { journalChanged } from './actions';
import type { AppThunk } from './types';

export function getWriteContext(): AppThunk<JournalWriteContext> {
  return (_dispatch, getState, { clock, random }) => {
    const now = clock.now();
    return {
      now,
      createId: random.createId,
      today: getLocalDate(now, clock.getTimeZone()),
      hasUnlimitedMemories: hasPremiumAccess(getState().entitlement.entitlement, now),
    };
  };
}

/** Runs `command` in one transaction, then dispatches `journalChanged`. */
export function writeJournal<Result>(
  command: (transaction: SqlExecutor, context: JournalWriteContext) => Promise<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, _getState, { database }) => {
    const result = await database.runTransaction((transaction) =>
      command(transaction, dispatch(getWriteContext())),
    );
    dispatch(journalChanged({ origin: 'local' }));
    return result;
  };
}

/** Erases the text and the photo files of memories in Recently Deleted. */
export function purgeDeletedMemories(memoryIds: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, photos }) => {
    const memories = await memoryTable.getByIds(database, memoryIds);
    await dispatch(writeJournal((transaction, context) => purgeMemories(transaction, context, memoryIds)));
    const referencedIds = await getReferencedPhotoIds(database);
    const photoIds = memories.flatMap((memory) => memory.photos.map((photo) => photo.id));
    await photos.deletePhotos(photoIds.filter((photoId) => !referencedIds.has(photoId)));
    await truncateWriteAheadLog(database);
  };
}
