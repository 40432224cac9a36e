import { zipSync } from 'fflate';
import { createHash } from 'node:crypto';
import { writeFileSync } from 'node:fs';

import { MAX_TILE_LEVEL, TILE_SIZE_PIXELS } from '@/constants/map';
import { getTileFileName } from '@/utils/mapGeometry';

import { drawGeography, type Block, type Raster } from './drawGeography';
import { encodePaletteChunk, encodeTile, getPaletteIndex } from './encodeTile';
import { layOutLabels, type Label } from './layOutLabels';

const ARCHIVE_PATH = 'assets/places/tiles.zip';
const MANIFEST_PATH = 'assets/places/tiles.json';
const MAX_BLOCK_SIZE_PIXELS = 8 * TILE_SIZE_PIXELS;
/** Constant and in local time, as ZIP stores it, so that the same input gives the same archive. */
const MODIFICATION_TIME = new Date(2000, 0, 1);

function listBlocks(level: number): Block[] {
  const worldSize = TILE_SIZE_PIXELS * 2 ** level;
  const size = Math.min(worldSize, MAX_BLOCK_SIZE_PIXELS);
  const offsets = Array.from({ length: worldSize / size }, (_, index) => index * size);
  return offsets.flatMap((top) => offsets.map((left) => ({ level, left, top, size })));
}

function drawLabel({ ink }: Raster, block: Block, label: Label): void {
  const left = label.left - block.left;
  const top = label.top - block.top;
  for (let y = Math.max(-top, 0); y < Math.min(label.height, block.size - top); y += 1) {
    for (let x = Math.max(-left, 0); x < Math.min(label.width, block.size - left); x += 1) {
      const labelOffset = y * label.width + x;
      if (label.halo[labelOffset] !== 0) ink[(top + y) * block.size + left + x] = label.ink[labelOffset]!;
    }
  }
}

function encodeBlock({ surface, ink }: Raster, block: Block): Record<string, Uint8Array> {
  const files: Record<string, Uint8Array> = {};
  for (let top = 0; top < block.size; top += TILE_SIZE_PIXELS) {
    for (let left = 0; left < block.size; left += TILE_SIZE_PIXELS) {
      const column = (block.left + left) / TILE_SIZE_PIXELS;
      const row = (block.top + top) / TILE_SIZE_PIXELS;
      files[getTileFileName({ level: block.level, column, row })] = encodeTile((x, y) => {
        const offset = (top + y) * block.size + left + x;
        return getPaletteIndex(surface[offset]!, ink[offset]!);
      });
    }
  }
  return files;
}

async function generateTiles(): Promise<void> {
  const files: Record<string, Uint8Array> = {};
  for (let level = 0; level <= MAX_TILE_LEVEL; level += 1) {
    const labels = await layOutLabels(level);
    for (const block of listBlocks(level)) {
      const raster = await drawGeography(block);
      labels.forEach((label) => drawLabel(raster, block, label));
      Object.assign(files, encodeBlock(raster, block));
    }
  }

  // PNG is already compressed, and stored entries unpack without inflating.
  const archive = zipSync(files, { level: 0, mtime: MODIFICATION_TIME });
  const palettes = { light: [...encodePaletteChunk('light')], dark: [...encodePaletteChunk('dark')] };
  const version = createHash('sha256')
    .update(archive)
    .update(JSON.stringify(palettes))
    .digest('hex')
    .slice(0, 12);
  writeFileSync(ARCHIVE_PATH, archive);
  writeFileSync(MANIFEST_PATH, `${JSON.stringify({ version, palettes })}\n`);
  console.log(`${ARCHIVE_PATH}: ${Object.keys(files).length} tiles, ${archive.length} bytes`);
}

void generateTiles();
