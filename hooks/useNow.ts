import { useEffect, useState } from 'react';

import type { Timestamp } from '@/types/dates';

import { useServices } from './useServices';

/** Returns the clock's time, and renders the caller again every `intervalMs`. */
export function useNow(intervalMs: number): Timestamp {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(clock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [clock, intervalMs]);

  return now;
}
