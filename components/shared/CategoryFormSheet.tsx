import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { CATEGORY_COLORS } from '@/constants/categoryColors';
import { MAX_CATEGORY_NAME_LENGTH } from '@/constants/limits';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useHaptics } from '@/hooks/useHaptics';
import { useSaveCustomCategoryMutation } from '@/store/api/categoryEndpoints';
import { useGetCategoriesQuery } from '@/store/api/memoryEndpoints';
import type { Category } from '@/types/journal';
import { validateCategoryName } from '@/utils/categoryNames';

import { CategoryColorPicker } from './CategoryColorPicker';

interface CategoryFormSheetProps {
  isVisible: boolean;
  category?: Category;
  onClose: () => void;
  onSaved?: (category: Category) => void;
}

function pickUnusedColor(categories: readonly Category[]): string {
  const unusedColor = CATEGORY_COLORS.find(({ value }) => categories.every(({ colour }) => colour !== value));
  return (unusedColor ?? CATEGORY_COLORS[0]).value;
}

/** Creates a custom category, or edits `category`. Unsaved input stays in the form when the sheet closes. */
export function CategoryFormSheet({
  isVisible,
  category,
  onClose,
  onSaved,
}: CategoryFormSheetProps): ReactNode {
  const { t } = useTranslation(['categories', 'common']);
  const haptics = useHaptics();
  const getCategoryName = useCategoryName();
  const getErrorMessage = useErrorMessage();
  const { data: categories = [] } = useGetCategoriesQuery();
  const [saveCustomCategory, { isLoading: isSaving, error: saveError }] = useSaveCustomCategoryMutation();
  const [changes, setChanges] = useState<Partial<Category>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const { name = '', colour = pickUnusedColor(categories) } = { ...category, ...changes };
  const otherNames = categories.filter(({ id }) => id !== category?.id).map(getCategoryName);
  // Sync can bring two categories of one name, and both must stay editable.
  const nameError = name === category?.name ? null : validateCategoryName(name, otherNames);
  const isNameErrorVisible = nameError !== null && !isSaving && (hasSubmitted || nameError === 'tooLong');

  async function submitForm(): Promise<void> {
    setHasSubmitted(true);
    if (nameError || isSaving) return;
    const { data: savedCategory } = await saveCustomCategory({ id: category?.id, name, colour });
    if (!savedCategory) return;
    haptics.play('success');
    setChanges({});
    setHasSubmitted(false);
    onSaved?.(savedCategory);
    onClose();
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(category ? 'edit' : 'new')}
      footer={
        <Button
          label={t(category ? 'common:actions.save' : 'form.create')}
          isLoading={isSaving}
          onPress={() => void submitForm()}
        />
      }
    >
      {saveError && <Notice tone="error" message={getErrorMessage(saveError)} />}
      <TextField
        label={t('form.name')}
        placeholder={t('form.placeholder')}
        value={name}
        onChangeText={(text) => setChanges({ ...changes, name: text })}
        onSubmitEditing={() => void submitForm()}
        autoFocus={!category}
        enterKeyHint="done"
        characterLimit={MAX_CATEGORY_NAME_LENGTH}
        error={
          isNameErrorVisible ? t(`form.errors.${nameError}`, { limit: MAX_CATEGORY_NAME_LENGTH }) : undefined
        }
      />
      <CategoryColorPicker
        selectedColor={colour}
        onSelect={(color) => setChanges({ ...changes, colour: color })}
      />
    </Sheet>
  );
}
