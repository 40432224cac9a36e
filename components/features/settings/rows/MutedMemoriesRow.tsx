// OWNER: resurface
import type { ReactNode } from 'react';

export function MutedMemoriesRow(): ReactNode {
  return null;
}
