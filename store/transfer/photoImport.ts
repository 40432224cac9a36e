import { JOURNAL_CACHE_DIRECTORIES } from '@/constants/cacheDirectories';
import { MAX_IMPORT_PHOTO_BYTES } from '@/constants/transfer';
import type { Services } from '@/services/types';
import type { Photo } from '@/types/journal';
import { toOperationError } from '@/utils/errors';
import type { ArchiveFile } from '@/utils/transfer/archive/zipReader';

const STAGING_DIRECTORY = JOURNAL_CACHE_DIRECTORIES.importStaging;

/** Returns null if the photo is unreadable. A full disk is no fault of the photo, so it throws. */
async function storeIfReadable<Result>(
  { transferFiles }: Services,
  file: ArchiveFile,
  storeBytes: (bytes: Uint8Array<ArrayBuffer>) => Promise<Result>,
): Promise<Result | null> {
  if (file.size > MAX_IMPORT_PHOTO_BYTES) return null;
  try {
    return await storeBytes((await file.read()) as Uint8Array<ArrayBuffer>);
  } catch (error) {
    if (toOperationError(error).code === 'storageFull') throw error;
    // The image encoders report a failed write without its cause.
    if (transferFiles.isStorageLow())
      throw new Error(`No space left to store ${file.name}`, { cause: error });
    return null;
  }
}

/** Re-encodes another app's photo. Returns null if it is unreadable. */
export function importForeignPhoto(services: Services, file: ArchiveFile): Promise<Photo | null> {
  const { cache, photos, random } = services;
  return storeIfReadable(services, file, async (bytes) => {
    const photoId = random.createId();
    const stagingPath = `${STAGING_DIRECTORY}/${photoId}`;
    await cache.writeBytes(stagingPath, bytes);
    try {
      return await photos.importPhoto(cache.getUri(stagingPath), photoId);
    } finally {
      await cache.deleteFile(stagingPath);
    }
  });
}

/** Stores an exported photo byte for byte. Returns null if it is unreadable or does not match its hash. */
export function restorePhoto(services: Services, photo: Photo, file: ArchiveFile): Promise<Photo | null> {
  return storeIfReadable(services, file, async (bytes) => {
    await services.photos.writePhoto(photo, bytes);
    return photo;
  });
}
