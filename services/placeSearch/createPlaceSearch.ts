// OWNER: places
import type { PlaceSearch } from './types';

export function createPlaceSearch(): PlaceSearch {
  return {};
}
