import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { spacing } from '@/constants/theme';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import type { MemorySummary, Song } from '@/types/journal';

import { CategoryLabel } from './CategoryLabel';
import { PhotoStack } from './PhotoStack';

interface MemoryCardProps {
  memory: MemorySummary;
  onPress: () => void;
}

export function MemoryCard({ memory, onPress }: MemoryCardProps): ReactNode {
  const { t } = useTranslation('memory');
  const getMemoryTitle = useMemoryTitle();
  const { photos, song, category, place } = memory;
  const isEvent = memory.kind === 'event';
  const excerpt = memory.excerpt.trim().replace(/\n\s*\n/g, '\n');
  const hasExcerpt = excerpt !== '';
  const hasTitle = memory.title !== '' || (!hasExcerpt && photos.length === 0);
  const headerSong = photos.length === 0 && hasTitle ? song : null;
  const footerSong = headerSong ? null : song;

  return (
    <Card testID={`memory-card-${memory.id}`} onPress={onPress} style={styles.card}>
      <PhotoStack photos={photos} />
      {headerSong && <SongHeader title={getMemoryTitle(memory)} song={headerSong} />}
      {!headerSong && hasTitle && (
        <Text variant={isEvent ? 'note' : 'cardTitle'}>{getMemoryTitle(memory)}</Text>
      )}
      {hasExcerpt && (
        <Text variant="cardNote" numberOfLines={hasTitle ? 3 : 5} style={headerSong && styles.spaced}>
          {excerpt}
        </Text>
      )}
      {(isEvent || category || place || footerSong) && (
        <View style={[styles.labels, styles.spaced]}>
          {isEvent && <IconLabel icon="globe" label={t('worldEvent')} />}
          {category && <CategoryLabel category={category} />}
          {place && <IconLabel icon="map-pin" label={place.name} />}
          {footerSong && <IconLabel icon="music" label={footerSong.title} />}
        </View>
      )}
      {!hasTitle && !hasExcerpt && (
        <IconLabel icon="image" label={t('photoCount', { count: photos.length })} />
      )}
    </Card>
  );
}

function SongHeader({ title, song }: { title: string; song: Song }): ReactNode {
  return (
    <View style={styles.songHeader}>
      <Vinyl size={48} />
      <View style={styles.songTexts}>
        <Text variant="cardTitle">{title}</Text>
        <IconLabel icon="music" label={[song.title, song.artist].filter(Boolean).join(' · ')} />
      </View>
      {song.favourite && <Icon name="heart-filled" size={18} tone="accent" />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 3 },
  spaced: { marginTop: 5 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  songHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    marginVertical: -spacing.xs,
  },
  songTexts: { flex: 1 },
});
