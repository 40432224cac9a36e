import { DAY_MS } from '@/constants/time';
import type { Services } from '@/services/types';
import type { Session, SyncFailure, SyncJobName } from '@/types/sync';

import { toSyncFailure } from './ApiError';
import { createApiClient } from './createApiClient';
import { createRetryingJob, type RetryingJob } from './createRetryingJob';
import { getDeferredDownloadIds, resumeAllDownloads, resumeDownloads } from './photoQueues';
import { runSyncTransaction } from './runSyncTransaction';
import { subscribeToNotices, type Notice } from './subscribeToNotices';
import { syncRecords } from './syncRecords';
import { clearRejections } from './syncState';
import { downloadNextPhotos, uploadNextPhotos } from './transferPhotos';
import type { SyncContext } from './types';

/** A token lasts 90 days. */
const RENEWAL_THRESHOLD_MS = 80 * DAY_MS;
/** A long download refreshes the screens, reminders, widgets and calendar at most this often. */
const REFRESH_INTERVAL_MS = 2_000;
/** While another phone uploads thousands of photos, each of its notices must not request all the missing ones. */
const RETRY_DELAY_PER_DEFERRED_PHOTO_MS = 50;

type EngineServices = Pick<
  Services,
  'database' | 'photos' | 'clock' | 'random' | 'syncTransport' | 'tokenStore'
>;

interface EngineOptions {
  session: Session;
  canUpload: boolean;
  getVisiblePhotoIds(): string[];
  onJobStarted(jobName: SyncJobName): void;
  /** A page of records was applied, or the photo `photoId` was transferred. */
  onJobProgressed(jobName: SyncJobName, photoId?: string): void;
  onJobFinished(jobName: SyncJobName, failure: SyncFailure | null): void;
  onJournalChanged(): void;
}

export interface SyncEngine {
  syncRecords(): void;
  /** Resolves when every missing photo is downloaded, is not on the server, or failed. */
  downloadAllPhotos(): Promise<void>;
  /** Aborts the requests. Resolves when no job can write any more. */
  stop(): Promise<void>;
}

/** Syncs at once, and then on every notice and `syncRecords` call, until `stop`. */
export function startSyncEngine(services: EngineServices, options: EngineOptions): SyncEngine {
  const { database, clock, random, syncTransport, tokenStore } = services;
  const controller = new AbortController();
  const { signal } = controller;
  let { session } = options;
  const connection = { serverUrl: session.serverUrl, getToken: () => session.token, signal };
  const api = createApiClient(syncTransport, connection);
  const context: SyncContext = { ...services, api, signal, canUpload: options.canUpload };

  let isFirstRun = true;
  let shouldResumeAllDownloads = true;
  let hasMediaNotice = false;
  let hadDownloads = false;
  let resumeTimer: ReturnType<typeof setTimeout> | undefined;

  function createJob(jobName: SyncJobName, run: () => Promise<void>): RetryingJob {
    return createRetryingJob({
      run,
      signal,
      random,
      onStarted: () => options.onJobStarted(jobName),
      onFinished: (error) => options.onJobFinished(jobName, error === null ? null : toSyncFailure(error)),
    });
  }

  async function renewExpiringSession(): Promise<void> {
    if (session.expiresAt - clock.now() > RENEWAL_THRESHOLD_MS) return;
    session = { ...session, ...(await api.renewSession()) };
    await tokenStore.saveSession(session);
  }

  async function runRecordSync(): Promise<void> {
    if (isFirstRun) await runSyncTransaction(context, clearRejections);
    let refreshedAt = -Infinity;
    let needsRefresh = false;

    function refreshJournal(): void {
      needsRefresh = false;
      refreshedAt = clock.now();
      options.onJournalChanged();
      void downloadJob.trigger();
    }

    try {
      await syncRecords(context, (hasJournalChanged) => {
        options.onJobProgressed('records');
        needsRefresh ||= hasJournalChanged;
        if (needsRefresh && clock.now() - refreshedAt >= REFRESH_INTERVAL_MS) refreshJournal();
      });
    } finally {
      if (needsRefresh) refreshJournal();
    }
    void uploadJob.trigger();
    if (isFirstRun) await renewExpiringSession();
    isFirstRun = false;
  }

  /** The record sync that confirms a batch also triggers the next one. */
  async function runUploads(): Promise<void> {
    await uploadNextPhotos(context, recordJob.trigger, (photoId) =>
      options.onJobProgressed('uploads', photoId),
    );
  }

  /** Retries the deferred photos on screen now, and the others after a delay that grows with their number. */
  async function handleMediaNotice(): Promise<void> {
    const deferredIds = await getDeferredDownloadIds(database);
    if (deferredIds.length === 0) return;
    await runSyncTransaction(context, (transaction) =>
      resumeDownloads(transaction, options.getVisiblePhotoIds()),
    );
    resumeTimer ??= setTimeout(downloadAllPhotos, deferredIds.length * RETRY_DELAY_PER_DEFERRED_PHOTO_MS);
  }

  async function runDownloads(): Promise<void> {
    if (shouldResumeAllDownloads) {
      shouldResumeAllDownloads = false;
      await runSyncTransaction(context, resumeAllDownloads);
    } else if (hasMediaNotice) {
      hasMediaNotice = false;
      await handleMediaNotice();
    }
    const hasMore = await downloadNextPhotos(context, options.getVisiblePhotoIds(), (photoId) =>
      options.onJobProgressed('downloads', photoId),
    );
    if (hasMore) void downloadJob.trigger();
    // A received photo that was already on this phone is now in the upload queue.
    else if (hadDownloads) void uploadJob.trigger();
    hadDownloads = hasMore;
  }

  async function downloadAllPhotos(): Promise<void> {
    clearTimeout(resumeTimer);
    resumeTimer = undefined;
    shouldResumeAllDownloads = true;
    await downloadJob.trigger();
  }

  function handleNotice(notice: Notice): void {
    // A sync after `disconnected` finds a revoked session, and polls where a proxy blocks WebSockets.
    if (notice !== 'mediaChanged') void recordJob.trigger();
    if (notice !== 'recordsChanged') {
      hasMediaNotice = true;
      void downloadJob.trigger();
    }
  }

  const recordJob = createJob('records', runRecordSync);
  const uploadJob = createJob('uploads', runUploads);
  const downloadJob = createJob('downloads', runDownloads);

  subscribeToNotices(syncTransport, { ...connection, random, onNotice: handleNotice });
  void recordJob.trigger();
  void downloadJob.trigger();

  return {
    syncRecords: () => void recordJob.trigger(),
    downloadAllPhotos,
    async stop() {
      controller.abort();
      await Promise.all([recordJob, uploadJob, downloadJob].map((job) => job.waitUntilIdle()));
      clearTimeout(resumeTimer);
    },
  };
}
