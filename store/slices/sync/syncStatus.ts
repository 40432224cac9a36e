import type { RootState } from '@/store/types';
import type { SyncFailure, SyncSummary } from '@/types/sync';

import { selectIsPremium } from '../entitlement/entitlementSlice';

export type SyncStatus =
  | 'off'
  | 'signInRequired'
  | 'paused'
  | 'offline'
  | 'failed'
  | 'syncing'
  | 'transferringPhotos'
  | 'downloadOnly'
  | 'rejected'
  | 'upToDate';

export function selectSyncFailure({ sync: { jobs } }: RootState): SyncFailure | null {
  return jobs.records.failure ?? jobs.uploads.failure ?? jobs.downloads.failure;
}

/** Returns the most important thing to tell the user. `summary` is undefined while it loads. */
export function selectSyncStatus(state: RootState, summary: SyncSummary | undefined): SyncStatus {
  const { session, settings, sync } = state;
  if (!session.isLoaded && settings.cloudSync) return 'syncing';
  if (!session.account) return settings.cloudSync ? 'signInRequired' : 'off';
  if (!settings.cloudSync) return 'paused';
  if (!sync.isOnline) return 'offline';
  if (selectSyncFailure(state)) return 'failed';
  if (sync.jobs.records.isRunning || !summary?.lastSyncedAt) return 'syncing';
  if (sync.jobs.uploads.isRunning && summary.pendingUploadCount > 0) return 'transferringPhotos';
  if (sync.jobs.downloads.isRunning && summary.pendingDownloadCount > 0) return 'transferringPhotos';
  if (!selectIsPremium(state)) return 'downloadOnly';
  if (summary.rejectedCount > 0) return 'rejected';
  return summary.pendingChangeCount + summary.pendingUploadCount > 0 ? 'syncing' : 'upToDate';
}
