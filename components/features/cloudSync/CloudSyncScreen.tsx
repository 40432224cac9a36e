// OWNER: sync
import type { ReactNode } from 'react';

export function CloudSyncScreen(): ReactNode {
  return null;
}
