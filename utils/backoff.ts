import { MINUTE_MS } from '@/constants/time';

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 5 * MINUTE_MS;

/** Doubles with each failure. `jitterFraction`, in [0, 1), spreads the clients of a restarted server. */
export function getBackoffDelayMs(failureCount: number, jitterFraction: number): number {
  const maxDelayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maxDelayMs * (1 + jitterFraction)) / 2;
}
