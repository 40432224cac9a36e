import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/layout/OptionSheet';
import { CategoryFormSheet } from '@/components/shared/CategoryFormSheet';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { useCategoryColor } from '@/hooks/useCategoryColor';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useTheme } from '@/hooks/useTheme';
import { useGetCategoriesQuery } from '@/store/api/memoryEndpoints';

import { useSheetVisibility } from './useSheetVisibility';

interface CategoryFieldProps {
  categoryId: string | null;
  onChange: (categoryId: string | null) => void;
}

export function CategoryField({ categoryId, onChange }: CategoryFieldProps): ReactNode {
  const { t } = useTranslation('editor');
  const { colors } = useTheme();
  const getCategoryName = useCategoryName();
  const getCategoryColor = useCategoryColor();
  const { data: categories = [] } = useGetCategoriesQuery();
  const { isVisible, openSheet, closeSheet } = useSheetVisibility();
  // The form opens only after the picker has left the screen.
  const [formState, setFormState] = useState<'closed' | 'requested' | 'open'>('closed');

  const options = categories
    .filter((category) => category.enabled || category.id === categoryId)
    .sort((first, second) => Number(first.builtIn) - Number(second.builtIn))
    .map((category) => ({
      value: category.id,
      label: getCategoryName(category),
      dotColor: getCategoryColor(category),
    }));
  const selected = options.find((option) => option.value === categoryId);

  function requestForm(): void {
    setFormState('requested');
    closeSheet();
  }

  return (
    <>
      <Chip
        label={selected?.label ?? t('category.label')}
        aria-label={t('category.value', { name: selected?.label ?? t('category.none') })}
        icon={selected ? undefined : 'tag'}
        dotColor={selected?.dotColor}
        onPress={openSheet}
      />
      <OptionSheet
        isVisible={isVisible}
        onClose={closeSheet}
        onDismissed={() => formState === 'requested' && setFormState('open')}
        title={t('category.label')}
        options={[{ value: null, label: t('category.none'), dotColor: colors.border }, ...options]}
        selectedValue={selected?.value ?? null}
        onSelect={onChange}
        footer={<Button variant="secondary" icon="plus" label={t('category.new')} onPress={requestForm} />}
      />
      <CategoryFormSheet
        isVisible={formState === 'open'}
        onClose={() => setFormState('closed')}
        onSaved={(category) => onChange(category.id)}
      />
    </>
  );
}
