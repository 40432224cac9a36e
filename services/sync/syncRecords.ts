import { hasErrorCode } from './ApiError';
import { applyResponse } from './applyResponse';
import { beginFullDownload } from './fullDownload';
import { enqueuePhotoUploads } from './photoQueues';
import { readOutgoingPage, type OutgoingPage } from './readOutgoingPage';
import { getRecordPhotos } from './records';
import { runSyncTransaction } from './runSyncTransaction';
import { getCursor, markAllForUpload } from './syncState';
import type { SyncContext } from './types';

/** Bounds the loop against a server that refuses every cursor. */
const MAX_CURSOR_RESET_COUNT = 3;

const EMPTY_PAGE: OutgoingPage = { records: [], isFull: false };

export type PageListener = (hasJournalChanged: boolean) => void;

/** Sends one page and applies the response. Returns whether either side has more. */
async function exchangePage(context: SyncContext, onPageApplied?: PageListener): Promise<boolean> {
  const { api, clock, random, canUpload } = context;
  const { cursor, page } = await runSyncTransaction(context, async (transaction) => {
    const page = canUpload ? await readOutgoingPage(transaction) : EMPTY_PAGE;
    // Before the request: the server may store the records even if its response is lost.
    await enqueuePhotoUploads(transaction, page.records.flatMap(getRecordPhotos));
    return { cursor: await getCursor(transaction), page };
  });

  const response = await api.exchangeChanges(cursor, page.records);
  const hasJournalChanged = await runSyncTransaction(context, (transaction) =>
    applyResponse(transaction, { now: clock.now(), createId: random.createId }, response),
  );
  onPageApplied?.(hasJournalChanged);
  return page.isFull || response.hasMore;
}

/** Exchanges records until neither side has more. A failure keeps the pages that were already applied. */
export async function syncRecords(context: SyncContext, onPageApplied?: PageListener): Promise<void> {
  let cursorResetCount = 0;
  let hasMore = true;
  while (hasMore) {
    try {
      hasMore = await exchangePage(context, onPageApplied);
    } catch (error) {
      if (!hasErrorCode(error, 'cursor_expired', 'history_diverged')) throw error;
      cursorResetCount += 1;
      if (cursorResetCount > MAX_CURSOR_RESET_COUNT) throw error;
      await runSyncTransaction(context, (transaction) =>
        error.code === 'cursor_expired'
          ? beginFullDownload(transaction, error.details.cursor!)
          : markAllForUpload(transaction),
      );
    }
  }
}
