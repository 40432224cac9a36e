import { getCategories } from '@/services/database/categoryQueries';
import { deleteMemory, restoreMemory, setMemoryMuted } from '@/services/database/memoryCommands';
import { getDateCounts, getDayMemories, getMemory } from '@/services/database/memoryQueries';
import type { MonthDay } from '@/types/dates';
import type { Category, DateCount, MemoryDetails, MemorySummary, RestoreOutcome } from '@/types/journal';

import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';

const memoryApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getDateCounts: build.query<DateCount[], void>({
      queryFn: createQueryFn((_, { services }) => getDateCounts(services.database)),
      providesTags: ['Journal'],
      // getDateCounts already keeps the identity of an unchanged result, without comparing thousands of objects.
      structuralSharing: false,
    }),
    getDayMemories: build.query<MemorySummary[], { monthDay: MonthDay; year: number }>({
      queryFn: createQueryFn(({ monthDay, year }, { services }) =>
        getDayMemories(services.database, monthDay, year),
      ),
      providesTags: ['Journal'],
    }),
    getMemory: build.query<MemoryDetails | null, string>({
      queryFn: createQueryFn((memoryId, { services }) => getMemory(services.database, memoryId)),
      providesTags: ['Journal'],
    }),
    getCategories: build.query<Category[], void>({
      queryFn: createQueryFn((_, { services }) => getCategories(services.database)),
      providesTags: ['Journal'],
    }),
    deleteMemory: build.mutation<void, string>({ queryFn: createWriteFn(deleteMemory) }),
    restoreMemory: build.mutation<RestoreOutcome, string>({ queryFn: createWriteFn(restoreMemory) }),
    setMemoryMuted: build.mutation<void, { memoryId: string; isMuted: boolean }>({
      queryFn: createWriteFn((transaction, context, { memoryId, isMuted }) =>
        setMemoryMuted(transaction, context, memoryId, isMuted),
      ),
    }),
  }),
});

export const {
  useDeleteMemoryMutation,
  useGetCategoriesQuery,
  useGetDateCountsQuery,
  useGetDayMemoriesQuery,
  useGetMemoryQuery,
  useRestoreMemoryMutation,
  useSetMemoryMutedMutation,
} = memoryApi;
