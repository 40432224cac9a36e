// OWNER: trust
import type { ReactNode } from 'react';

export function RecentlyDeletedRow(): ReactNode {
  return null;
}
