import type { Photo } from '@/types/journal';
import { splitIntoChunks } from '@/utils/collections';
import { toOperationError } from '@/utils/errors';

import { hasErrorCode } from './ApiError';
import {
  completeDownload,
  confirmUploads,
  deferDownload,
  enqueuePhotoUploads,
  getNextDownloads,
  getNextUploadIds,
  requeueUnconfirmedUploads,
  setUploadStatus,
} from './photoQueues';
import { runSyncTransaction } from './runSyncTransaction';
import type { SyncContext } from './types';

const UPLOAD_BATCH_SIZE = 20;
const CONCURRENT_UPLOAD_COUNT = 2;
const CONCURRENT_DOWNLOAD_COUNT = 4;

type TransferListener = (photoId: string) => void;

/** Waits for every transfer before it rejects, so that a retry never overlaps one. */
async function settleTransfers(transfers: Promise<void>[]): Promise<void> {
  await Promise.allSettled(transfers);
  await Promise.all(transfers);
}

async function uploadPhoto(
  context: SyncContext,
  photoId: string,
  missingIds: Set<string>,
  onUploaded?: TransferListener,
): Promise<void> {
  const { api, photos } = context;
  try {
    if (missingIds.has(photoId) && photos.getPhotoUri(photoId) !== null) {
      await api.uploadPhoto(photoId, await photos.readPhoto(photoId));
    }
  } catch (error) {
    if (
      !hasErrorCode(error, 'photo_mismatch', 'unsupported_media_type', 'payload_too_large', 'invalid_request')
    ) {
      throw error;
    }
    return runSyncTransaction(context, (transaction) => setUploadStatus(transaction, photoId, 'rejected'));
  }
  await runSyncTransaction(context, (transaction) => setUploadStatus(transaction, photoId, 'uploaded'));
  onUploaded?.(photoId);
}

/**
 * Uploads the next batch of queued photos. They leave the queue only after `syncRecords` resolves to true: the
 * cursor then covers them, so a server restore that loses them gives `history_diverged`. Returns whether it did.
 */
export async function uploadNextPhotos(
  context: SyncContext,
  syncRecords: () => Promise<boolean>,
  onUploaded?: TransferListener,
): Promise<boolean> {
  if (!context.canUpload) return false;
  const photoIds = await runSyncTransaction(context, async (transaction) => {
    await requeueUnconfirmedUploads(transaction);
    return getNextUploadIds(transaction, UPLOAD_BATCH_SIZE);
  });
  if (photoIds.length === 0) return false;
  // Only the server knows whether it has a file: it may have purged it, or been restored without it.
  const missingIds = new Set(await context.api.findMissingPhotoIds(photoIds));
  for (const chunk of splitIntoChunks(photoIds, CONCURRENT_UPLOAD_COUNT)) {
    await settleTransfers(chunk.map((photoId) => uploadPhoto(context, photoId, missingIds, onUploaded)));
  }
  if (!(await syncRecords())) return false;
  await runSyncTransaction(context, confirmUploads);
  return true;
}

/** Returns false if the server does not have the file, or has one that does not match `photo.sha256`. */
async function fetchPhotoFile({ api, photos }: SyncContext, photo: Photo): Promise<boolean> {
  const bytes = await api.downloadPhoto(photo.id);
  if (!bytes) return false;
  try {
    await photos.writePhoto(photo, bytes);
    return true;
  } catch (error) {
    if (toOperationError(error).code === 'storageFull') throw error;
    return false;
  }
}

async function downloadPhoto(
  context: SyncContext,
  photo: Photo,
  onDownloaded?: TransferListener,
): Promise<void> {
  const wasPresent = context.photos.getPhotoUri(photo.id) !== null;
  const hasFile = wasPresent || (await fetchPhotoFile(context, photo));
  await runSyncTransaction(context, async (transaction) => {
    await (hasFile ? completeDownload(transaction, photo.id) : deferDownload(transaction, photo.id));
    // After a server restore, another phone can upload a record whose photo only this phone has.
    if (wasPresent && context.canUpload) await enqueuePhotoUploads(transaction, [photo]);
  });
  if (hasFile) onDownloaded?.(photo.id);
}

/** Downloads the next few queued photos, those of `priorityIds` first. Returns false if there were none. */
export async function downloadNextPhotos(
  context: SyncContext,
  priorityIds: string[],
  onDownloaded?: TransferListener,
): Promise<boolean> {
  const photos = await getNextDownloads(context.database, priorityIds, CONCURRENT_DOWNLOAD_COUNT);
  await settleTransfers(photos.map((photo) => downloadPhoto(context, photo, onDownloaded)));
  return photos.length > 0;
}
