import type { Place } from './journal';

export type Coordinate = Pick<Place, 'lat' | 'lng'>;

/** A place of the journal, with the number of live memories that refer to it. */
export interface VisitedPlace extends Place {
  memoryCount: number;
}

/** The centre and scale of a map. */
export interface Camera extends Coordinate {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Tile {
  level: number;
  column: number;
  row: number;
}

/** A row of `assets/places/cities.json`, which lists the most populous city first. */
export type CityRow = [
  geonameId: number,
  name: string,
  countryCode: string,
  /** Empty unless the name needs its state or province to be identified. */
  subdivision: string,
  lat: number,
  lng: number,
  /** `toPlaceSearchKey(name)`. */
  searchKey: string,
  /** The search keys of its other names, each between `|` characters; or empty. */
  alternateKeys: string,
];
