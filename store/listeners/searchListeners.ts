import { isAnyOf } from '@reduxjs/toolkit';

import { updateSearchIndex } from '@/services/database/searchIndex';

import { applicationStarted, applicationStopped, journalChanged } from '../actions';
import type { StartListening } from '../types';

export const INDEXING_DELAY_MS = 3_000;

/** Indexes once the journal has been idle, so that it slows no sync or import and a later search need not wait. */
export function registerSearchListeners(startListening: StartListening): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let abortController = new AbortController();

  startListening({
    matcher: isAnyOf(applicationStarted, applicationStopped, journalChanged),
    effect(action, { extra }) {
      clearTimeout(timer);
      abortController.abort();
      if (applicationStopped.match(action)) return;
      abortController = new AbortController();
      timer = setTimeout(() => {
        // After a failure the entries stay stale. The next search retries and reports the error.
        updateSearchIndex(extra.database, abortController.signal).catch(() => undefined);
      }, INDEXING_DELAY_MS);
    },
  });
}
