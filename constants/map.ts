import type { ColorScheme } from './colors';

/** At zoom `z`, the Web Mercator world is `TILE_SIZE_POINTS * 2 ** z` points wide. */
export const TILE_SIZE_POINTS = 256;
export const TILE_SIZE_PIXELS = 512;

/** The deepest bundled level. Beyond it, the map enlarges this level's tiles. */
export const MAX_TILE_LEVEL = 5;
export const MIN_ZOOM = 0.5;
export const MAX_ZOOM = 7;

/** Where the PLTE chunk starts in a tile: after the PNG signature and the IHDR chunk. */
export const TILE_PALETTE_OFFSET = 33;

export const MAP_PIN_SIZE = { width: 48, height: 60 };

/** The tiles are generated from these colours: run `npm run generate:tiles` after a change. */
export const MAP_COLORS: Record<ColorScheme, Record<'sea' | 'shallows' | 'land' | 'ink', string>> = {
  light: { sea: '#B7CABD', shallows: '#C9D7C7', land: '#F0E2C0', ink: '#54401F' },
  dark: { sea: '#122726', shallows: '#193332', land: '#1F1A13', ink: '#D9C391' },
};
