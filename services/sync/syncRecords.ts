import type { SqlExecutor } from '@/services/database/types';
import type { ApiSchemas, SyncRecord } from '@/types/sync';
import { waitForNextTask } from '@/utils/waitForNextTask';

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

const EMPTY_PAGE: OutgoingPage = { records: [], serializedRecords: [], isFull: false };

type SyncResponse = ApiSchemas['SyncResponse'];

export type PageListener = (hasJournalChanged: boolean) => void;

async function preparePage(
  transaction: SqlExecutor,
  { canUpload }: SyncContext,
  sentRecords: SyncRecord[] = [],
): Promise<OutgoingPage> {
  const page = canUpload ? await readOutgoingPage(transaction, sentRecords) : EMPTY_PAGE;
  // Before the request: the server may store the records even if its response is lost.
  await enqueuePhotoUploads(transaction, page.records.flatMap(getRecordPhotos));
  return page;
}

/**
 * Exchanges pages until neither side has more. While a request is in flight, the previous response is applied and the
 * next page is read. If either fails, the request's response is dropped, which is as safe as a lost one.
 */
async function exchangePages(context: SyncContext, onPageApplied?: PageListener): Promise<void> {
  const { api, clock, random } = context;

  async function applyPage(response: SyncResponse): Promise<void> {
    const hasJournalChanged = await runSyncTransaction(context, (transaction) =>
      applyResponse(transaction, { now: clock.now(), createId: random.createId }, response),
    );
    onPageApplied?.(hasJournalChanged);
  }

  async function advancePage(sentPage: OutgoingPage, previousResponse?: SyncResponse): Promise<OutgoingPage> {
    // Lets the request leave before this work occupies the JavaScript thread.
    if (previousResponse || sentPage.isFull) await waitForNextTask();
    if (previousResponse) await applyPage(previousResponse);
    if (!sentPage.isFull) return EMPTY_PAGE;
    return runSyncTransaction(context, (transaction) => preparePage(transaction, context, sentPage.records));
  }

  let { cursor, page } = await runSyncTransaction(context, async (transaction) => ({
    cursor: await getCursor(transaction),
    page: await preparePage(transaction, context),
  }));
  let response: SyncResponse | undefined;
  for (;;) {
    const request = api.exchangeChanges(cursor, page.serializedRecords);
    const nextPage = advancePage(page, response);
    // Both settle before either throws, so that a cursor reset follows the last write.
    await Promise.allSettled([request, nextPage]);
    const wasPageFull = page.isFull;
    page = await nextPage;
    response = await request;
    if (!wasPageFull && !response.hasMore) return applyPage(response);
    cursor = response.cursor;
  }
}

/** Exchanges records until neither side has more. A failure keeps the pages that were already applied. */
export async function syncRecords(context: SyncContext, onPageApplied?: PageListener): Promise<void> {
  let cursorResetCount = 0;
  for (;;) {
    try {
      return await exchangePages(context, onPageApplied);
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
