import { BUILT_IN_CATEGORY_IDS, BUILT_IN_CATEGORY_KEYS } from '@/constants/builtInCategories';
import type { BuiltInCategoryKey } from '@/types/journal';

/** Returns the key of the built-in category with `categoryId`, or null for a custom category. */
export function getBuiltInCategoryKey(categoryId: string): BuiltInCategoryKey | null {
  return BUILT_IN_CATEGORY_KEYS.find((key) => BUILT_IN_CATEGORY_IDS[key] === categoryId) ?? null;
}
