import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useToday } from '@/hooks/useToday';
import { useWorldEvents } from '@/hooks/useWorldEvents';
import { useGetDateCountsQuery, useGetDayMemoriesQuery } from '@/store/api/memoryEndpoints';
import type { LocalDate, MonthDay } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';
import type { WorldEvent } from '@/types/worldEvents';
import { getMonthDay, getYear } from '@/utils/dates';
import { findNextReturnDate, getReturningMemories, rankPreviewMemories } from '@/utils/dial/preview';

import { useHeldValue } from './useHeldValue';

/** Days that a turning dial passes faster than this are not queried. */
const QUERY_DELAY_MS = 70;
/** The card prefers a world event that it can show whole. */
const TWO_LINE_TEXT_LENGTH = 72;

export interface NextReturn {
  date: LocalDate;
  memory: MemorySummary;
}

export type PreviewContent =
  | { kind: 'loading' }
  | { kind: 'error' }
  | { kind: 'anniversaries'; memory: MemorySummary; memoryCount: number }
  | { kind: 'memories'; memory: MemorySummary; memoryCount: number; nextReturn: NextReturn | null }
  | { kind: 'nextReturn'; nextReturn: NextReturn }
  | { kind: 'event'; event: WorldEvent }
  | { kind: 'empty' };

interface Preview {
  /** The day that `content` describes. It trails the selection while the dial turns. */
  monthDay: MonthDay;
  content: PreviewContent;
  eventCount: number;
}

/** Returns the next anniversary after today: null when today has one or there is none, undefined while loading. */
function useNextReturn(today: LocalDate): NextReturn | null | undefined {
  const { data: dateCounts } = useGetDateCountsQuery();
  const date = useMemo(() => findNextReturnDate(dateCounts ?? [], today), [dateCounts, today]);
  const isUpcoming = date !== null && date !== today;
  const { currentData: memories, isError } = useGetDayMemoriesQuery(
    isUpcoming ? { monthDay: getMonthDay(date), year: getYear(date) } : skipToken,
  );
  return useMemo(() => {
    if (!dateCounts) return undefined;
    if (!isUpcoming || isError) return null;
    if (!memories) return undefined;
    const [memory] = rankPreviewMemories(getReturningMemories(memories, date), date);
    return memory ? { date, memory } : null;
  }, [date, dateCounts, isError, isUpcoming, memories]);
}

/** Chooses what the card shows for the selected day. */
export function usePreview(selectedMonthDay: MonthDay): Preview {
  const today = useToday();
  const queriedMonthDay = useDebouncedValue(selectedMonthDay, QUERY_DELAY_MS);
  const countsQuery = useGetDateCountsQuery();
  const dayQuery = useGetDayMemoriesQuery({ monthDay: queriedMonthDay, year: getYear(today) });
  // `data` keeps the previous day's memories during a query, so the day is held with it.
  const monthDay = useHeldValue(queriedMonthDay, !dayQuery.currentData && !dayQuery.isError);
  const dayMemories = dayQuery.data;
  const isError = countsQuery.isError || dayQuery.isError;
  const { events, isLoading: areEventsLoading } = useWorldEvents(monthDay);
  const event = events.find(({ text }) => text.length <= TWO_LINE_TEXT_LENGTH) ?? events[0];
  const upcomingReturn = useNextReturn(today);

  const content = useMemo((): PreviewContent => {
    if (isError) return { kind: 'error' };
    const isToday = monthDay === getMonthDay(today);
    const nextReturn = isToday ? upcomingReturn : null;
    if (!dayMemories || nextReturn === undefined) return { kind: 'loading' };

    const anniversaries = isToday ? getReturningMemories(dayMemories, today) : [];
    const [anniversary] = rankPreviewMemories(anniversaries, today);
    if (anniversary) return { kind: 'anniversaries', memory: anniversary, memoryCount: anniversaries.length };

    const memories = rankPreviewMemories(dayMemories, today);
    if (memories[0])
      return { kind: 'memories', memory: memories[0], memoryCount: memories.length, nextReturn };
    if (nextReturn) return { kind: 'nextReturn', nextReturn };
    if (event) return { kind: 'event', event };
    return { kind: areEventsLoading ? 'loading' : 'empty' };
  }, [areEventsLoading, dayMemories, event, isError, monthDay, today, upcomingReturn]);

  return { monthDay, content, eventCount: events.length };
}
