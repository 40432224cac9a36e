// OWNER: sync
import type { ReactNode } from 'react';

/** Offers the other versions of the memory to restore or discard. Renders nothing without any. */
export function ConflictNotice(_props: { memoryId: string }): ReactNode {
  return null;
}
