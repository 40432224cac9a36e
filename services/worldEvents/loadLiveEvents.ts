import { DAY_MS } from '@/constants/time';
import type { WorldEvent } from '@/types/worldEvents';
import { buildDate, isLocalDate } from '@/utils/dates';
import { buildWorldEvent, eventRecordSchema, type EventRecord } from '@/utils/worldEvents/events';

import { readCachedEvents, writeCachedEvents, type EventCacheKey } from '../database/worldEventCache';
import type { Services } from '../types';
import type { WorldEvents } from './types';

const CACHE_MAX_AGE_MS = 30 * DAY_MS;

export interface LiveEvents {
  events: WorldEvent[];
  /** True if the phone is offline and the day is not cached. */
  needsConnection: boolean;
}

/** Leaves out each record that could not become a memory. */
async function fetchRecords(
  source: WorldEvents,
  { monthDay, language }: EventCacheKey,
): Promise<EventRecord[]> {
  const records = await source.getEvents(monthDay, language);
  return records
    .flatMap((record) => eventRecordSchema.safeParse(record).data ?? [])
    .filter((record) => isLocalDate(buildDate(record.year, monthDay)));
}

/** Returns the day's live events from the cache, which is refreshed first if the entry is missing or expired. */
export async function loadLiveEvents(
  {
    worldEvents,
    database,
    connectivity,
    clock,
  }: Pick<Services, 'worldEvents' | 'database' | 'connectivity' | 'clock'>,
  key: EventCacheKey,
): Promise<LiveEvents> {
  if (!worldEvents) return { events: [], needsConnection: false };

  let entry = await readCachedEvents(database, key);
  const isFresh = entry !== null && clock.now() - entry.fetchedAt < CACHE_MAX_AGE_MS;
  if (!isFresh && connectivity.isOnline()) {
    try {
      entry = { records: await fetchRecords(worldEvents, key), fetchedAt: clock.now() };
      await writeCachedEvents(database, key, entry);
    } catch {
      // Live events are optional: `entry` is used as it is, and the next load tries again.
    }
  }
  return {
    events: entry?.records.map((record) => buildWorldEvent(record, key.monthDay, key.language)) ?? [],
    needsConnection: entry === null && !connectivity.isOnline(),
  };
}
