import type { MatchCount, SearchCriteria, SearchCursor, SearchPage, SearchResult } from '@/types/search';
import { buildDate } from '@/utils/dates';
import { buildSnippet } from '@/utils/search/matching';

import { selectMemorySummaries } from './memoryQueries';
import { indexNewestChunk, updateSearchIndex } from './searchIndex';
import { selectAsJson } from './selectAsJson';
import type { Database, SqlExecutor, SqlValue } from './types';

export const SEARCH_PAGE_SIZE = 30;

const GLOB_METACHARACTERS = /[*?[]/g;
/** The most frequent letters of the supported languages, in ascending order. */
const FREQUENT_LETTERS = 'cudlhrosniate';

/** GLOB stops at each occurrence of a pattern's first character, so a suffix that starts rarer rejects a row sooner. */
function getRarestSuffix(term: string): string {
  const characters = Array.from(term);
  const ranks = characters.map((character) => FREQUENT_LETTERS.indexOf(character));
  return characters.slice(ranks.indexOf(Math.min(...ranks))).join('');
}

/** Returns the SQL that follows `SELECT <columns>`. */
function buildMatchClause(
  { terms, categoryId, year, hasPhoto, hasSong, hasPlace }: SearchCriteria,
  cursor: SearchCursor | null,
): { sql: string; parameters: SqlValue[] } {
  const conditions = ['TRUE'];
  const parameters: SqlValue[] = [];
  function addCondition(condition: string, ...values: SqlValue[]): void {
    conditions.push(condition);
    parameters.push(...values);
  }

  if (cursor) addCondition('(date, memoryId) < (?, ?)', cursor.date, cursor.memoryId);
  if (year !== null) addCondition('date BETWEEN ? AND ?', buildDate(year, '01-01'), buildDate(year, '12-31'));
  if (categoryId !== null) addCondition('categoryId = ?', categoryId);
  if (hasPhoto) addCondition('hasPhoto');
  if (hasSong) addCondition('hasSong');
  if (hasPlace) addCondition('hasPlace');
  for (const substring of new Set([...terms.map(getRarestSuffix), ...terms])) {
    addCondition('text GLOB ?', `*${substring.replace(GLOB_METACHARACTERS, '[$&]')}*`);
  }
  return {
    sql: `FROM searchEntries INDEXED BY searchEntriesByDate WHERE ${conditions.join(' AND ')}`,
    parameters,
  };
}

async function getResults(
  executor: SqlExecutor,
  memoryIds: string[],
  terms: string[],
): Promise<SearchResult[]> {
  const clause = 'WHERE id IN (SELECT value FROM json_each(?))';
  const parameters = [JSON.stringify(memoryIds)];
  const [memories, noteRows] = await Promise.all([
    selectMemorySummaries(executor, `${clause} ORDER BY date DESC, id DESC`, parameters),
    executor.getAllAsync<{ id: string; note: string }>(`SELECT id, note FROM memories ${clause}`, parameters),
  ]);
  const notesById = new Map(noteRows.map(({ id, note }) => [id, note]));
  return memories.map((memory) => ({ memory, snippet: buildSnippet(notesById.get(memory.id) ?? '', terms) }));
}

/**
 * Returns the page of live memories after `cursor` that match `criteria`, newest first. It does not wait for a long
 * indexing run: the page's `progress` says if older memories were left out.
 */
export async function searchMemories(
  database: Database,
  criteria: SearchCriteria,
  cursor: SearchCursor | null = null,
): Promise<SearchPage> {
  const progress = await indexNewestChunk(database);
  const { sql, parameters } = buildMatchClause(criteria, cursor);
  const matches = await database.getAllAsync<SearchCursor>(
    `SELECT date, memoryId ${sql} ORDER BY date DESC, memoryId DESC LIMIT ${SEARCH_PAGE_SIZE + 1}`,
    parameters,
  );
  const memoryIds = matches.slice(0, SEARCH_PAGE_SIZE).map((match) => match.memoryId);
  return {
    criteria,
    results: await getResults(database, memoryIds, criteria.terms),
    nextCursor: matches.length > SEARCH_PAGE_SIZE ? matches[SEARCH_PAGE_SIZE - 1]! : null,
    progress,
  };
}

/** Returns one count for each date with a memory that matches `criteria`, in date order. */
export async function getMatchCounts(database: Database, criteria: SearchCriteria): Promise<MatchCount[]> {
  await updateSearchIndex(database);
  const { sql, parameters } = buildMatchClause(criteria, null);
  return selectAsJson(
    database,
    "json_object('date', date, 'count', count)",
    `SELECT date, count(*) AS count ${sql} GROUP BY date ORDER BY date`,
    parameters,
  );
}
