import { addWorldEvent, getAddedEventIds } from '@/services/database/eventMemories';
import type { EventCacheKey } from '@/services/database/worldEventCache';
import { loadLiveEvents, type LiveEvents } from '@/services/worldEvents/loadLiveEvents';
import type { WorldEvent } from '@/types/worldEvents';

import { createQueryFn, createWriteFn } from './createQueryFn';
import { journalApi } from './journalApi';

const worldEventApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getLiveEvents: build.query<LiveEvents, EventCacheKey>({
      queryFn: createQueryFn((key, { services }) => loadLiveEvents(services, key)),
      providesTags: ['WorldEvent'],
    }),
    getAddedEventIds: build.query<string[], void>({
      queryFn: createQueryFn((_, { services }) => getAddedEventIds(services.database)),
      providesTags: ['Journal'],
    }),
    addWorldEvent: build.mutation<void, WorldEvent>({ queryFn: createWriteFn(addWorldEvent) }),
  }),
});

export const { useAddWorldEventMutation, useGetAddedEventIdsQuery, useGetLiveEventsQuery } = worldEventApi;
