// OWNER: resurface
import type { ReactNode } from 'react';

export function ShuffleScreen(): ReactNode {
  return null;
}
