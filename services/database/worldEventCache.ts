import type { Language } from '@/constants/languages';
import type { MonthDay, Timestamp } from '@/types/dates';
import type { EventRecord } from '@/utils/worldEvents/events';

import type { SqlExecutor } from './types';

export interface EventCacheKey {
  monthDay: MonthDay;
  language: Language;
}

interface EventCacheEntry {
  records: EventRecord[];
  fetchedAt: Timestamp;
}

export async function readCachedEvents(
  executor: SqlExecutor,
  { monthDay, language }: EventCacheKey,
): Promise<EventCacheEntry | null> {
  const [row] = await executor.getAllAsync<{ records: string; fetchedAt: Timestamp }>(
    'SELECT records, fetchedAt FROM worldEventCache WHERE monthDay = ? AND language = ?',
    [monthDay, language],
  );
  return row ? { records: JSON.parse(row.records), fetchedAt: row.fetchedAt } : null;
}

export async function writeCachedEvents(
  executor: SqlExecutor,
  { monthDay, language }: EventCacheKey,
  { records, fetchedAt }: EventCacheEntry,
): Promise<void> {
  await executor.runAsync(
    'INSERT OR REPLACE INTO worldEventCache (monthDay, language, records, fetchedAt) VALUES (?, ?, ?, ?)',
    [monthDay, language, JSON.stringify(records), fetchedAt],
  );
}
