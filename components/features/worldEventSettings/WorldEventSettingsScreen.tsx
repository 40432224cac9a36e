// OWNER: events
import type { ReactNode } from 'react';

export function WorldEventSettingsScreen(): ReactNode {
  return null;
}
