import {
  discardConflict,
  getMemoryConflicts,
  getOrphanedConflicts,
  restoreConflict,
  type ConflictRestoration,
} from '@/services/sync/conflicts';
import { getBinding, getSyncSummary } from '@/services/sync/syncState';
import type { Conflict, RestoreOutcome, Stored } from '@/types/journal';
import type { SyncBinding, SyncSummary } from '@/types/sync';

import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';

const syncApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getSyncBinding: build.query<SyncBinding | null, void>({
      queryFn: createQueryFn((_, { services }) => getBinding(services.database)),
      providesTags: ['Journal', 'Sync'],
    }),
    getSyncSummary: build.query<SyncSummary, void>({
      queryFn: createQueryFn((_, { services }) => getSyncSummary(services.database)),
      providesTags: ['Journal', 'Sync'],
    }),
    /** The changes and photos that exist only on this phone. */
    getUnsyncedChangeCount: build.query<number, void>({
      queryFn: createQueryFn(async (_, { services }) => {
        const { pendingChangeCount, pendingUploadCount } = await getSyncSummary(services.database);
        return pendingChangeCount + pendingUploadCount;
      }),
      providesTags: ['Journal', 'Sync'],
    }),
    getMemoryConflicts: build.query<Stored<Conflict>[], string>({
      queryFn: createQueryFn((memoryId, { services }) => getMemoryConflicts(services.database, memoryId)),
      providesTags: ['Journal'],
    }),
    getOrphanedConflicts: build.query<Stored<Conflict>[], void>({
      queryFn: createQueryFn((_, { services }) => getOrphanedConflicts(services.database)),
      providesTags: ['Journal'],
    }),
    restoreConflict: build.mutation<RestoreOutcome, ConflictRestoration>({
      queryFn: createWriteFn(restoreConflict),
    }),
    discardConflict: build.mutation<void, string>({ queryFn: createWriteFn(discardConflict) }),
  }),
});

export const {
  useDiscardConflictMutation,
  useGetMemoryConflictsQuery,
  useGetOrphanedConflictsQuery,
  useGetSyncBindingQuery,
  useGetSyncSummaryQuery,
  useGetUnsyncedChangeCountQuery,
  useRestoreConflictMutation,
} = syncApi;
