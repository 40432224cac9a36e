// OWNER: events
import type { ReactNode } from 'react';

export function CategoriesScreen(): ReactNode {
  return null;
}
