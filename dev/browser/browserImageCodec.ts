import { computeSha256 } from '@/services/photos/computeSha256';
import { renderJpeg } from '@/services/photos/renderJpeg';
import type { ImageCodec } from '@/services/photos/types';

/** expo-image-manipulator runs in the browser too, where it returns a blob URL. */
export const browserImageCodec: ImageCodec = {
  async encodeJpeg(sourceUri, maxEdge) {
    const { uri, width, height } = await renderJpeg(sourceUri, maxEdge);
    const response = await fetch(uri);
    return { bytes: new Uint8Array(await response.arrayBuffer()), width, height };
  },
  computeSha256,
};
