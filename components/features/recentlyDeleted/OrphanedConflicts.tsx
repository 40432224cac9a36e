// OWNER: sync
import type { ReactNode } from 'react';

/** Lists the conflict versions whose memory is gone (`useGetOrphanedConflictCountQuery` counts them). */
export function OrphanedConflicts(): ReactNode {
  return null;
}
