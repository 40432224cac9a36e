// OWNER: sync
import type { ReactNode } from 'react';

export function CloudSyncRow(): ReactNode {
  return null;
}
