import type { Category } from '@/types/journal';

import { categoryTable } from './tables';
import type { SqlExecutor } from './types';

/** Returns the live categories: the built-in ones in their fixed order, then the custom ones by name. */
export function getCategories(executor: SqlExecutor): Promise<Category[]> {
  return categoryTable.select(
    executor,
    'WHERE deletedAt IS NULL ORDER BY builtIn DESC, iif(builtIn, id, name) COLLATE NOCASE',
  );
}
