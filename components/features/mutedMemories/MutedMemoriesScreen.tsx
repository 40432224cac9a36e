import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListScreen } from '@/components/layout/ListScreen';
import { MemoryRow } from '@/components/shared/MemoryRow';
import { useMemoryMuting } from '@/components/shared/useMemoryMuting';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Separator } from '@/components/ui/Separator';
import { spacing } from '@/constants/theme';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { useGetMutedMemoriesInfiniteQuery } from '@/store/api/mutedMemoryEndpoints';

export function MutedMemoriesScreen(): ReactNode {
  const { t } = useTranslation(['reminders', 'memory']);
  const navigation = useNavigation();
  const getMemoryTitle = useMemoryTitle();
  const setMemoryMuted = useMemoryMuting();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useGetMutedMemoriesInfiniteQuery();
  const memories = data?.pages.flat();

  function renderPlaceholder(): ReactElement {
    if (isError)
      return (
        <ErrorState
          title={t('muted.errorTitle')}
          message={t('memory:detail.errorMessage')}
          onAction={refetch}
        />
      );
    if (!memories) return <Skeleton layout="rows" />;
    return (
      <EmptyState
        illustration="muted"
        title={t('muted.emptyTitle')}
        message={t('muted.emptyMessage', { action: t('memory:mute.action') })}
      />
    );
  }

  return (
    <ListScreen
      title={t('muted.title')}
      header={
        memories?.length ? <EmptyState isCompact illustration="muted" message={t('muted.subtitle')} /> : null
      }
      onBack={navigation.goBack}
      testID="muted-memories"
      data={memories}
      onEndReached={() => hasNextPage && void fetchNextPage()}
      keyExtractor={(memory) => memory.id}
      ListEmptyComponent={renderPlaceholder()}
      renderItem={({ item: memory }) => (
        <Card style={styles.card}>
          <MemoryRow
            memory={memory}
            onPress={() => navigation.navigate('MemoryDetail', { memoryId: memory.id })}
          />
          <Separator />
          <Button
            variant="text"
            label={t('muted.unmute')}
            aria-label={t('muted.unmuteMemory', { title: getMemoryTitle(memory) })}
            onPress={() => void setMemoryMuted(memory.id, false)}
            icon="rotate-ccw"
            style={styles.button}
          />
        </Card>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md, gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  button: { alignSelf: 'flex-end', marginRight: -spacing.sm },
});
