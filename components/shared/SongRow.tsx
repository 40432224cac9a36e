import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SectionRow } from '@/components/ui/SectionRow';
import type { Song } from '@/types/journal';

import { SongPlayButton } from './song/SongPlayButton';
import { SongRecord } from './song/SongRecord';
import { useSongPreview } from './song/useSongPreview';

/** A card with the song and its preview or open-in-player action. */
export function SongRow({ song }: { song: Song }): ReactNode {
  const preview = useSongPreview();
  return (
    <Card style={styles.card}>
      <SectionRow
        title={song.title}
        subtitle={song.artist}
        leading={<SongRecord song={song} isSpinning={preview.playingSongId === song.id} />}
        trailing={<SongPlayButton song={song} preview={preview} variant="brass" />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
