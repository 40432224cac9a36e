import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { ListScreen } from '@/components/layout/ListScreen';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { DELETED_RETENTION_DAYS } from '@/constants/limits';
import { MINUTE_MS } from '@/constants/time';
import { useNow } from '@/hooks/useNow';
import { useGetDeletedMemoriesQuery } from '@/store/api/deletionEndpoints';
import { useGetOrphanedConflictsQuery } from '@/store/api/syncEndpoints';

import { DeletedMemoryCard } from './DeletedMemoryCard';
import { OrphanedConflicts } from './OrphanedConflicts';
import { useDeletedMemoryActions } from './useDeletedMemoryActions';

export function RecentlyDeletedScreen(): ReactNode {
  const { t } = useTranslation(['recentlyDeleted', 'memory']);
  const navigation = useNavigation();
  const now = useNow(MINUTE_MS);
  const { restoreMemory, purgeMemories } = useDeletedMemoryActions();
  const { data: memories, isError, refetch } = useGetDeletedMemoriesQuery();
  const { data: conflicts = [] } = useGetOrphanedConflictsQuery();
  // `memoryIds` outlives `isVisible`, so the sheet keeps its text while it closes.
  const [confirmation, setConfirmation] = useState({ isVisible: false, memoryIds: [] as string[] });
  const allIds = memories?.map((memory) => memory.id) ?? [];

  const showConfirmation = (memoryIds: string[]): void => setConfirmation({ isVisible: true, memoryIds });
  const hideConfirmation = (): void => setConfirmation({ ...confirmation, isVisible: false });

  function renderPlaceholder(): ReactElement | null {
    if (isError) {
      return (
        <ErrorState title={t('errorTitle')} message={t('memory:detail.errorMessage')} onAction={refetch} />
      );
    }
    if (!memories) return <Skeleton layout="rows" />;
    if (conflicts.length > 0) return null;
    return (
      <EmptyState
        illustration="trash"
        title={t('emptyTitle')}
        message={t('emptyMessage', { dayCount: DELETED_RETENTION_DAYS })}
      />
    );
  }

  return (
    <ListScreen
      title={t('title')}
      subtitle={allIds.length > 0 ? t('subtitle', { dayCount: DELETED_RETENTION_DAYS }) : undefined}
      onBack={navigation.goBack}
      actions={allIds.length > 1 && <Chip label={t('purge.all')} onPress={() => showConfirmation(allIds)} />}
      data={memories}
      extraData={now}
      keyExtractor={(memory) => memory.id}
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={OrphanedConflicts}
      renderItem={({ item: memory }) => (
        <DeletedMemoryCard
          memory={memory}
          now={now}
          onRestore={() => void restoreMemory(memory.id)}
          onPurge={() => showConfirmation([memory.id])}
        />
      )}
    >
      <ConfirmationSheet
        isVisible={confirmation.isVisible}
        onClose={hideConfirmation}
        title={t('purge.title', { count: confirmation.memoryIds.length })}
        message={t('purge.message')}
        confirmLabel={t('purge.confirm')}
        isDestructive
        onConfirm={() => {
          hideConfirmation();
          void purgeMemories(confirmation.memoryIds);
        }}
      />
    </ListScreen>
  );
}
