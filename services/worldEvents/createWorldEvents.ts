import type { WorldEvents } from './types';

/** The release has no live source. docs/world-events.md describes how to connect one. */
export function createWorldEvents(): WorldEvents | null {
  return null;
}
