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

/** Returns the smallest rectangle with the shape of `image` that covers `frame`, centred on it. */
export function getCoveringRectangle(
  image: ImageSize,
  frame: ImageSize,
): ImageSize & { left: number; top: number } {
  const scale = Math.max(frame.width / image.width, frame.height / image.height);
  const [width, height] = [image.width * scale, image.height * scale];
  return { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height };
}

/** Scales `size` down, never up, so that its long edge is at most `maxEdge`. */
export function fitImageSize(size: ImageSize, maxEdge: number = MAX_PHOTO_EDGE_PIXELS): ImageSize {
  const scale = Math.min(1, maxEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}
