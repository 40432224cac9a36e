import type { Category } from '@/types/journal';
import { getBuiltInCategoryKey } from '@/utils/categories';

import { useTheme } from './useTheme';

/** Returns a function that gives a category's colour: built-in categories follow the colour scheme. */
export function useCategoryColor(): (category: Pick<Category, 'id' | 'colour'>) => string {
  const { colors } = useTheme();
  return (category) => {
    const key = getBuiltInCategoryKey(category.id);
    return key ? colors.category[key] : category.colour;
  };
}
