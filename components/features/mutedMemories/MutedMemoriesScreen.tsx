// OWNER: resurface
import type { ReactNode } from 'react';

export function MutedMemoriesScreen(): ReactNode {
  return null;
}
