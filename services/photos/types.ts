import type { Photo } from '@/types/journal';
import type { ImageSize } from '@/utils/photos';

export interface EncodedImage extends ImageSize {
  bytes: Uint8Array<ArrayBuffer>;
}

export interface ImageCodec {
  /** Returns an upright JPEG without metadata, whose long edge is at most `maxEdge`. Rejects an undecodable image. */
  encodeJpeg(sourceUri: string, maxEdge: number): Promise<EncodedImage>;
  /** Returns lower-case hexadecimal digits. */
  computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
}

export interface PhotoStore {
  /** Re-encodes the image at `sourceUri` and stores it as the photo `photoId`. */
  importPhoto(sourceUri: string, photoId: string): Promise<Photo>;
  /** Stores bytes that are already encoded, from a sync or a restore. Rejects if they do not match `photo.sha256`. */
  writePhoto(photo: Photo, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  readPhoto(photoId: string): Promise<Uint8Array<ArrayBuffer>>;
  /** Returns null if the file is not on this phone. */
  getPhotoUri(photoId: string): string | null;
  deletePhotos(photoIds: string[]): Promise<void>;
  /** Deletes every file not in `referencedIds`, except those written since launch: their record may be pending. */
  deleteUnreferencedPhotos(referencedIds: Set<string>): Promise<void>;
}
