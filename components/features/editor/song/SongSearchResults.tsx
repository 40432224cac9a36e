import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MusicDeniedNotice } from '@/components/shared/song/MusicDeniedNotice';
import { SongPlayButton } from '@/components/shared/song/SongPlayButton';
import { SongRecord } from '@/components/shared/song/SongRecord';
import { useSongPreview } from '@/components/shared/song/useSongPreview';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { CatalogSong } from '@/services/musicCatalog/types';
import { useSearchSongsQuery } from '@/store/api/songEndpoints';

const SEARCH_DELAY_MS = 300;

interface SongSearchResultsProps {
  term: string;
  onPick: (song: CatalogSong) => void;
}

export function SongSearchResults({ term, onPick }: SongSearchResultsProps): ReactNode {
  const { t } = useTranslation(['songs', 'ui']);
  const searchedTerm = useDebouncedValue(term, SEARCH_DELAY_MS);
  // currentData belongs to searchedTerm alone, so a late reply to an earlier term never shows.
  const {
    currentData: result,
    isError,
    isFetching,
    refetch,
  } = useSearchSongsQuery(searchedTerm, { skip: searchedTerm === '' });

  if (term === '') return <EmptyState isCompact illustration="playlist" message={t('picker.prompt')} />;
  if (isError && !isFetching) {
    return (
      <Notice tone="error" message={t('picker.failed')} actionLabel={t('ui:retry')} onAction={refetch} />
    );
  }
  if (!result) return <LoadingState message={t('picker.searching')} />;
  if (result === 'denied') return <MusicDeniedNotice />;
  if (result.length === 0) {
    return (
      <EmptyState isCompact illustration="search" message={t('picker.noResults', { term: searchedTerm })} />
    );
  }
  return <SongList songs={result} onPick={onPick} />;
}

function SongList({
  songs,
  onPick,
}: {
  songs: CatalogSong[];
  onPick: (song: CatalogSong) => void;
}): ReactNode {
  const preview = useSongPreview();
  return (
    <SectionGroup>
      {songs.map((song) => (
        <SectionRow
          key={song.id}
          title={song.title}
          subtitle={song.artist}
          leading={<SongRecord song={song} isSpinning={preview.playingSongId === song.id} />}
          trailing={<SongPlayButton song={song} preview={preview} />}
          onPress={() => onPick(song)}
        />
      ))}
    </SectionGroup>
  );
}
