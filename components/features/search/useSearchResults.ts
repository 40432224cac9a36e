import { useEffect, useMemo } from 'react';

import { useSearchMemoriesInfiniteQuery } from '@/store/api/searchEndpoints';
import type { SearchCriteria, SearchPage, SearchResult } from '@/types/search';

const PARTIAL_REFRESH_INTERVAL_MS = 500;

interface SearchResults {
  /** Undefined until a search has succeeded. During typing it is the previous search's, so the list does not flicker. */
  firstPage: SearchPage | undefined;
  results: SearchResult[];
  /** The searched fraction of the journal while `results` are partial, or else null. */
  progress: number | null;
  isError: boolean;
  loadNextPage: () => void;
  retrySearch: () => void;
}

/** Searches for `criteria` unless `isSkipped`, and repeats the search until it has covered the whole journal. */
export function useSearchResults(criteria: SearchCriteria, isSkipped: boolean): SearchResults {
  const { data, isError, isFetching, hasNextPage, fetchNextPage, refetch } = useSearchMemoriesInfiniteQuery(
    criteria,
    { skip: isSkipped },
  );
  const pages = isSkipped || isError ? undefined : data?.pages;
  const results = useMemo(() => pages?.flatMap((page) => page.results) ?? [], [pages]);
  const progress = pages?.find((page) => page.progress !== null)?.progress ?? null;
  const needsRefresh = progress !== null && !isFetching;

  useEffect(() => {
    if (!needsRefresh) return;
    const timer = setTimeout(refetch, PARTIAL_REFRESH_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [needsRefresh, pages, refetch]);

  return {
    firstPage: pages?.[0],
    results,
    progress,
    isError,
    loadNextPage: () => void (hasNextPage && !isFetching && fetchNextPage()),
    retrySearch: refetch,
  };
}
