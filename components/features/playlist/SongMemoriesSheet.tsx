import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { MemoryRow } from '@/components/shared/MemoryRow';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useGetSongMemoriesInfiniteQuery, useSaveSongMutation } from '@/store/api/songEndpoints';
import type { Song } from '@/types/journal';

interface SongMemoriesSheetProps {
  song: Song;
  isVisible: boolean;
  onClose: () => void;
}

export function SongMemoriesSheet({ song, isVisible, onClose }: SongMemoriesSheetProps): ReactNode {
  const { t } = useTranslation(['songs', 'common', 'ui']);
  const navigation = useNavigation();
  const { currentData, isError, hasNextPage, isFetchingNextPage, fetchNextPage, refetch } =
    useGetSongMemoriesInfiniteQuery(song.id);
  const memories = currentData?.pages.flat();
  const [saveSong] = useSaveSongMutation();

  function openMemory(memoryId: string): void {
    onClose();
    navigation.navigate('MemoryDetail', { memoryId });
  }

  async function removeFromPlaylist(): Promise<void> {
    onClose();
    const { error } = await saveSong({ ...song, favourite: false });
    if (error) return showToast({ message: t('common:errors.unknown'), tone: 'error' });
    const undoAction = { label: t('common:actions.undo'), onPress: () => void saveSong(song) };
    showToast({ message: t('playlist.removed'), action: undoAction });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={song.title}
      subtitle={song.artist || undefined}
      footer={
        <Button
          variant="text"
          tone="accent"
          label={t('playlist.remove')}
          onPress={() => void removeFromPlaylist()}
        />
      }
    >
      {isError && (
        <Notice
          tone="error"
          message={t('common:errors.unknown')}
          actionLabel={t('ui:retry')}
          onAction={refetch}
        />
      )}
      {memories && (
        <SectionGroup>
          {memories.map((memory) => (
            <MemoryRow
              key={memory.id}
              memory={memory}
              onPress={() => openMemory(memory.id)}
              style={styles.row}
            />
          ))}
        </SectionGroup>
      )}
      {hasNextPage && (
        <Button
          variant="secondary"
          label={t('playlist.moreMemories')}
          isLoading={isFetchingNextPage}
          onPress={() => void fetchNextPage()}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.card, paddingVertical: spacing.xs } });
