// OWNER: events
import type { ReactNode } from 'react';

export function CategoriesRow(): ReactNode {
  return null;
}
