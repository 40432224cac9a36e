import { getSearchDateCounts, searchMemories } from '@/services/database/searchQueries';
import type { SearchCriteria, SearchCursor, SearchPage } from '@/types/search';
import type { DialDateCount } from '@/utils/dial/marks';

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
    getSearchDateCounts: build.query<DialDateCount[], SearchCriteria>({
      queryFn: createQueryFn((criteria, { services }) => getSearchDateCounts(services.database, criteria)),
      providesTags: ['Journal'],
    }),
  }),
});

export const { useGetSearchDateCountsQuery, useSearchMemoriesInfiniteQuery } = searchApi;
