import { MAX_PHOTO_EDGE_PIXELS } from '@/constants/limits';
import type { FileStore } from '@/services/files/types';
import { getPhotoLocalUri, PHOTO_DIRECTORY } from '@/utils/photos';

import type { ImageCodec, PhotoStore } from './types';

export function createPhotoStore(documents: FileStore, codec: ImageCodec): PhotoStore {
  const idsWrittenSinceLaunch = new Set<string>();

  function writeFile(photoId: string, bytes: Uint8Array): Promise<void> {
    idsWrittenSinceLaunch.add(photoId);
    return documents.writeBytes(getPhotoLocalUri(photoId), bytes);
  }

  return {
    async importPhoto(sourceUri, photoId) {
      const { bytes, width, height } = await codec.encodeJpeg(sourceUri, MAX_PHOTO_EDGE_PIXELS);
      await writeFile(photoId, bytes);
      return { id: photoId, width, height, sha256: await codec.computeSha256(bytes) };
    },
    async writePhoto(photo, bytes) {
      const sha256 = await codec.computeSha256(bytes);
      if (sha256 !== photo.sha256) {
        throw new Error(`Photo ${photo.id} has sha256 ${sha256}, expected ${photo.sha256}`);
      }
      await writeFile(photo.id, bytes);
    },
    readPhoto: (photoId) => documents.readBytes(getPhotoLocalUri(photoId)),
    getPhotoUri(photoId) {
      const path = getPhotoLocalUri(photoId);
      return documents.hasFile(path) ? documents.getUri(path) : null;
    },
    async deletePhotos(photoIds) {
      for (const photoId of photoIds) await documents.deleteFile(getPhotoLocalUri(photoId));
    },
    async deleteUnreferencedPhotos(referencedIds) {
      for (const fileName of await documents.listFileNames(PHOTO_DIRECTORY)) {
        const photoId = fileName.split('.')[0]!;
        if (referencedIds.has(photoId) || idsWrittenSinceLaunch.has(photoId)) continue;
        await documents.deleteFile(`${PHOTO_DIRECTORY}/${fileName}`);
      }
    },
  };
}
