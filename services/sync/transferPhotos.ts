import type { Photo } from '@/types/journal';
import { toOperationError } from '@/utils/errors';

import { hasErrorCode } from './ApiError';
import {
  completeDownload,
  completeUpload,
  deferDownload,
  getNextDownloads,
  getNextUploadIds,
  rejectUpload,
} from './photoQueues';
import { runSyncTransaction } from './runSyncTransaction';
import type { SyncContext } from './types';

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
  onUploaded?: TransferListener,
): Promise<void> {
  const { api, photos } = context;
  try {
    // Only the server knows whether it has the file: it may have purged it, or been restored without it.
    if (photos.getPhotoUri(photoId) !== null && !(await api.hasPhoto(photoId))) {
      await api.uploadPhoto(photoId, await photos.readPhoto(photoId));
    }
  } catch (error) {
    if (
      !hasErrorCode(error, 'photo_mismatch', 'unsupported_media_type', 'payload_too_large', 'invalid_request')
    ) {
      throw error;
    }
    return runSyncTransaction(context, (transaction) => rejectUpload(transaction, photoId));
  }
  await runSyncTransaction(context, (transaction) => completeUpload(transaction, photoId));
  onUploaded?.(photoId);
}

/** Uploads the next few queued photos. Returns false if there were none. */
export async function uploadNextPhotos(
  context: SyncContext,
  onUploaded?: TransferListener,
): Promise<boolean> {
  const photoIds = context.canUpload ? await getNextUploadIds(context.database, CONCURRENT_UPLOAD_COUNT) : [];
  await settleTransfers(photoIds.map((photoId) => uploadPhoto(context, photoId, onUploaded)));
  return photoIds.length > 0;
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
  const hasFile = context.photos.getPhotoUri(photo.id) !== null || (await fetchPhotoFile(context, photo));
  await runSyncTransaction(context, (transaction) =>
    hasFile ? completeDownload(transaction, photo.id) : deferDownload(transaction, photo.id),
  );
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
