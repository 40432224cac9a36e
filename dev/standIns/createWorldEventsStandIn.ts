// OWNER: events
import type { WorldEvents } from '@/services/worldEvents/types';

export function createWorldEventsStandIn(): WorldEvents | null {
  return {};
}
