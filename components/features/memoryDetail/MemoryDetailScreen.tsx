import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { DeleteMemorySheet } from '@/components/shared/DeleteMemorySheet';
import { ShareMemorySheet } from '@/components/shared/postcard/ShareMemorySheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGetMemoryQuery } from '@/store/api/memoryEndpoints';
import type { MemoryDetails } from '@/types/journal';
import type { RootScreenProps } from '@/types/navigation';

import { MemoryContent } from './MemoryContent';

export function MemoryDetailScreen({ navigation, route }: RootScreenProps<'MemoryDetail'>): ReactNode {
  const { memoryId } = route.params;
  const { t } = useTranslation('memory');
  const { currentData, isError, refetch } = useGetMemoryQuery(memoryId);
  const [isSharing, setIsSharing] = useState(false);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  // Keeps the deleted memory on screen during the exit transition, in place of the not-found state.
  const [deletedMemory, setDeletedMemory] = useState<MemoryDetails | null>(null);
  const memory = currentData ?? deletedMemory;

  function renderPlaceholder(): ReactNode {
    if (isError)
      return (
        <ErrorState title={t('detail.errorTitle')} message={t('detail.errorMessage')} onAction={refetch} />
      );
    if (currentData === undefined) return <Skeleton layout="memory" />;
    return (
      <EmptyState
        illustration="search"
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
        actionLabel={t('detail.notFoundAction')}
        onAction={() => navigation.navigate('RecentlyDeleted')}
      />
    );
  }

  function leaveDeletedMemory(): void {
    setDeletedMemory(memory);
    navigation.goBack();
  }

  const actions = memory && (
    <>
      <IconButton icon="share" label={t('detail.share')} onPress={() => setIsSharing(true)} />
      <IconButton
        icon="edit-2"
        label={t('detail.edit')}
        onPress={() => navigation.navigate('Editor', { memoryId })}
      />
      <IconButton icon="trash-2" label={t('delete.action')} onPress={() => setIsConfirmingDeletion(true)} />
    </>
  );

  return (
    <>
      <ScrollScreen onBack={navigation.goBack} actions={actions}>
        {memory ? <MemoryContent key={memory.id} memory={memory} /> : renderPlaceholder()}
      </ScrollScreen>
      {memory && (
        <ShareMemorySheet memory={memory} isVisible={isSharing} onClose={() => setIsSharing(false)} />
      )}
      <DeleteMemorySheet
        memoryId={memoryId}
        isVisible={isConfirmingDeletion}
        onClose={() => setIsConfirmingDeletion(false)}
        onDeleted={leaveDeletedMemory}
      />
    </>
  );
}
