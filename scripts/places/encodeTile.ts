import { crc32, deflateSync } from 'node:zlib';

import type { ColorScheme } from '@/constants/colors';
import { MAP_COLORS, TILE_SIZE_PIXELS } from '@/constants/map';

/*
 * A tile is a 4-bit indexed PNG. Each index is one of three surfaces under one of five ink opacities, so the app
 * derives the dark tiles by replacing the palette chunk. sharp cannot write a fixed palette.
 */
const SURFACES = ['sea', 'shallows', 'land'] as const;
const INK_OPACITIES = [0, 0.14, 0.38, 0.66, 1];

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 4;
const INDEXED_COLOR_TYPE = 3;

const inkIndexByValue = Array.from({ length: 256 }, (_, value) => {
  const errors = INK_OPACITIES.map((opacity) => Math.abs(opacity - value / 255));
  return errors.indexOf(Math.min(...errors));
});

/** `surface` is 0 for sea, 128 for shallows and 255 for land. `ink` is an opacity from 0 to 255. */
export function getPaletteIndex(surface: number, ink: number): number {
  return Math.round(surface / 128) * INK_OPACITIES.length + inkIndexByValue[ink]!;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

export function encodePaletteChunk(colorScheme: ColorScheme): Buffer {
  const colors = MAP_COLORS[colorScheme];
  const parseColor = (color: string): number[] => [...Buffer.from(color.slice(1), 'hex')];
  const ink = parseColor(colors.ink);
  const channels = SURFACES.flatMap((surface) =>
    INK_OPACITIES.flatMap((opacity) =>
      parseColor(colors[surface]).map((value, index) => Math.round(value + (ink[index]! - value) * opacity)),
    ),
  );
  return encodeChunk('PLTE', Buffer.from(channels));
}

/** Returns a PNG with the light palette. `getIndexAt` returns the palette index of a pixel. */
export function encodeTile(getIndexAt: (x: number, y: number) => number): Buffer {
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]);
  header.writeUInt32BE(TILE_SIZE_PIXELS, 0);
  header.writeUInt32BE(TILE_SIZE_PIXELS, 4);

  // Each scanline starts with a filter byte of 0.
  const scanlineLength = 1 + TILE_SIZE_PIXELS / 2;
  const scanlines = Buffer.alloc(scanlineLength * TILE_SIZE_PIXELS);
  for (let y = 0; y < TILE_SIZE_PIXELS; y += 1) {
    for (let x = 0; x < TILE_SIZE_PIXELS; x += 2) {
      scanlines[y * scanlineLength + 1 + x / 2] = (getIndexAt(x, y) << BIT_DEPTH) | getIndexAt(x + 1, y);
    }
  }

  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodePaletteChunk('light'),
    encodeChunk('IDAT', deflateSync(scanlines, { level: 9 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
