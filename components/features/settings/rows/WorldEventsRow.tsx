// OWNER: events
import type { ReactNode } from 'react';

export function WorldEventsRow(): ReactNode {
  return null;
}
