import { countShuffleMemories } from '@/services/database/shuffleQueries';
import type { LocalDate } from '@/types/dates';

import { loadShuffleCard, type ShuffleCard } from '../slices/shuffle/loadShuffleCard';
import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

const shuffleApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    /** The argument is only the cache key: `loadShuffleCard` reads both values from the store. */
    getShuffleCard: build.query<ShuffleCard | null, { today: LocalDate; requestIndex: number }>({
      queryFn: createQueryFn((_, { dispatch }) => dispatch(loadShuffleCard())),
      providesTags: ['Journal'],
      keepUnusedDataFor: 0,
    }),
    getShuffleMemoryCount: build.query<number, LocalDate>({
      queryFn: createQueryFn((today, { services }) => countShuffleMemories(services.database, today)),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetShuffleCardQuery, useGetShuffleMemoryCountQuery } = shuffleApi;
