import type { ColorScheme } from '@/constants/colors';
import {
  getEarlierPlaces,
  getFavouritePlaces,
  getPlaceMemories,
  setPlaceFavourite,
} from '@/services/database/placeQueries';
import { unpackTiles } from '@/services/maps/unpackTiles';
import type { NearestCity } from '@/services/placeSearch/types';
import type { MemorySummary, Place } from '@/types/journal';
import type { Coordinate, VisitedPlace } from '@/types/places';

import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';
import { getPageRange, OFFSET_PAGINATION } from './pagination';

export interface MapTiles {
  /** Relative to the cache. */
  directory: string;
  /** Increases each time the tiles are unpacked again, so that a mounted map can reload them. */
  revision: number;
}

const placeApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getFavouritePlaces: build.query<VisitedPlace[], void>({
      queryFn: createQueryFn((_, { services }) => getFavouritePlaces(services.database)),
      providesTags: ['Journal'],
    }),
    getEarlierPlaces: build.query<VisitedPlace[], void>({
      queryFn: createQueryFn((_, { services }) => getEarlierPlaces(services.database)),
      providesTags: ['Journal'],
    }),
    getPlaceMemories: build.infiniteQuery<MemorySummary[], string, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({ queryArg, pageParam }, { services }) =>
        getPlaceMemories(services.database, queryArg, getPageRange(pageParam)),
      ),
      providesTags: ['Journal'],
    }),
    setPlaceFavourite: build.mutation<void, Pick<Place, 'id' | 'favourite'>>({
      queryFn: createWriteFn(setPlaceFavourite),
    }),
    searchCities: build.query<Place[], { query: string; countryCode: string }>({
      queryFn: createQueryFn(({ query, countryCode }, { services }) =>
        services.placeSearch.search(query, { countryCode, language: services.locale.language }),
      ),
    }),
    getNearestCity: build.query<NearestCity, Coordinate>({
      queryFn: createQueryFn((coordinate, { services }) =>
        services.placeSearch.findNearest(coordinate, services.locale.language),
      ),
    }),
    getLargestCity: build.query<Place, string>({
      queryFn: createQueryFn((countryCode, { services }) =>
        services.placeSearch.findLargest({ countryCode, language: services.locale.language }),
      ),
    }),
    getMapTiles: build.query<MapTiles, ColorScheme>({
      queryFn: createQueryFn(async (colorScheme, { services, getState }): Promise<MapTiles> => {
        const { directory, wasUnpacked } = await unpackTiles(services.maps, services.cache, colorScheme);
        const revision = placeApi.endpoints.getMapTiles.select(colorScheme)(getState()).data?.revision ?? 0;
        return { directory, revision: wasUnpacked ? revision + 1 : revision };
      }),
      // An entry that is removed while it is pending would let a second unpacking start.
      keepUnusedDataFor: Infinity,
    }),
  }),
});

export const {
  useGetEarlierPlacesQuery,
  useGetFavouritePlacesQuery,
  useGetLargestCityQuery,
  useGetMapTilesQuery,
  useGetNearestCityQuery,
  useGetPlaceMemoriesInfiniteQuery,
  useSearchCitiesQuery,
  useSetPlaceFavouriteMutation,
} = placeApi;
