import { isAnyOf } from '@reduxjs/toolkit';

import { getExpiredMemoryIds, getReferencedPhotoIds } from '@/services/database/memoryPurge';

import {
  applicationBackgrounded,
  applicationResumed,
  applicationStarted,
  applicationStopped,
  journalChanged,
} from '../actions';
import { journalApi } from '../api/journalApi';
import { purgeDeletedMemories } from '../journalWrites';
import type { StartListening } from '../types';

export function registerJournalListeners(startListening: StartListening): void {
  startListening({
    actionCreator: journalChanged,
    effect: (_action, { dispatch }) => void dispatch(journalApi.util.invalidateTags(['Journal'])),
  });

  // Cancels the running queries and the cache's expiry timers.
  startListening({
    actionCreator: applicationStopped,
    effect: (_action, { dispatch }) => void dispatch(journalApi.util.resetApiState()),
  });

  startListening({
    matcher: isAnyOf(applicationStarted, applicationResumed),
    async effect(_action, { dispatch, extra }) {
      const expiredIds = await getExpiredMemoryIds(extra.database, extra.clock.now());
      if (expiredIds.length > 0) await dispatch(purgeDeletedMemories(expiredIds));
    },
  });

  // Once per launch, when listing every photo file delays no screen.
  startListening({
    actionCreator: applicationBackgrounded,
    async effect(_action, { extra, unsubscribe }) {
      unsubscribe();
      await extra.photos.deleteUnreferencedPhotos(await getReferencedPhotoIds(extra.database));
    },
  });
}
