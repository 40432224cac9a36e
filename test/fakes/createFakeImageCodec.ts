import { createHash } from 'node:crypto';

import { fitImageSize } from '@/utils/photos';

const JPEG_START = [0xff, 0xd8, 0xff, 0xe0];

/** Derives the bytes from `sourceUri`. A URI that contains "corrupt" is undecodable. */
export function createFakeImageCodec() {
  return {
    async encodeJpeg(sourceUri: string, maxEdge: number) {
      if (sourceUri.includes('corrupt')) throw new Error(`Cannot decode ${sourceUri}`);
      const bytes = Uint8Array.from([...JPEG_START, ...Buffer.from(sourceUri)]);
      return { bytes, ...fitImageSize({ width: 4032, height: 3024 }, maxEdge) };
    },
    computeSha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
  };
}
