// OWNER: surfaces
import type { ReactNode } from 'react';

export function WidgetsScreen(): ReactNode {
  return null;
}
