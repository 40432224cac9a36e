import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';

import { fitImageSize } from '@/utils/photos';

const JPEG_QUALITY = 0.85;

/** Writes a temporary JPEG. Decoding applies the EXIF orientation, and encoding writes no metadata. */
export async function renderJpeg(sourceUri: string, maxEdge: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(sourceUri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    original = await context.renderAsync();
    resized = await context.resize(fitImageSize(original, maxEdge)).renderAsync();
    return await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    // A decoded photo holds tens of megabytes that the garbage collector does not see.
    resized?.release();
    original?.release();
    context.release();
  }
}
