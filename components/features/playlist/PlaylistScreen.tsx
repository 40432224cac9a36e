import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/components/layout/ListScreen';
import { useSongPreview } from '@/components/shared/song/useSongPreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useGetPlaylistQuery } from '@/store/api/songEndpoints';
import type { Song } from '@/types/journal';
import { getYear } from '@/utils/dates';

import { PlaylistActions } from './PlaylistActions';
import { PlaylistCover } from './PlaylistCover';
import { PlaylistRow } from './PlaylistRow';
import { SongMemoriesSheet } from './SongMemoriesSheet';

export function PlaylistScreen(): ReactNode {
  const { t } = useTranslation(['songs', 'common']);
  const navigation = useNavigation();
  const { data: entries = [], isLoading, isError, refetch } = useGetPlaylistQuery();
  const preview = useSongPreview();
  const [selectedSong, setSelectedSong] = useState<Song | null>(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function getSummary(): string | undefined {
    if (entries.length === 0) return undefined;
    const [first, last] = [entries[0]!, entries.at(-1)!].map((entry) => getYear(entry.firstDate));
    const years = first === last ? first : t('playlist.yearRange', { first, last });
    return t('playlist.summary', { count: entries.length, years });
  }

  function renderEmptyList(): ReactElement {
    if (isLoading) return <Skeleton layout="rows" />;
    if (isError) {
      return (
        <ErrorState
          title={t('playlist.error.title')}
          message={t('playlist.error.message')}
          onAction={refetch}
        />
      );
    }
    return (
      <EmptyState
        illustration="playlist"
        title={t('playlist.empty.title')}
        message={t('playlist.empty.message')}
        actionLabel={t('common:actions.addMemory')}
        actionIcon="music"
        onAction={() => navigation.navigate('Editor')}
      />
    );
  }

  function showMemories(song: Song): void {
    setSelectedSong(song);
    setIsSheetVisible(true);
  }

  return (
    <ListScreen
      title={t('playlist.title')}
      subtitle={getSummary()}
      data={entries}
      keyExtractor={(entry) => entry.song.id}
      contentContainerStyle={{ flexGrow: 1 }}
      ListEmptyComponent={renderEmptyList()}
      header={
        entries.length > 0 && (
          <>
            <PlaylistCover title={t('playlist.name')} isPlaying={preview.playingSongId !== null} />
            <PlaylistActions entries={entries} />
          </>
        )
      }
      renderItem={({ item, index }) => (
        <PlaylistRow
          entry={item}
          preview={preview}
          isFirst={index === 0}
          isLast={index === entries.length - 1}
          onPress={() => showMemories(item.song)}
        />
      )}
    >
      {selectedSong && (
        <SongMemoriesSheet
          song={selectedSong}
          isVisible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </ListScreen>
  );
}
