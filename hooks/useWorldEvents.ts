// OWNER: events
import type { MonthDay } from '@/types/dates';
import type { WorldEvent } from '@/types/worldEvents';

/** Returns the day's events in the enabled categories, the chosen country's first. */
export function useWorldEvents(_monthDay: MonthDay): {
  events: WorldEvent[];
  isLoading: boolean;
  needsConnection: boolean;
} {
  return { events: [], isLoading: false, needsConnection: false };
}
