import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { MemoryLetter } from '@/components/shared/postcard/MemoryLetter';
import { YearsAgoBadge } from '@/components/shared/YearsAgoBadge';
import { IconLabel } from '@/components/ui/IconLabel';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { MemorySummary } from '@/types/journal';

const PADDING = 14;
/** Below this card height, the texts under a photo take one line each. */
const COMPACT_HEIGHT = 400;
/** The card's padding and the rows under a letter. */
const LETTER_MARGIN_HEIGHT = 96;

interface CardFaceProps {
  memory: MemorySummary;
  /** The card's size divided by the font scale. */
  width: number;
  height: number;
}

export function CardFace({ memory, width, height }: CardFaceProps): ReactNode {
  const { t } = useTranslation('memory');
  const { formatStamp } = useDateFormatter();
  const { title, photos, place, song } = memory;
  const [photo] = photos;
  const excerpt = memory.excerpt.trim().replace(/\s+/g, ' ');
  const isLargeText = useIsLargeText();
  const lineCount = height < COMPACT_HEIGHT && !isLargeText ? 1 : 2;
  const isEvent = memory.kind === 'event';

  return (
    <View style={styles.content}>
      {photo ? (
        <MemoryPhoto photo={photo} style={styles.photo} />
      ) : (
        <MemoryLetter memory={memory} width={width - 2 * PADDING} height={height - LETTER_MARGIN_HEIGHT} />
      )}
      <View style={styles.dateRow}>
        <Text variant="badge" tone="secondary">
          {formatStamp(memory.date)}
        </Text>
        <YearsAgoBadge date={memory.date} />
      </View>
      {photo && title !== '' && (
        <Text variant="heading" numberOfLines={lineCount}>
          {title}
        </Text>
      )}
      {photo && excerpt !== '' && (
        <Text variant="cardNote" numberOfLines={lineCount}>
          {excerpt}
        </Text>
      )}
      {(isEvent || place || (photo && song) || photos.length > 1) && (
        <View style={[styles.labels, isLargeText && styles.wrappedLabels]}>
          {isEvent && <IconLabel icon="globe" label={t('worldEvent')} />}
          {place && <IconLabel icon="map-pin" label={place.name} />}
          {photo && song && <IconLabel icon="music" label={song.title} />}
          {photos.length > 1 && <IconLabel icon="image" label={t('photoCount', { count: photos.length })} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.xs, padding: PADDING, paddingBottom: spacing.card },
  photo: { flex: 1, height: 'auto', borderRadius: 6 },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 10,
    marginBottom: 2,
  },
  labels: { flexDirection: 'row', columnGap: spacing.md, marginTop: 2 },
  wrappedLabels: { flexWrap: 'wrap' },
});
