import { zipSync } from 'fflate';

const TILE_BYTE_COUNT = 128;

/** An archive of one blank tile, and no native map. */
export function createFakeMaps() {
  return {
    readTileArchive: jest.fn(async () => zipSync({ '0-0-0.png': new Uint8Array(TILE_BYTE_COUNT) })),
    NativeMapView: null,
  };
}
