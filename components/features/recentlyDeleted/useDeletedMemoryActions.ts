import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { usePaywall } from '@/hooks/usePaywall';
import { usePurgeMemoriesMutation } from '@/store/api/deletionEndpoints';
import { useRestoreMemoryMutation } from '@/store/api/memoryEndpoints';

interface DeletedMemoryActions {
  restoreMemory(memoryId: string): Promise<void>;
  purgeMemories(memoryIds: string[]): Promise<void>;
}

/** Each action reports its outcome in a toast. */
export function useDeletedMemoryActions(): DeletedMemoryActions {
  const { t } = useTranslation(['recentlyDeleted', 'memory']);
  const { openPaywall } = usePaywall();
  const [requestRestore] = useRestoreMemoryMutation();
  const [requestPurge] = usePurgeMemoriesMutation();

  async function restoreMemory(memoryId: string): Promise<void> {
    const { data: outcome } = await requestRestore(memoryId);
    const message = t(`memory:restore.${outcome ?? 'failed'}`);
    if (outcome === 'limitReached') {
      const onPress = (): void =>
        openPaywall({ feature: 'unlimitedMemories' }, () => void restoreMemory(memoryId));
      showToast({ message, action: { label: t('seePremium'), onPress } });
    } else {
      showToast({ message, tone: outcome === 'restored' ? 'success' : 'error' });
    }
  }

  async function purgeMemories(memoryIds: string[]): Promise<void> {
    const { error } = await requestPurge(memoryIds);
    showToast(
      error
        ? { message: t('purge.failed'), tone: 'error' }
        : { message: t('purge.done', { count: memoryIds.length }), tone: 'success' },
    );
  }

  return { restoreMemory, purgeMemories };
}
