import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { LocalDate } from '@/types/dates';
import type { Photo } from '@/types/journal';

import { PhotoViewer } from './PhotoViewer';

const MAX_CAPTION_FONT_SCALE = 1.3;
const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 1.5;

interface PhotoCarouselProps {
  /** At least one photo. */
  photos: Photo[];
  date: LocalDate;
}

/** Prints that page sideways. They share the first photo's shape, so the text below stays still. */
export function PhotoCarousel({ photos, date }: PhotoCarouselProps): ReactNode {
  const { t } = useTranslation('memory');
  const { formatStamp } = useDateFormatter();
  const { width: pageWidth } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const { width, height } = photos[0]!;
  const aspectRatio = Math.min(Math.max(width / height, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pageWidth);
    // An overscroll reports an offset outside the pages.
    if (!isViewerVisible && photos[index]) setPageIndex(index);
  }

  function showPage(index: number): void {
    setPageIndex(index);
    scrollRef.current?.scrollTo({ x: index * pageWidth, animated: false });
  }

  return (
    <View style={styles.carousel}>
      <ScrollView
        ref={scrollRef}
        horizontal
        pagingEnabled
        scrollEnabled={photos.length > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
      >
        {photos.map((photo, index) => (
          <View key={photo.id} style={[styles.page, { width: pageWidth }]}>
            <TactilePressable
              aria-label={`${t('photos.position', { position: index + 1, total: photos.length })}, ${formatStamp(date)}`}
              accessibilityHint={t('photos.openHint')}
              onPress={() => {
                showPage(index);
                setIsViewerVisible(true);
              }}
            >
              <PhotoFrame
                aspectRatio={aspectRatio}
                tilt={index % 2 === 0 ? -1.2 : 1}
                borderWidth={10}
                hasTape
                caption={
                  <>
                    <Text
                      variant="badge"
                      tone="onPrint"
                      maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
                      style={styles.date}
                    >
                      {formatStamp(date)}
                    </Text>
                    {photos.length > 1 && (
                      <Text
                        variant="badge"
                        tone="onPrint"
                        maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
                      >{`${index + 1} / ${photos.length}`}</Text>
                    )}
                  </>
                }
              >
                {Math.abs(index - pageIndex) <= 1 && <MemoryPhoto photo={photo} />}
              </PhotoFrame>
            </TactilePressable>
          </View>
        ))}
      </ScrollView>
      <PhotoViewer
        isVisible={isViewerVisible}
        photos={photos}
        index={pageIndex}
        onIndexChange={showPage}
        onClose={() => setIsViewerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The pages' padding makes room for the tape and the shadow, which the scroll view would clip.
  carousel: { marginHorizontal: -spacing.screen, marginTop: -spacing.sm, marginBottom: -spacing.sm },
  page: { paddingHorizontal: spacing.xl, paddingVertical: spacing.lg },
  date: { flexShrink: 1 },
});
