import { v5 as createNameBasedUuid } from 'uuid';

import type { Language } from '@/constants/languages';
import type { Place } from '@/types/journal';
import type { CityRow } from '@/types/places';
import { findNearestCity, getCityRegion, searchCities } from '@/utils/citySearch';

import type { PlaceSearch } from './types';

/** Changing this value changes the id of every city, which duplicates the cities in existing journals. */
const CITY_ID_NAMESPACE = '5b0c7d1e-62f4-4a8b-9d37-c41e8a6f2b90';

/** The module is evaluated on the first call, which keeps the list out of start-up. */
function loadBundledCities(): CityRow[] {
  return require('@/assets/places/cities.json');
}

function buildCityPlace(city: CityRow, language: Language): Place {
  const [geonameId, name, , , lat, lng] = city;
  const id = createNameBasedUuid(String(geonameId), CITY_ID_NAMESPACE);
  return { id, name, region: getCityRegion(city, language), lat, lng, favourite: false, source: 'city' };
}

export function createPlaceSearch(loadCities: () => CityRow[] = loadBundledCities): PlaceSearch {
  return {
    search: async (query, options) =>
      searchCities(loadCities(), query, options).map((city) => buildCityPlace(city, options.language)),
    async findNearest(coordinate, language) {
      const { city, distanceKm } = findNearestCity(loadCities(), coordinate);
      return { city: buildCityPlace(city, language), distanceKm };
    },
    async findLargest({ countryCode, language }) {
      const cities = loadCities();
      return buildCityPlace(cities.find((city) => city[2] === countryCode) ?? cities[0]!, language);
    },
  };
}
