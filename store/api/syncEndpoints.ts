import {
  getMemoryConflicts,
  getOrphanedConflicts,
  resolveConflict,
  undoConflictResolution,
  type ConflictDecision,
  type ConflictOutcome,
} from '@/services/sync/conflicts';
import { getBinding, getSyncSummary } from '@/services/sync/syncState';
import type { ConflictDetails, ConflictResolution, SyncBinding, SyncSummary } from '@/types/sync';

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
    getMemoryConflicts: build.query<ConflictDetails[], string>({
      queryFn: createQueryFn((memoryId, { services }) => getMemoryConflicts(services.database, memoryId)),
      providesTags: ['Journal'],
    }),
    getOrphanedConflicts: build.query<ConflictDetails[], void>({
      queryFn: createQueryFn((_, { services }) => getOrphanedConflicts(services.database)),
      providesTags: ['Journal'],
    }),
    resolveConflict: build.mutation<ConflictOutcome, ConflictDecision>({
      queryFn: createWriteFn(resolveConflict),
    }),
    undoConflictResolution: build.mutation<void, ConflictResolution>({
      queryFn: createWriteFn(undoConflictResolution),
    }),
  }),
});

export const {
  useGetMemoryConflictsQuery,
  useGetOrphanedConflictsQuery,
  useGetSyncBindingQuery,
  useGetSyncSummaryQuery,
  useGetUnsyncedChangeCountQuery,
  useResolveConflictMutation,
  useUndoConflictResolutionMutation,
} = syncApi;
