import { geoArea, geoCentroid } from 'd3-geo';

import { MAX_TILE_LEVEL, TILE_SIZE_PIXELS } from '@/constants/map';
import type { Coordinate } from '@/types/places';
import { projectCoordinate } from '@/utils/mapGeometry';

import { readGeoNamesCities, type GeoNamesCity } from './readGeoNames';
import { getPolygons, readWorldAtlas } from './readWorldAtlas';
import { renderCitySymbol, renderLabel, type LabelImage } from './renderLabel';

/** By level. Capitals of `MIN_CAPITAL_POPULATION` are placed before countries, and other cities after them. */
const MIN_CAPITAL_POPULATION = [Infinity, Infinity, Infinity, 2_000_000, 400_000, 70_000];
const MIN_CITY_POPULATION = [Infinity, Infinity, Infinity, 1_500_000, 400_000, 120_000];
const CITY_SPACING_PIXELS = 20;
const COUNTRY_SPACING_PIXELS = 4;
/** How far a country's label can exceed the side of a square of the country's area. */
const MAX_COUNTRY_LABEL_RATIO = 1.35;
const COUNTRY_OFFSETS_PIXELS = [0, 16, -16, 32, -32, 48, -48];

/** For countries whose centroid is outside or at the edge of their land. */
const COUNTRY_ANCHORS: Record<string, Coordinate> = {
  Norway: { lat: 61.3, lng: 8.8 },
  Chile: { lat: -26, lng: -70 },
  Vietnam: { lat: 13.5, lng: 108.4 },
  Croatia: { lat: 45.4, lng: 16.4 },
  'United Kingdom': { lat: 54.7, lng: -2.1 },
  Italy: { lat: 43.3, lng: 12.2 },
};
const COUNTRY_NAMES: Record<string, string> = {
  'United States of America': 'United States',
  Macedonia: 'North Macedonia',
  Turkey: 'Türkiye',
};

const OCEANS = [
  { name: 'Atlantic\nOcean', lat: 33, lng: -42 },
  { name: 'Atlantic\nOcean', lat: -25, lng: -15 },
  { name: 'Pacific\nOcean', lat: 25, lng: -137 },
  { name: 'Pacific\nOcean', lat: -35, lng: -125 },
  { name: 'Indian\nOcean', lat: -22, lng: 80 },
];

/** `left` and `top` are in pixels of the level. */
export interface Label extends LabelImage {
  left: number;
  top: number;
}

const cities = readGeoNamesCities().filter((city) => city.featureCode !== 'PPLX');

const countries = readWorldAtlas('50m')
  .countries.filter((country) => country.properties.name !== 'Antarctica')
  .map((country) => {
    const { name } = country.properties;
    const mainland = getPolygons(country).sort((first, second) => geoArea(second) - geoArea(first))[0]!;
    const [lng, lat] = geoCentroid(mainland);
    return {
      name: COUNTRY_NAMES[name] ?? name,
      anchor: COUNTRY_ANCHORS[name] ?? { lat, lng },
      // As a fraction of the world's width, with Mercator's enlargement at that latitude.
      side: Math.sqrt(geoArea(country)) / (2 * Math.PI * Math.cos((lat * Math.PI) / 180)),
    };
  })
  .sort((first, second) => second.side - first.side);

function areOverlapping(first: Label, second: Label, spacing: number): boolean {
  return (
    first.left < second.left + second.width + spacing &&
    second.left < first.left + first.width + spacing &&
    first.top < second.top + second.height + spacing &&
    second.top < first.top + first.height + spacing
  );
}

/** Places labels greedily, the most important first, and drops each one that has no free position. */
export async function layOutLabels(level: number): Promise<Label[]> {
  const worldSize = TILE_SIZE_PIXELS * 2 ** level;
  const labels: Label[] = [];
  const symbols = { capital: await renderCitySymbol(true), city: await renderCitySymbol(false) };

  function positionImage(image: LabelImage, anchor: Coordinate, offsetX = 0, offsetY = 0): Label {
    const { x, y } = projectCoordinate(anchor);
    const left = Math.round(x * worldSize + offsetX - image.width / 2);
    return { ...image, left, top: Math.round(y * worldSize + offsetY - image.height / 2) };
  }

  function isFree(label: Label, spacing: number): boolean {
    const isInside = label.left >= 0 && label.left + label.width <= worldSize;
    return isInside && !labels.some((other) => areOverlapping(label, other, spacing));
  }

  async function addCity(city: GeoNamesCity): Promise<void> {
    const style = city.featureCode === 'PPLC' ? 'capital' : 'city';
    const spacing = style === 'capital' ? COUNTRY_SPACING_PIXELS : CITY_SPACING_PIXELS;
    const symbol = positionImage(symbols[style], city);
    if (!isFree(symbol, spacing)) return;
    const image = await renderLabel(city.name, style);
    const offsetX = image.width / 2 + 7;
    const name = [offsetX, -offsetX]
      .map((offset) => positionImage(image, city, offset))
      .find((label) => isFree(label, spacing / 2));
    if (name) labels.push(name, symbol);
  }

  async function addCountry({ name, anchor, side }: (typeof countries)[number]): Promise<void> {
    const image = await renderLabel(name.toUpperCase().replace(/ (?=\S+$)/, '\n'), 'country');
    if (image.width > side * worldSize * MAX_COUNTRY_LABEL_RATIO) return;
    const label = COUNTRY_OFFSETS_PIXELS.filter((offset) => Math.abs(offset) < (side * worldSize) / 3)
      .map((offset) => positionImage(image, anchor, 0, offset))
      .find((candidate) => isFree(candidate, COUNTRY_SPACING_PIXELS));
    if (label) labels.push(label);
  }

  const isMajorCapital = (city: GeoNamesCity): boolean =>
    city.featureCode === 'PPLC' && city.population >= MIN_CAPITAL_POPULATION[level]!;
  const isOtherCity = (city: GeoNamesCity): boolean =>
    !isMajorCapital(city) &&
    (city.population >= MIN_CITY_POPULATION[level]! ||
      (city.featureCode === 'PPLC' && level === MAX_TILE_LEVEL));

  for (const city of cities.filter(isMajorCapital)) await addCity(city);
  for (const country of countries) await addCountry(country);
  for (const city of cities.filter(isOtherCity)) await addCity(city);
  for (const ocean of level > 0 ? OCEANS : []) {
    labels.push(positionImage(await renderLabel(ocean.name, 'ocean'), ocean));
  }
  return labels;
}
