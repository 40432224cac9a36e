// OWNER: surfaces
import type { ReactNode } from 'react';

export function CalendarSyncRow(): ReactNode {
  return null;
}
