// OWNER: events
import type { ReactNode } from 'react';

import type { Category } from '@/types/journal';

/** Creates a custom category, or edits `category`. */
export function CategoryFormSheet(_props: {
  isVisible: boolean;
  category?: Category;
  onClose: () => void;
  onSaved?: (category: Category) => void;
}): ReactNode {
  return null;
}
