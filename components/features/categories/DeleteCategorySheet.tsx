import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { showToast } from '@/components/ui/Toast';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import {
  useDeleteCustomCategoryMutation,
  useGetCategoryMemoryCountQuery,
} from '@/store/api/categoryEndpoints';
import type { Category } from '@/types/journal';

interface DeleteCategorySheetProps {
  category: Category;
  isVisible: boolean;
  onClose: () => void;
}

export function DeleteCategorySheet({ category, isVisible, onClose }: DeleteCategorySheetProps): ReactNode {
  const { t } = useTranslation('categories');
  const getErrorMessage = useErrorMessage();
  const { data: memoryCount, isLoading: isCounting } = useGetCategoryMemoryCountQuery(category.id, {
    skip: !isVisible,
  });
  const [deleteCustomCategory] = useDeleteCustomCategoryMutation();

  function describeEffect(): string {
    if (memoryCount === undefined) return t('delete.uncounted');
    return memoryCount === 0 ? t('delete.unused') : t('delete.message', { count: memoryCount });
  }

  async function confirmDeletion(): Promise<void> {
    onClose();
    const { error } = await deleteCustomCategory(category.id);
    if (error) showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('delete.title', { name: category.name })}
      message={describeEffect()}
      confirmLabel={t('delete.confirm')}
      isDestructive
      isLoading={isCounting}
      onConfirm={() => void confirmDeletion()}
    />
  );
}
