import type { PageRange } from '@/services/database/memoryQueries';

export const PAGE_SIZE = 30;

/** The options of an infinite query whose page parameter is the offset of the page's first row. */
export const OFFSET_PAGINATION = {
  initialPageParam: 0,
  getNextPageParam: (lastPage: unknown[], _pages: unknown, offset: number): number | undefined =>
    lastPage.length === PAGE_SIZE ? offset + PAGE_SIZE : undefined,
};

export function getPageRange(offset: number): PageRange {
  return { offset, limit: PAGE_SIZE };
}
