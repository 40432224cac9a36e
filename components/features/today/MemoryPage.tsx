import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedArea, type AreaSize } from '@/components/layout/FittedArea';
import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { YearsAgoBadge } from '@/components/shared/YearsAgoBadge';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Separator } from '@/components/ui/Separator';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { useToday } from '@/hooks/useToday';
import type { MemorySummary, Photo } from '@/types/journal';
import { getYearsAgo, isMilestone } from '@/utils/anniversaries';
import { getYear } from '@/utils/dates';

import { MilestoneSeal } from './MilestoneSeal';

const MIN_PRINT_HEIGHT = 180;
const PRINT_BORDER = 10;
/** The height of a print beyond its picture: the borders and the caption. */
const PRINT_MARGIN_HEIGHT = 2 * PRINT_BORDER + 26;
/** A print crops its photo to at most this ratio of width to height, so that a panorama is large too. */
const MAX_ASPECT_RATIO = 1.35;

interface MemoryPageProps {
  memory: MemorySummary;
  onOpen: () => void;
}

/** One memory of the sequence under its year: a large print, or a letter when it has no photo. */
export function MemoryPage({ memory, onOpen }: MemoryPageProps): ReactNode {
  const yearsAgo = getYearsAgo(memory.date, useToday());
  const [photo] = memory.photos;
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.headingTexts}>
          <Text role="heading" variant="title" tone="inverse" maxFontSizeMultiplier={1.2} style={styles.year}>
            {getYear(memory.date)}
          </Text>
          <YearsAgoBadge date={memory.date} tone="highlight" />
        </View>
        {isMilestone(yearsAgo) && <MilestoneSeal yearsAgo={yearsAgo} />}
      </View>
      {photo ? (
        <PhotoMemory memory={memory} photo={photo} onOpen={onOpen} />
      ) : (
        <TextMemory memory={memory} onOpen={onOpen} />
      )}
    </>
  );
}

function getPrintSize(photo: Photo, area: AreaSize): { width: number; aspectRatio: number } {
  const maxPictureWidth = area.width - 2 * PRINT_BORDER;
  const maxPictureHeight = area.height - PRINT_MARGIN_HEIGHT;
  const photoRatio = photo.width / photo.height;
  // The ratio of the free area, as far as it crops no more than a third of the photo.
  const fittedRatio = Math.min(
    Math.max(maxPictureWidth / maxPictureHeight, photoRatio / 1.5),
    photoRatio * 1.5,
  );
  const aspectRatio = Math.min(fittedRatio, MAX_ASPECT_RATIO);
  return { width: Math.min(maxPictureWidth, maxPictureHeight * aspectRatio) + 2 * PRINT_BORDER, aspectRatio };
}

function PhotoMemory({ memory, photo, onOpen }: MemoryPageProps & { photo: Photo }): ReactNode {
  const { t } = useTranslation('memory');
  const { formatStamp } = useDateFormatter();
  const getMemoryTitle = useMemoryTitle();
  const nextPhoto = memory.photos[1];
  const caption = (
    <>
      <Text variant="badge" tone="onPrint" allowFontScaling={false}>
        {formatStamp(memory.date)}
      </Text>
      {nextPhoto && (
        <Text
          variant="badge"
          tone="onPrint"
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.shrinking}
        >
          {t('photoCount', { count: memory.photos.length })}
        </Text>
      )}
    </>
  );
  return (
    <>
      <FittedArea minHeight={MIN_PRINT_HEIGHT}>
        {(area) => {
          const { width, aspectRatio } = getPrintSize(photo, area);
          const frameProps = { aspectRatio, caption, borderWidth: PRINT_BORDER };
          return (
            <TactilePressable aria-label={getMemoryTitle(memory)} onPress={onOpen} style={{ width }}>
              {nextPhoto && (
                <PhotoFrame {...frameProps} tilt={3} style={styles.backPrint}>
                  <MemoryPhoto photoId={nextPhoto.id} />
                </PhotoFrame>
              )}
              <PhotoFrame {...frameProps} tilt={-1.5} hasTape>
                <MemoryPhoto photoId={photo.id} />
              </PhotoFrame>
            </TactilePressable>
          );
        }}
      </FittedArea>
      <View style={styles.texts}>
        {memory.title !== '' && (
          <Text variant="memoryTitle" tone="inverse" numberOfLines={2}>
            {memory.title}
          </Text>
        )}
        {memory.excerpt !== '' && (
          <Text variant="note" tone="inverseSecondary" numberOfLines={3}>
            {memory.excerpt}
          </Text>
        )}
      </View>
    </>
  );
}

function TextMemory({ memory, onOpen }: MemoryPageProps): ReactNode {
  const { formatStamp } = useDateFormatter();
  const { title, excerpt, song, place } = memory;
  return (
    <View style={styles.letterArea}>
      <Card onPress={onOpen} borderRadius={6} style={styles.letter}>
        <Text variant="badge" tone="secondary">
          {formatStamp(memory.date)}
        </Text>
        <Separator />
        <View style={styles.letterBody}>
          {title !== '' && <Text variant="memoryTitle">{title}</Text>}
          {excerpt !== '' && (
            <Text variant="note" numberOfLines={8} style={styles.letterNote}>
              {excerpt}
            </Text>
          )}
        </View>
        {song && (
          <View style={styles.song}>
            <Vinyl size={44} />
            <View style={styles.shrinking}>
              <Text variant="rowTitle">{song.title}</Text>
              <Text variant="caption" tone="secondary">
                {song.artist}
              </Text>
            </View>
          </View>
        )}
        {place && <IconLabel icon="map-pin" label={place.name} />}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingTexts: { flex: 1 },
  year: { fontSize: 54, lineHeight: 62, letterSpacing: -1 },
  backPrint: { position: 'absolute', left: 0, right: 0, top: 0 },
  shrinking: { flexShrink: 1 },
  texts: { gap: spacing.xs },
  letterArea: { flexGrow: 1, justifyContent: 'center' },
  letter: { flexGrow: 0.55, gap: spacing.md, padding: spacing.xl, transform: [{ rotate: '-1deg' }] },
  letterBody: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  letterNote: { fontSize: 19, lineHeight: 29 },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
});
