import { readFileSync } from 'node:fs';
import { crc32 } from 'node:zlib';

import { MAP_COLORS, MAX_TILE_LEVEL, TILE_PALETTE_OFFSET } from '@/constants/map';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { createFakeMaps } from '@/test/fakes/createFakeMaps';
import { getCoveringTiles, getTileFileName } from '@/utils/mapGeometry';

import { unpackTiles } from './unpackTiles';

const bundledMaps = { readTileArchive: async () => new Uint8Array(readFileSync('assets/places/tiles.zip')) };

test('the bundled archive has every tile of every level', async () => {
  const cache = createFakeFileStore();

  const { directory } = await unpackTiles(bundledMaps, cache, 'light');

  const tiles = Array.from({ length: MAX_TILE_LEVEL + 1 }, (_, level) =>
    getCoveringTiles({ x: 0.5, y: 0.5, zoom: 0 }, { width: 256, height: 256 }, level),
  ).flat();
  expect(tiles.map(getTileFileName).filter((name) => !cache.hasFile(`${directory}/${name}`))).toEqual([]);
});

test.each(['light', 'dark'])(
  'a %s tile has a valid palette chunk with that scheme’s sea colour',
  async (colorScheme) => {
    const cache = createFakeFileStore();

    const { directory } = await unpackTiles(bundledMaps, cache, colorScheme);

    const chunk = Buffer.from(await cache.readBytes(`${directory}/5-16-10.png`)).subarray(
      TILE_PALETTE_OFFSET,
    );
    const dataEnd = 8 + chunk.readUInt32BE(0);
    expect(`#${chunk.toString('hex', 8, 11).toUpperCase()}`).toBe(MAP_COLORS[colorScheme].sea);
    expect(chunk.readUInt32BE(dataEnd)).toBe(crc32(chunk.subarray(4, dataEnd)));
    expect(chunk.toString('ascii', dataEnd + 8, dataEnd + 12)).toBe('IDAT');
  },
);

test('unpacks once', async () => {
  const [maps, cache] = [createFakeMaps(), createFakeFileStore()];
  await unpackTiles(maps, cache, 'light');

  await unpackTiles(maps, cache, 'light');

  expect(maps.readTileArchive).toHaveBeenCalledTimes(1);
});

test('unpacks again after the system removes the oldest file', async () => {
  const [maps, cache] = [createFakeMaps(), createFakeFileStore()];
  const { directory } = await unpackTiles(maps, cache, 'light');
  await cache.deleteFile(`${directory}/0-0-0.png`);

  await unpackTiles(maps, cache, 'light');

  expect(cache.hasFile(`${directory}/0-0-0.png`)).toBe(true);
});

test('unpacks again after an interrupted attempt', async () => {
  const [maps, cache] = [createFakeMaps(), createFakeFileStore()];
  const { directory } = await unpackTiles(maps, cache, 'light');
  await cache.deleteFile(`${directory}/complete`);

  expect((await unpackTiles(maps, cache, 'light')).wasUnpacked).toBe(true);
});

test('removes the tiles of an earlier version', async () => {
  const cache = createFakeFileStore();
  await cache.writeBytes('map-tiles/light/earlier/0-0-0.png', new Uint8Array(1));

  await unpackTiles(createFakeMaps(), cache, 'light');

  expect(cache.hasFile('map-tiles/light/earlier/0-0-0.png')).toBe(false);
});
