import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { isCatalogSong, isOpenableSongUrl } from '@/utils/songs';

import { useOpenUrl } from '../useOpenUrl';
import type { PlayableSong, SongPreview } from './useSongPreview';

interface SongPlayButtonProps {
  song: PlayableSong;
  preview: SongPreview;
  variant?: 'brass' | 'plain';
}

/** Previews a catalogue song, or opens a song's link. Renders nothing for a song with neither. */
export function SongPlayButton({ song, preview, variant = 'plain' }: SongPlayButtonProps): ReactNode {
  const { t } = useTranslation('songs', { keyPrefix: 'playback' });
  const { musicCatalog } = useServices();
  const openUrl = useOpenUrl();
  const { title, url } = song;

  if (musicCatalog && isCatalogSong(song)) {
    const isPlaying = preview.playingSongId === song.id;
    const playIcon = variant === 'brass' ? 'play-filled' : 'play';
    return (
      <IconButton
        variant={variant}
        icon={isPlaying ? 'pause-filled' : playIcon}
        label={t(isPlaying ? 'stop' : 'play', { title })}
        onPress={() => preview.togglePreview(song)}
      />
    );
  }
  if (!isOpenableSongUrl(url)) return null;
  return (
    <IconButton
      variant={variant}
      icon="external-link"
      label={t('open', { title })}
      onPress={() => openUrl(url)}
    />
  );
}
