import type { IncomingShare } from '@/services/sharedContent/types';
import { hasContent } from '@/utils/drafts';
import { toOperationError } from '@/utils/errors';

import { applicationStarted, applicationStopped } from '../actions';
import { importShare } from '../draftWrites';
import { shareFailed, shareReceived, shareStored } from '../slices/shares/sharesSlice';
import type { AppThunk, StartListening } from '../types';

function storeShare(share: IncomingShare): AppThunk<Promise<void>> {
  return async (dispatch) => {
    dispatch(shareReceived());
    try {
      const draft = await dispatch(importShare(share));
      dispatch(hasContent(draft) ? shareStored(draft.id) : shareFailed({ omissions: draft.omissions }));
    } catch (error) {
      dispatch(shareFailed({ error: toOperationError(error) }));
    }
  };
}

/** Stores each share as a draft at once, also behind the app lock and during onboarding. */
export function registerShareListeners(startListening: StartListening): void {
  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { condition, dispatch, extra }) {
      const unsubscribe = extra.sharedContent.subscribe((share) => void dispatch(storeShare(share)));
      await condition(applicationStopped.match);
      unsubscribe();
    },
  });
}
