// OWNER: surfaces
import type { ReactNode } from 'react';

export function WidgetsRow(): ReactNode {
  return null;
}
