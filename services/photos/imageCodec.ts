import { File } from 'expo-file-system';

import { computeSha256 } from './computeSha256';
import { renderJpeg } from './renderJpeg';
import type { ImageCodec } from './types';

export const imageCodec: ImageCodec = {
  async encodeJpeg(sourceUri, maxEdge) {
    const { uri, width, height } = await renderJpeg(sourceUri, maxEdge);
    const temporaryFile = new File(uri);
    const bytes = await temporaryFile.bytes();
    temporaryFile.delete();
    return { bytes, width, height };
  },
  computeSha256,
};
