import { useMemo } from 'react';

import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';
import { getBundledEvents } from '@/services/worldEvents/getBundledEvents';
import type { LiveEvents } from '@/services/worldEvents/loadLiveEvents';
import { useGetCategoriesQuery } from '@/store/api/memoryEndpoints';
import { useGetLiveEventsQuery } from '@/store/api/worldEventEndpoints';
import { useAppSelector } from '@/store/hooks';
import type { MonthDay } from '@/types/dates';
import { orderEvents } from '@/utils/worldEvents/events';

import { useServices } from './useServices';

/** Returns the day's events of every category: the bundled ones at once, and the live ones when they arrive. */
export function useUnfilteredWorldEvents(monthDay: MonthDay): LiveEvents {
  const { worldEvents } = useServices();
  const language = useAppSelector((state) => state.settings.language);
  const countryCode = useAppSelector((state) => state.settings.countryCode);
  const { currentData: live } = useGetLiveEventsQuery({ monthDay, language }, { skip: worldEvents === null });

  const events = useMemo(
    () => orderEvents([...getBundledEvents(monthDay, language), ...(live?.events ?? [])], countryCode),
    [countryCode, language, live, monthDay],
  );
  return { events, needsConnection: live?.needsConnection ?? false };
}

/** Returns the day's events in the enabled categories, the chosen country's first. */
export function useWorldEvents(monthDay: MonthDay): LiveEvents & { isLoading: boolean } {
  const { events: allEvents, needsConnection } = useUnfilteredWorldEvents(monthDay);
  const { data: categories, isLoading } = useGetCategoriesQuery();

  const events = useMemo(() => {
    if (isLoading) return [];
    // If the categories cannot be read, every event shows.
    const disabledIds = new Set(categories?.filter(({ enabled }) => !enabled).map(({ id }) => id));
    return allEvents.filter((event) => !disabledIds.has(BUILT_IN_CATEGORY_IDS[event.category]));
  }, [allEvents, categories, isLoading]);
  return { events, isLoading, needsConnection };
}
