import { MAX_PHOTO_EDGE_PIXELS } from '@/constants/limits';

export const PHOTO_DIRECTORY = 'photos';

export interface ImageSize {
  width: number;
  height: number;
}

/** Returns the photo's path relative to the document store, whose absolute path changes when iOS updates the app. */
export function getPhotoLocalUri(photoId: string): string {
  return `${PHOTO_DIRECTORY}/${photoId}.jpg`;
}

/** Scales `size` down, never up, so that its long edge is at most `maxEdge`. */
export function fitImageSize(size: ImageSize, maxEdge: number = MAX_PHOTO_EDGE_PIXELS): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
