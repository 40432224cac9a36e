import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { MusicAuthorizationError } from '@/services/musicCatalog/types';
import type { Song } from '@/types/journal';
import { isOpenableSongUrl } from '@/utils/songs';

import { useOpenUrl } from '../useOpenUrl';

export type PlayableSong = Pick<Song, 'id' | 'title' | 'url'>;

export interface SongPreview {
  playingSongId: string | null;
  togglePreview(song: PlayableSong): void;
}

/** Plays one preview at a time, and stops it when the caller's screen or the app leaves the foreground. */
export function useSongPreview(): SongPreview {
  const { t } = useTranslation('songs');
  const { audioPlayer, lifecycle, musicCatalog } = useServices();
  const openUrl = useOpenUrl();
  const [playingSongId, setPlayingSongId] = useState<string | null>(null);
  const playback = useRef<AbortController | null>(null);

  const stopPreview = useCallback(() => {
    playback.current?.abort();
    setPlayingSongId(null);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = lifecycle.subscribe((state) => state === 'background' && stopPreview());
      return () => {
        unsubscribe();
        stopPreview();
      };
    }, [lifecycle, stopPreview]),
  );

  async function playPreview(song: PlayableSong, signal: AbortSignal): Promise<void> {
    try {
      const previewUrl = await musicCatalog?.previewUrl(song.id);
      if (signal.aborted) return;
      if (previewUrl) await audioPlayer.play(previewUrl, signal);
      else if (isOpenableSongUrl(song.url)) openUrl(song.url);
      else showToast({ message: t('playback.unavailable') });
    } catch (error) {
      const message = t(error instanceof MusicAuthorizationError ? 'denied' : 'playback.failed');
      if (!signal.aborted) showToast({ message, tone: 'error' });
    }
    if (!signal.aborted) setPlayingSongId(null);
  }

  function togglePreview(song: PlayableSong): void {
    stopPreview();
    if (song.id === playingSongId) return;
    playback.current = new AbortController();
    setPlayingSongId(song.id);
    void playPreview(song, playback.current.signal);
  }

  return { playingSongId, togglePreview };
}
