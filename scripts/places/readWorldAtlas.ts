import type { Feature, MultiLineString, MultiPolygon, Polygon } from 'geojson';
import { readFileSync } from 'node:fs';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

export interface WorldAtlas {
  countries: Feature<Polygon | MultiPolygon, { name: string }>[];
  coastlines: MultiLineString;
  borders: MultiLineString;
}

/** Reads the Natural Earth countries at a scale of 1:110, 1:50 or 1:10 million. */
export function readWorldAtlas(scale: '110m' | '50m' | '10m'): WorldAtlas {
  const topology: Topology<{ countries: GeometryCollection<{ name: string }> }> = JSON.parse(
    readFileSync(require.resolve(`world-atlas/countries-${scale}.json`), 'utf8'),
  );
  const { countries } = topology.objects;
  return {
    countries: feature(topology, countries).features as WorldAtlas['countries'],
    coastlines: mesh(topology, countries, (first, second) => first === second),
    borders: mesh(topology, countries, (first, second) => first !== second),
  };
}

export function getPolygons({ geometry }: WorldAtlas['countries'][number]): Polygon[] {
  if (geometry.type === 'Polygon') return [geometry];
  return geometry.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }));
}
