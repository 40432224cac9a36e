import { useCallback, useMemo, useState } from 'react';

import { splitArrivals, type DialDateCount } from '@/utils/dial/marks';

interface Arrivals {
  settled: DialDateCount[];
  arriving: DialDateCount[];
  /** Moves the arriving dates to `settled`. */
  settleArrivals: () => void;
}

/** Separates the dates added since the last `settleArrivals`. The first loaded `dateCounts` is settled at once. */
export function useArrivals(dateCounts: readonly DialDateCount[] | undefined): Arrivals {
  const [knownDateCounts, setKnownDateCounts] = useState(dateCounts);
  const groups = useMemo(
    () => splitArrivals(knownDateCounts ?? dateCounts ?? [], dateCounts ?? []),
    [dateCounts, knownDateCounts],
  );
  const settleArrivals = useCallback(() => setKnownDateCounts(dateCounts), [dateCounts]);
  if (groups.arriving.length === 0 && knownDateCounts !== dateCounts) settleArrivals();
  return { ...groups, settleArrivals };
}
