import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryFormSheet } from '@/components/shared/CategoryFormSheet';
import { ColorDot } from '@/components/ui/ColorDot';
import { IconButton } from '@/components/ui/IconButton';
import { SectionRow } from '@/components/ui/SectionRow';
import type { Category } from '@/types/journal';

import { DeleteCategorySheet } from './DeleteCategorySheet';

export function CustomCategoryRow({ category }: { category: Category }): ReactNode {
  const { t } = useTranslation('categories');
  const [visibleSheet, setVisibleSheet] = useState<'edit' | 'delete' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);
  return (
    <>
      <SectionRow
        title={category.name}
        leading={<ColorDot color={category.colour} size={20} />}
        onPress={() => setVisibleSheet('edit')}
        trailing={
          <>
            <IconButton
              icon="edit-2"
              variant="plain"
              tone="secondary"
              label={t('editLabel', { name: category.name })}
              onPress={() => setVisibleSheet('edit')}
            />
            <IconButton
              icon="trash-2"
              variant="plain"
              tone="secondary"
              label={t('delete.label', { name: category.name })}
              onPress={() => setVisibleSheet('delete')}
            />
          </>
        }
      />
      <CategoryFormSheet category={category} isVisible={visibleSheet === 'edit'} onClose={closeSheet} />
      <DeleteCategorySheet category={category} isVisible={visibleSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
