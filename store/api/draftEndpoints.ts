import { commitDraft } from '@/services/database/draftCommit';
import {
  deleteDraft,
  getDrafts,
  loadSession,
  moveDraftIntoMemory,
  type SessionRequest,
} from '@/services/database/draftStorage';
import { findOccupyingMemoryId, selectMemorySummaries } from '@/services/database/memoryQueries';
import type { LocalDate } from '@/types/dates';
import type { Draft, EditorSession } from '@/types/drafts';
import type { MemorySummary, SaveOutcome } from '@/types/journal';

import { getWriteContext } from '../journalWrites';
import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';

const draftApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    // No tags: once loaded, the Editor's own state is newer than the database.
    loadEditorSession: build.query<EditorSession | null, SessionRequest>({
      queryFn: createQueryFn((request, { services, dispatch }) =>
        loadSession(services.database, request, dispatch(getWriteContext()).today),
      ),
      keepUnusedDataFor: 0,
    }),
    // Autosave invalidates nothing, so the result is cached for one open draft only.
    getOtherDrafts: build.query<Draft[], string>({
      queryFn: createQueryFn(async (openDraftId, { services }) =>
        (await getDrafts(services.database)).filter((draft) => draft.id !== openDraftId),
      ),
      providesTags: ['Draft', 'Journal'],
      keepUnusedDataFor: 0,
    }),
    getOccupyingMemory: build.query<MemorySummary | null, { date: LocalDate; draftId: string }>({
      queryFn: createQueryFn(async ({ date, draftId }, { services: { database } }) => {
        const memoryId = await findOccupyingMemoryId(database, date, draftId);
        const [memory] = await selectMemorySummaries(database, 'WHERE id = ?', [memoryId]);
        return memory ?? null;
      }),
      providesTags: ['Journal'],
    }),
    commitDraft: build.mutation<SaveOutcome, Draft>({ queryFn: createWriteFn(commitDraft) }),
    discardDraft: build.mutation<void, string>({
      queryFn: createQueryFn((draftId, { services }) => deleteDraft(services.database, draftId)),
      invalidatesTags: ['Draft'],
    }),
    moveDraftIntoMemory: build.mutation<void, { draft: Draft; memoryId: string }>({
      queryFn: createQueryFn(({ draft, memoryId }, { services: { database, clock } }) =>
        database.runTransaction((transaction) =>
          moveDraftIntoMemory(transaction, draft, memoryId, clock.now()),
        ),
      ),
      invalidatesTags: ['Draft'],
    }),
  }),
});

export const {
  useCommitDraftMutation,
  useDiscardDraftMutation,
  useGetOccupyingMemoryQuery,
  useGetOtherDraftsQuery,
  useLoadEditorSessionQuery,
  useMoveDraftIntoMemoryMutation,
} = draftApi;
