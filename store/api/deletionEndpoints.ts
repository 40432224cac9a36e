import {
  countDeletedMemories,
  getDeletedMemories,
  type DeletedMemory,
} from '@/services/database/deletedMemoryQueries';

import { eraseJournal, type EraseOutcome } from '../eraseJournal';
import { purgeDeletedMemories } from '../journalWrites';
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
  usePurgeMemoriesMutation,
} = deletionApi;
