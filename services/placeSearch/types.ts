import type { Language } from '@/constants/languages';
import type { Place } from '@/types/journal';
import type { Coordinate } from '@/types/places';
import type { CitySearchOptions } from '@/utils/citySearch';

export interface NearestCity {
  city: Place;
  distanceKm: number;
}

/** A city has the same id on every phone. `language` is that of its region. */
export interface PlaceSearch {
  /** Ignores case and accents. Ranks by match, then by the chosen country, then by population. */
  search(query: string, options: CitySearchOptions): Promise<Place[]>;
  findNearest(coordinate: Coordinate, language: Language): Promise<NearestCity>;
  /** Falls back to the largest city of the world if the country has no listed city. */
  findLargest(options: CitySearchOptions): Promise<Place>;
}
