import { Buffer } from 'buffer';
import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from './types';

const JPEG_QUALITY = 0.95;

export function createViewCapture(): ViewCapture {
  return {
    async captureJpeg(view) {
      // `base64` leaves no copy of the memory in the library's temporary directory.
      const encodedImage = await captureRef(view, { format: 'jpg', quality: JPEG_QUALITY, result: 'base64' });
      return new Uint8Array(Buffer.from(encodedImage, 'base64'));
    },
  };
}
