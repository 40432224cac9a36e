import { getReferencedPhotoIds } from '@/services/database/memoryPurge';
import type { SqlExecutor } from '@/services/database/types';
import type { Photo } from '@/types/journal';

const HAS_LISTED_ID = 'id IN (SELECT value FROM json_each(?))';

export async function enqueuePhotoUploads(transaction: SqlExecutor, photos: Photo[]): Promise<void> {
  if (photos.length === 0) return;
  await transaction.runAsync(
    `INSERT INTO photoUploads (id) SELECT value FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET status = 'queued'`,
    [JSON.stringify(photos.map((photo) => photo.id))],
  );
}

export async function getNextUploadIds(executor: SqlExecutor, maxCount: number): Promise<string[]> {
  const rows = await executor.getAllAsync<{ id: string }>(
    "SELECT id FROM photoUploads WHERE status = 'queued' ORDER BY rowid LIMIT ?",
    [maxCount],
  );
  return rows.map((row) => row.id);
}

export async function setUploadStatus(
  transaction: SqlExecutor,
  photoId: string,
  status: 'uploaded' | 'rejected',
): Promise<void> {
  await transaction.runAsync('UPDATE photoUploads SET status = ? WHERE id = ?', [status, photoId]);
}

export function confirmUploads(transaction: SqlExecutor): Promise<void> {
  return transaction.execAsync("DELETE FROM photoUploads WHERE status = 'uploaded'");
}

export function requeueUnconfirmedUploads(transaction: SqlExecutor): Promise<void> {
  return transaction.execAsync("UPDATE photoUploads SET status = 'queued' WHERE status = 'uploaded'");
}

export async function enqueuePhotoDownloads(transaction: SqlExecutor, photos: Photo[]): Promise<void> {
  if (photos.length === 0) return;
  await transaction.runAsync(
    "INSERT OR REPLACE INTO photoDownloads (id, photo) SELECT value ->> 'id', value FROM json_each(?)",
    [JSON.stringify(photos)],
  );
}

/** Returns the photos of `priorityIds` first, and then the rest in the order in which they arrived. */
export async function getNextDownloads(
  executor: SqlExecutor,
  priorityIds: string[],
  maxCount: number,
): Promise<Photo[]> {
  const rows = await executor.getAllAsync<{ photo: string }>(
    `SELECT photo FROM photoDownloads WHERE NOT isDeferred ORDER BY ${HAS_LISTED_ID} DESC, rowid LIMIT ?`,
    [JSON.stringify(priorityIds), maxCount],
  );
  return rows.map((row) => JSON.parse(row.photo));
}

export async function completeDownload(transaction: SqlExecutor, photoId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM photoDownloads WHERE id = ?', [photoId]);
}

export async function deferDownload(transaction: SqlExecutor, photoId: string): Promise<void> {
  await transaction.runAsync('UPDATE photoDownloads SET isDeferred = 1 WHERE id = ?', [photoId]);
}

export async function getDeferredDownloadIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAllAsync<{ id: string }>(
    'SELECT id FROM photoDownloads WHERE isDeferred',
    [],
  );
  return rows.map((row) => row.id);
}

export async function resumeDownloads(transaction: SqlExecutor, photoIds: string[]): Promise<void> {
  await transaction.runAsync(`UPDATE photoDownloads SET isDeferred = 0 WHERE ${HAS_LISTED_ID}`, [
    JSON.stringify(photoIds),
  ]);
}

/** Resumes the deferred downloads that the journal still refers to, and drops the others. */
export async function resumeAllDownloads(transaction: SqlExecutor): Promise<void> {
  const deferredIds = await getDeferredDownloadIds(transaction);
  if (deferredIds.length === 0) return;
  const referencedIds = await getReferencedPhotoIds(transaction);
  await resumeDownloads(
    transaction,
    deferredIds.filter((photoId) => referencedIds.has(photoId)),
  );
  await transaction.execAsync('DELETE FROM photoDownloads WHERE isDeferred');
}
