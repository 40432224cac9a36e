// OWNER: events
import type { WorldEvents } from './types';

export function createWorldEvents(): WorldEvents | null {
  return null;
}
