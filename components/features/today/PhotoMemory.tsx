import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FittedArea, type AreaSize } from '@/components/layout/FittedArea';
import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { MemorySummary, Photo } from '@/types/journal';

const MIN_PRINT_HEIGHT = 200;
const PRINT_BORDER = 10;
/** The height of a print beyond its picture: the borders and the caption. */
const PRINT_MARGIN_HEIGHT = 2 * PRINT_BORDER + 26;
/** A print's aspect ratio differs from its photo's by at most this factor, which crops a third. */
const MAX_CROP_FACTOR = 1.5;

/** Returns the largest print of `photo` that fits `area`. */
function getPrintSize(photo: Photo, area: AreaSize): { width: number; aspectRatio: number } {
  const maxWidth = area.width - 2 * PRINT_BORDER;
  const maxHeight = Math.max(area.height, MIN_PRINT_HEIGHT) - PRINT_MARGIN_HEIGHT;
  const photoRatio = photo.width / photo.height;
  const aspectRatio = Math.min(
    Math.max(maxWidth / maxHeight, photoRatio / MAX_CROP_FACTOR),
    photoRatio * MAX_CROP_FACTOR,
  );
  return { width: Math.min(maxWidth, maxHeight * aspectRatio) + 2 * PRINT_BORDER, aspectRatio };
}

interface PhotoMemoryProps {
  memory: MemorySummary;
  photo: Photo;
  onOpen: () => void;
}

/** `photo` as large as the page allows, on top of the memory's second photo, above its text. */
export function PhotoMemory({ memory, photo, onOpen }: PhotoMemoryProps): ReactNode {
  const { formatStamp } = useDateFormatter();
  const isShortWindow = useIsShortWindow();
  const secondPhoto = memory.photos[1];
  const caption = (
    <>
      <Text variant="badge" tone="onPrint" allowFontScaling={false} numberOfLines={1} style={styles.stamp}>
        {formatStamp(memory.date)}
      </Text>
      {secondPhoto && (
        <Text variant="badge" tone="onPrint" allowFontScaling={false}>{`+${memory.photos.length - 1}`}</Text>
      )}
    </>
  );

  function renderPrints(area: AreaSize): ReactNode {
    const { width, aspectRatio } = getPrintSize(photo, area);
    const frameProps = { aspectRatio, borderWidth: PRINT_BORDER };
    return (
      <View style={{ width }}>
        {secondPhoto && (
          <PhotoFrame {...frameProps} tilt={3} style={StyleSheet.absoluteFill}>
            <MemoryPhoto photo={secondPhoto} />
          </PhotoFrame>
        )}
        <PhotoFrame {...frameProps} tilt={-1.5} caption={caption} hasTape>
          <MemoryPhoto photo={photo} />
        </PhotoFrame>
      </View>
    );
  }

  return (
    <TactilePressable onPress={onOpen} style={styles.content}>
      <FittedArea minHeight={MIN_PRINT_HEIGHT}>{renderPrints}</FittedArea>
      <View style={styles.texts}>
        {memory.title !== '' && (
          <Text variant={isShortWindow ? 'heading' : 'memoryTitle'} tone="inverse" numberOfLines={2}>
            {memory.title}
          </Text>
        )}
        {memory.excerpt !== '' && (
          <Text
            variant={isShortWindow ? 'cardNote' : 'note'}
            tone="inverseSecondary"
            numberOfLines={isShortWindow ? 2 : 3}
          >
            {memory.excerpt}
          </Text>
        )}
      </View>
    </TactilePressable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.screen },
  stamp: { flexShrink: 1 },
  texts: { gap: spacing.xs },
});
