import { unzipSync } from 'fflate';

import type { ColorScheme } from '@/constants/colors';
import { TILE_PALETTE_OFFSET } from '@/constants/map';
import { splitIntoChunks } from '@/utils/collections';
import { getTileFileName } from '@/utils/mapGeometry';

import type { FileStore } from '../files/types';
import type { Maps } from './types';

/** The first entry of the archive. Android clears a cache file by file, the oldest first. */
const FIRST_FILE_NAME = getTileFileName({ level: 0, column: 0, row: 0 });
const COMPLETION_FILE_NAME = 'complete';
const FILES_PER_BATCH = 32;

interface TileManifest {
  /** A hash of the archive and the palettes. */
  version: string;
  /** The bytes of the PNG palette chunk. Every palette has the same length. */
  palettes: Record<ColorScheme, number[]>;
}

export interface UnpackedTiles {
  /** Relative to the cache. */
  directory: string;
  /** False if the cache already held the tiles. */
  wasUnpacked: boolean;
}

/** Unpacks the tiles of `colorScheme` into `cache`, unless it holds those of this version. */
export async function unpackTiles(
  maps: Maps,
  cache: FileStore,
  colorScheme: ColorScheme,
): Promise<UnpackedTiles> {
  const { version, palettes }: TileManifest = require('@/assets/places/tiles.json');
  const schemeDirectory = `map-tiles/${colorScheme}`;
  const directory = `${schemeDirectory}/${version}`;
  const isComplete = [FIRST_FILE_NAME, COMPLETION_FILE_NAME].every((name) =>
    cache.hasFile(`${directory}/${name}`),
  );
  if (isComplete) return { directory, wasUnpacked: false };

  await cache.deleteDirectory(schemeDirectory);
  const entries = Object.entries(unzipSync(await maps.readTileArchive()));
  for (const batch of splitIntoChunks(entries, FILES_PER_BATCH)) {
    await Promise.all(
      batch.map(([fileName, bytes]) => {
        bytes.set(palettes[colorScheme], TILE_PALETTE_OFFSET);
        return cache.writeBytes(`${directory}/${fileName}`, bytes);
      }),
    );
  }
  await cache.writeBytes(`${directory}/${COMPLETION_FILE_NAME}`, new Uint8Array(1));
  return { directory, wasUnpacked: true };
}
