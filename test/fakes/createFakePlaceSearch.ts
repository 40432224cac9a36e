import { createPlaceSearch } from '@/services/placeSearch/createPlaceSearch';
import type { CityRow } from '@/types/places';

const CITIES: CityRow[] = [
  [5128581, 'New York City', 'US', 'New York', 40.714, -74.006, 'new york city', ''],
  [3094802, 'Kraków', 'PL', '', 50.061, 19.937, 'krakow', ''],
  [2654675, 'Bristol', 'GB', '', 51.455, -2.597, 'bristol', ''],
  [2267057, 'Lisbon', 'PT', '', 38.717, -9.133, 'lisbon', '|lisboa|'],
];

/** Searches four cities. */
export function createFakePlaceSearch() {
  return createPlaceSearch(() => CITIES);
}
