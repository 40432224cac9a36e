import { countMutedMemories, getMutedMemories } from '@/services/database/mutedMemoryQueries';
import type { MemorySummary } from '@/types/journal';

import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

const mutedMemoryApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getMutedMemories: build.query<MemorySummary[], void>({
      queryFn: createQueryFn((_, { services }) => getMutedMemories(services.database)),
      providesTags: ['Journal'],
    }),
    getMutedMemoryCount: build.query<number, void>({
      queryFn: createQueryFn((_, { services }) => countMutedMemories(services.database)),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetMutedMemoriesQuery, useGetMutedMemoryCountQuery } = mutedMemoryApi;
