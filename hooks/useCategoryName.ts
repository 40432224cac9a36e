import { useTranslation } from 'react-i18next';

import type { Category } from '@/types/journal';
import { getBuiltInCategoryKey } from '@/utils/categories';

/** Returns a function that gives a category's display name: built-in categories are translated. */
export function useCategoryName(): (category: Pick<Category, 'id' | 'name'>) => string {
  const { t } = useTranslation();
  return (category) => {
    const key = getBuiltInCategoryKey(category.id);
    return key ? t(`categories.${key}`) : category.name;
  };
}
