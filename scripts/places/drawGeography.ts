import { geoArea, geoGraticule, geoMercator, geoPath } from 'd3-geo';
import type { MultiPolygon } from 'geojson';
import sharp from 'sharp';

import { TILE_SIZE_PIXELS } from '@/constants/map';

import { getPolygons, readWorldAtlas, type WorldAtlas } from './readWorldAtlas';

/** Geometry this far outside a block can still reach it with a wide stroke. */
const CLIP_MARGIN_PIXELS = 32;

/** A square of adjacent tiles that is rasterized at once. Positions are in pixels of the level. */
export interface Block {
  level: number;
  left: number;
  top: number;
  size: number;
}

/** One byte per pixel, with the values that `getPaletteIndex` takes. */
export interface Raster {
  surface: Buffer;
  ink: Buffer;
}

const atlases = {
  coarse: readWorldAtlas('110m'),
  medium: readWorldAtlas('50m'),
  fine: readWorldAtlas('10m'),
};

function getAtlas(level: number): WorldAtlas {
  if (level <= 1) return atlases.coarse;
  return level <= 4 ? atlases.medium : atlases.fine;
}

/** Quantization reverses the winding of a few islets, which d3 then reads as the rest of the globe. */
function getLand(atlas: WorldAtlas): MultiPolygon {
  const polygons = atlas.countries.flatMap(getPolygons).filter((polygon) => geoArea(polygon) < Math.PI);
  return { type: 'MultiPolygon', coordinates: polygons.map((polygon) => polygon.coordinates) };
}

function rasterize(size: number, shapes: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <rect width="100%" height="100%" />
    <g fill="none" stroke-linejoin="round" stroke-linecap="round">${shapes}</g>
  </svg>`;
  return sharp(Buffer.from(svg), { unlimited: true }).extractChannel(0).raw().toBuffer();
}

export async function drawGeography({ level, left, top, size }: Block): Promise<Raster> {
  const worldSize = TILE_SIZE_PIXELS * 2 ** level;
  const projection = geoMercator()
    .scale(worldSize / (2 * Math.PI))
    .translate([worldSize / 2 - left, worldSize / 2 - top])
    .clipExtent([
      [-CLIP_MARGIN_PIXELS, -CLIP_MARGIN_PIXELS],
      [size + CLIP_MARGIN_PIXELS, size + CLIP_MARGIN_PIXELS],
    ]);
  const toPath = geoPath(projection).digits(1);
  const atlas = getAtlas(level);
  const land = toPath(getLand(atlas)) ?? '';
  const stepDegrees = level <= 2 ? 30 : 10;
  const graticule = geoGraticule()
    .extent([
      [-180, -86],
      [180, 86],
    ])
    .step([stepDegrees, stepDegrees]);

  const surface = await rasterize(
    size,
    `<path d="${land}" stroke="#808080" stroke-width="${8 + 3 * level}" />
     <path d="${land}" fill="#fff" />`,
  );
  const ink = await rasterize(
    size,
    `<path d="${toPath(graticule()) ?? ''}" stroke="#242424" stroke-width="1.6" />
     <path d="${toPath(atlas.borders) ?? ''}" stroke="#616161" stroke-width="1.5" stroke-dasharray="5 5" />
     <path d="${toPath(atlas.coastlines) ?? ''}" stroke="#a8a8a8" stroke-width="1.4" />`,
  );
  return { surface, ink };
}
