// OWNER: events
import type { WorldEvents } from '@/services/worldEvents/types';

export function createFakeWorldEvents(): WorldEvents {
  return {};
}
