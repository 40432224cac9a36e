import type { Place } from '@/types/journal';
import type { Coordinate } from '@/types/places';

import { getDistanceKm } from './mapGeometry';
import { normalizeForSearch } from './text';

/** Within this distance, two positions are the same place. It is about the accuracy of a position indoors. */
const SAME_PLACE_DISTANCE_KM = 0.15;

/** Returns `text` without case, accents or punctuation: "St. John’s" and "st johns" have the same key. */
export function toPlaceSearchKey(text: string): string {
  return normalizeForSearch(text)
    .replace(/['.ʻʼ`]/g, '')
    .replace(/[\s,|/()–-]+/g, ' ')
    .replace(/\bsaint /g, 'st ')
    .trim();
}

/** Within this distance of a city's centre, a position is in that city and not merely near it. */
export const CITY_RADIUS_KM = 15;

export function getPlaceLabel({ name, region }: Pick<Place, 'name' | 'region'>): string {
  return region === '' ? name : `${name}, ${region}`;
}

/** Drops every other field of `place`, such as a count, before it goes into a draft. */
export function toPlace({ id, name, region, lat, lng, favourite, source }: Place): Place {
  return { id, name, region, lat, lng, favourite, source };
}

/** Returns a function that lists the places in whose name or region each word of a query starts a word. */
export function createPlaceFilter(places: Place[]): (query: string) => Place[] {
  let cachedKeys: string[] | undefined;
  return (query) => {
    if (query === '') return places;
    const keys = (cachedKeys ??= places.map((place) => ` ${toPlaceSearchKey(getPlaceLabel(place))}`));
    const prefixes = toPlaceSearchKey(query)
      .split(' ')
      .map((word) => ` ${word}`);
    return places.filter((_, index) => prefixes.every((prefix) => keys[index]!.includes(prefix)));
  };
}

/** Returns the first of `places` that is at `coordinate`, or null. */
export function findPlaceAt<Item extends Place>(places: Item[], coordinate: Coordinate): Item | null {
  return places.find((place) => getDistanceKm(place, coordinate) <= SAME_PLACE_DISTANCE_KM) ?? null;
}
