import type { LocalDate } from './dates';
import type { MemorySummary } from './journal';

export interface SearchFilters {
  categoryId: string | null;
  year: number | null;
  hasPhoto: boolean;
  hasSong: boolean;
  hasPlace: boolean;
}

export interface SearchCriteria extends SearchFilters {
  /** Normalized words. A memory matches if it contains all of them. */
  terms: string[];
}

/** The last result of a page. */
export interface SearchCursor {
  date: LocalDate;
  memoryId: string;
}

export interface SearchResult {
  memory: MemorySummary;
  /** The part of the note around its first match, or its start. */
  snippet: string;
}

export interface SearchPage {
  criteria: SearchCriteria;
  results: SearchResult[];
  nextCursor: SearchCursor | null;
  /** While older memories wait for indexing, the searched fraction of the journal. Null once the search is complete. */
  progress: number | null;
}

export interface MatchCount {
  date: LocalDate;
  count: number;
}
