import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MusicDeniedNotice } from '@/components/shared/song/MusicDeniedNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';
import { useCreatePlaylistMutation, useSharePlaylistMutation } from '@/store/api/songEndpoints';
import type { PlaylistEntry } from '@/types/journal';
import { isCatalogSong } from '@/utils/songs';

/** Sharing a file is the main action when no song can go to a music service. */
export function PlaylistActions({ entries }: { entries: PlaylistEntry[] }): ReactNode {
  const { t } = useTranslation(['songs', 'common']);
  const { musicCatalog } = useServices();
  const [createPlaylist, creation] = useCreatePlaylistMutation();
  const [sharePlaylist, sharing] = useSharePlaylistMutation();

  const name = t('playlist.name');
  const songIds = entries.filter(({ song }) => isCatalogSong(song)).map(({ song }) => song.id);
  const canCreate = musicCatalog !== null && songIds.length > 0;
  const omittedCount = entries.length - songIds.length;
  const omissionText = omittedCount > 0 ? ` ${t('playlist.leftOut', { count: omittedCount })}` : '';

  return (
    <>
      <View>
        {canCreate && (
          <Button
            icon="list-music"
            label={t('playlist.create')}
            isLoading={creation.isLoading}
            onPress={() => void createPlaylist({ name, songIds })}
          />
        )}
        <Button
          variant={canCreate ? 'text' : 'primary'}
          icon="share"
          label={t('playlist.share')}
          isCompact={canCreate}
          isLoading={sharing.isLoading}
          onPress={() => void sharePlaylist(entries)}
        />
      </View>
      {creation.data === 'created' && (
        <Notice
          icon="check-circle"
          message={t('playlist.created', { name }) + omissionText}
          onDismiss={creation.reset}
        />
      )}
      {creation.data === 'denied' && <MusicDeniedNotice />}
      {creation.isError && (
        <Notice tone="error" message={t('playlist.createFailed')} onDismiss={creation.reset} />
      )}
      {sharing.isError && (
        <Notice tone="error" message={t('common:errors.unknown')} onDismiss={sharing.reset} />
      )}
    </>
  );
}
