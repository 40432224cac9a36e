import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useSetMemoryMutedMutation } from '@/store/api/memoryEndpoints';

/** Returns a function that mutes or un-mutes a memory and reports the result in a toast with Undo. */
export function useMemoryMuting(): (memoryId: string, isMuted: boolean) => Promise<void> {
  const { t } = useTranslation('memory');
  const [setMemoryMuted] = useSetMemoryMutedMutation();

  async function saveMutedState(memoryId: string, isMuted: boolean): Promise<boolean> {
    const { error } = await setMemoryMuted({ memoryId, isMuted });
    if (error) showToast({ message: t('changeFailed'), tone: 'error' });
    return !error;
  }

  return async (memoryId, isMuted) => {
    if (!(await saveMutedState(memoryId, isMuted))) return;
    showToast({
      message: t(isMuted ? 'mute.done' : 'unmute.done'),
      tone: 'success',
      action: { label: t('undo'), onPress: () => void saveMutedState(memoryId, !isMuted) },
    });
  };
}
