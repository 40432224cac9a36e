import { countMutedMemories, getMutedMemories } from '@/services/database/mutedMemoryQueries';
import type { MemorySummary } from '@/types/journal';

import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';
import { getPageRange, OFFSET_PAGINATION } from './pagination';

const mutedMemoryApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getMutedMemories: build.infiniteQuery<MemorySummary[], void, number>({
      infiniteQueryOptions: OFFSET_PAGINATION,
      queryFn: createQueryFn(({ pageParam }, { services }) =>
        getMutedMemories(services.database, getPageRange(pageParam)),
      ),
      providesTags: ['Journal'],
    }),
    getMutedMemoryCount: build.query<number, void>({
      queryFn: createQueryFn((_, { services }) => countMutedMemories(services.database)),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetMutedMemoriesInfiniteQuery, useGetMutedMemoryCountQuery } = mutedMemoryApi;
