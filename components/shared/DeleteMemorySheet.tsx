import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { showToast } from '@/components/ui/Toast';
import { DELETED_RETENTION_DAYS } from '@/constants/limits';
import { usePaywall } from '@/hooks/usePaywall';
import { useGetIsRestoreLimitedQuery } from '@/store/api/deletionEndpoints';
import { useDeleteMemoryMutation, useRestoreMemoryMutation } from '@/store/api/memoryEndpoints';

interface DeleteMemorySheetProps {
  memoryId: string;
  isVisible: boolean;
  onClose: () => void;
  onDeleted: () => void;
}

/** Confirms, deletes the memory, and offers Undo, if the free limit allows it, in a toast that outlives the screen. */
export function DeleteMemorySheet({
  memoryId,
  isVisible,
  onClose,
  onDeleted,
}: DeleteMemorySheetProps): ReactNode {
  const { t } = useTranslation('memory');
  const [deleteMemory, { isLoading }] = useDeleteMemoryMutation();
  const [restoreMemory] = useRestoreMemoryMutation();
  const { isPremium } = usePaywall();
  const { currentData: isRestoreLimited } = useGetIsRestoreLimitedQuery(memoryId, { skip: isPremium });

  async function undoDeletion(): Promise<void> {
    const { data: outcome } = await restoreMemory(memoryId);
    showToast({
      message: t(`restore.${outcome ?? 'failed'}`),
      tone: outcome === 'restored' ? 'success' : 'error',
    });
  }

  async function confirmDeletion(): Promise<void> {
    const { error } = await deleteMemory(memoryId);
    onClose();
    if (error) {
      showToast({ message: t('delete.failed'), tone: 'error' });
      return;
    }
    showToast({
      message: t('delete.done'),
      action: isRestoreLimited ? undefined : { label: t('undo'), onPress: () => void undoDeletion() },
    });
    onDeleted();
  }

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t('delete.title')}
      message={t(isRestoreLimited ? 'delete.limitedMessage' : 'delete.message', {
        dayCount: DELETED_RETENTION_DAYS,
      })}
      confirmLabel={t('delete.confirm')}
      cancelLabel={t('delete.cancel')}
      isDestructive
      isLoading={isLoading}
      onConfirm={() => void confirmDeletion()}
    />
  );
}
