import type { ReactNode } from 'react';

import { ColorDot } from '@/components/ui/ColorDot';
import { IconLabel } from '@/components/ui/IconLabel';
import { useCategoryColor } from '@/hooks/useCategoryColor';
import { useCategoryName } from '@/hooks/useCategoryName';
import type { Category } from '@/types/journal';

interface CategoryLabelProps {
  category: Pick<Category, 'id' | 'name' | 'colour'>;
}

export function CategoryLabel({ category }: CategoryLabelProps): ReactNode {
  const getCategoryName = useCategoryName();
  const getCategoryColor = useCategoryColor();
  return (
    <IconLabel leading={<ColorDot color={getCategoryColor(category)} />} label={getCategoryName(category)} />
  );
}
