import {
  countDeletedMemories,
  getDeletedMemories,
  type DeletedMemory,
} from '@/services/database/deletedMemoryQueries';
import { exceedsFreeLimit } from '@/services/database/memoryCommands';
import { memoryTable } from '@/services/database/tables';

import { eraseJournal, type EraseOutcome } from '../eraseJournal';
import { getWriteContext, purgeDeletedMemories } from '../journalWrites';
import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

const deletionApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getDeletedMemories: build.query<DeletedMemory[], void>({
      queryFn: createQueryFn((_, { services }) => getDeletedMemories(services.database)),
      providesTags: ['Journal'],
    }),
    getDeletedMemoryCount: build.query<number, void>({
      queryFn: createQueryFn((_, { services }) => countDeletedMemories(services.database)),
      providesTags: ['Journal'],
    }),
    /** Whether the free limit would refuse to restore the memory once it is deleted. */
    getIsRestoreLimited: build.query<boolean, string>({
      queryFn: createQueryFn(async (memoryId, { services: { database }, dispatch }) => {
        const memory = await memoryTable.getById(database, memoryId);
        return memory !== null && exceedsFreeLimit(database, dispatch(getWriteContext()), memory);
      }),
      providesTags: ['Journal'],
    }),
    purgeMemories: build.mutation<void, string[]>({
      queryFn: createQueryFn((memoryIds, { dispatch }) => dispatch(purgeDeletedMemories(memoryIds))),
    }),
    eraseJournal: build.mutation<EraseOutcome, void>({
      queryFn: createQueryFn((_, { dispatch }) => dispatch(eraseJournal())),
    }),
  }),
});

export const {
  useEraseJournalMutation,
  useGetDeletedMemoriesQuery,
  useGetDeletedMemoryCountQuery,
  useGetIsRestoreLimitedQuery,
  usePurgeMemoriesMutation,
} = deletionApi;
