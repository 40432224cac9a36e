import type { Language } from '@/constants/languages';
import type { CityRow, Coordinate } from '@/types/places';

import { getCountryName } from './countries';
import { getDistanceKm } from './mapGeometry';
import { toPlaceSearchKey } from './places';

const MAX_RESULT_COUNT = 20;
const MAX_QUALIFIER_WORD_COUNT = 3;
const KM_PER_LATITUDE_DEGREE = 111;

export interface CitySearchOptions {
  /** Cities of this country come first among equally good matches. */
  countryCode: string;
  language: Language;
}

export function getCityRegion([, , countryCode, subdivision]: CityRow, language: Language): string {
  const countryName = getCountryName(countryCode, language);
  return subdivision === '' ? countryName : `${subdivision}, ${countryName}`;
}

/** Returns a function that gives a city's match rank for `key`, where 0 is best, or null if it does not match. */
function createMatcher(key: string): (city: CityRow) => number | null {
  const wordPrefix = ` ${key}`;
  const alternatePrefix = `|${key}`;
  const alternateName = `|${key}|`;
  return (city) => {
    // Indexing avoids one iterator per city, which is slow in Hermes.
    const searchKey = city[6];
    const alternateKeys = city[7];
    if (searchKey === key) return 0;
    if (alternateKeys.includes(alternateName)) return 1;
    if (searchKey.startsWith(key)) return 2;
    if (searchKey.includes(wordPrefix)) return 3;
    if (alternateKeys.includes(alternatePrefix)) return 4;
    return searchKey.includes(key) ? 5 : null;
  };
}

function rankCities(cities: CityRow[], key: string, countryCode: string): CityRow[] {
  const getMatchRank = createMatcher(key);
  // Each bucket keeps the order of `cities`, which is by population.
  const buckets: CityRow[][] = [];
  cities.forEach((city) => {
    const rank = getMatchRank(city);
    if (rank !== null) (buckets[2 * rank + (city[2] === countryCode ? 0 : 1)] ??= []).push(city);
  });
  return buckets.flat();
}

/** If no city has `query` as its name, its last words are read as a state or country: "london canada". */
export function searchCities(
  cities: CityRow[],
  query: string,
  { countryCode, language }: CitySearchOptions,
): CityRow[] {
  const key = toPlaceSearchKey(query);
  if (key === '') return [];
  const words = key.split(' ');
  let matches = rankCities(cities, key, countryCode);
  for (
    let count = 1;
    matches.length === 0 && count < words.length && count <= MAX_QUALIFIER_WORD_COUNT;
    count += 1
  ) {
    const qualifier = ` ${words.slice(-count).join(' ')}`;
    matches = rankCities(cities, words.slice(0, -count).join(' '), countryCode).filter((city) =>
      ` ${toPlaceSearchKey(getCityRegion(city, language))}`.includes(qualifier),
    );
  }
  return matches.slice(0, MAX_RESULT_COUNT);
}

export function findNearestCity(
  cities: CityRow[],
  coordinate: Coordinate,
): { city: CityRow; distanceKm: number } {
  let nearest = { city: cities[0]!, distanceKm: Infinity };
  cities.forEach((city) => {
    if (Math.abs(city[4] - coordinate.lat) * KM_PER_LATITUDE_DEGREE > nearest.distanceKm) return;
    const distanceKm = getDistanceKm({ lat: city[4], lng: city[5] }, coordinate);
    if (distanceKm < nearest.distanceKm) nearest = { city, distanceKm };
  });
  return nearest;
}
