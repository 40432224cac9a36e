// OWNER: design
import type { ReactNode } from 'react';

export function MemoryDetailScreen(): ReactNode {
  return null;
}
