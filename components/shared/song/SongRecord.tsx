import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Vinyl } from '@/components/ui/Vinyl';
import { useServices } from '@/hooks/useServices';
import type { Song } from '@/types/journal';

const RECORD_SIZE = 44;
const ARTWORK_SIZE = 24;
const LABEL_COLORS = ['#DDA43F', '#7DA0C0', '#B23A20', '#86AD78', '#96627A', '#E3C9A0'];

interface SongRecordProps {
  song: Pick<Song, 'title' | 'artworkUrl'>;
  isSpinning?: boolean;
}

function getLabelColor(title: string): string {
  const codeSum = Array.from(title).reduce((sum, character) => sum + character.codePointAt(0)!, 0);
  return LABEL_COLORS[codeSum % LABEL_COLORS.length]!;
}

/** A record with the song's artwork as its label. Without a catalogue no artwork loads, so no host is contacted. */
export function SongRecord({ song, isSpinning }: SongRecordProps): ReactNode {
  const { musicCatalog } = useServices();
  return (
    <View aria-hidden style={styles.record}>
      <Vinyl size={RECORD_SIZE} labelColor={getLabelColor(song.title)} isSpinning={isSpinning} />
      {musicCatalog && song.artworkUrl ? <Image source={song.artworkUrl} style={styles.artwork} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  record: { alignItems: 'center', justifyContent: 'center' },
  artwork: {
    position: 'absolute',
    width: ARTWORK_SIZE,
    height: ARTWORK_SIZE,
    borderRadius: ARTWORK_SIZE / 2,
  },
});
