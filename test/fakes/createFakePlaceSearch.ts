// OWNER: places
import type { PlaceSearch } from '@/services/placeSearch/types';

export function createFakePlaceSearch(): PlaceSearch {
  return {};
}
