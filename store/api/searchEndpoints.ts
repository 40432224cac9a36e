import { getMatchCounts, searchMemories } from '@/services/database/searchQueries';
import type { MatchCount, SearchCriteria, SearchCursor, SearchPage } from '@/types/search';

import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

const searchApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    searchMemories: build.infiniteQuery<SearchPage, SearchCriteria, SearchCursor | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ queryArg, pageParam }, { services }) =>
        searchMemories(services.database, queryArg, pageParam),
      ),
      providesTags: ['Journal'],
    }),
    getMatchCounts: build.query<MatchCount[], SearchCriteria>({
      queryFn: createQueryFn((criteria, { services }) => getMatchCounts(services.database, criteria)),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetMatchCountsQuery, useSearchMemoriesInfiniteQuery } = searchApi;
