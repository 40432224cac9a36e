import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenModal } from '@/components/layout/ScreenModal';
import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { materialColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import type { Photo } from '@/types/journal';
import { getFittedSize } from '@/utils/photoZoom';

import { usePhotoViewerGestures } from './usePhotoViewerGestures';

interface PhotoViewerProps {
  isVisible: boolean;
  photos: Photo[];
  index: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

export function PhotoViewer({ isVisible, ...contentProps }: PhotoViewerProps): ReactNode {
  return (
    <ScreenModal isVisible={isVisible} onClose={contentProps.onClose}>
      <StatusBar style="light" />
      <PhotoViewerContent {...contentProps} />
    </ScreenModal>
  );
}

function PhotoViewerContent({
  photos,
  index,
  onIndexChange,
  onClose,
}: Omit<PhotoViewerProps, 'isVisible'>): ReactNode {
  const { t } = useTranslation('memory');
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const positionLabel = t('photos.position', { position: index + 1, total: photos.length });
  useChangeAnnouncement(positionLabel);
  const viewport = { width, height };
  const viewer = usePhotoViewerGestures({
    viewport,
    photoSize: getFittedSize(photos[index]!, viewport),
    index,
    photoCount: photos.length,
    onIndexChange,
    onClose,
  });

  return (
    <View testID="photo-viewer" onAccessibilityEscape={onClose} style={styles.root}>
      <Animated.View style={[styles.backdrop, viewer.backdropStyle]} />
      <GestureDetector gesture={viewer.gesture}>
        <View collapsable={false} style={styles.root}>
          <Animated.View style={[StyleSheet.absoluteFill, viewer.stripStyle]}>
            {photos.map(
              (photo, photoIndex) =>
                Math.abs(photoIndex - index) <= 1 && (
                  <View
                    key={photo.id}
                    aria-hidden={photoIndex !== index}
                    style={[styles.page, { left: photoIndex * width, width }]}
                  >
                    <Animated.View style={[getFittedSize(photo, viewport), viewer.zoomStyle]}>
                      <MemoryPhoto photo={photo} isFullResolution />
                    </Animated.View>
                  </View>
                ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
        <IconButton
          icon="x"
          label={t('photos.close')}
          variant="plain"
          tone="inverse"
          onPress={onClose}
          style={styles.control}
        />
        <IconButton
          icon={viewer.isZoomed ? 'zoom-out' : 'zoom-in'}
          label={t(viewer.isZoomed ? 'photos.zoomOut' : 'photos.zoomIn')}
          variant="plain"
          tone="inverse"
          onPress={viewer.toggleZoom}
          style={styles.control}
        />
      </View>
      {photos.length > 1 && (
        <View style={[styles.pager, styles.control, { bottom: insets.bottom + spacing.lg }]}>
          <IconButton
            icon="chevron-left"
            label={t('photos.previous')}
            variant="plain"
            tone="inverse"
            isDisabled={index === 0}
            onPress={() => viewer.showPhoto(index - 1)}
          />
          <Text variant="label" tone="inverse" maxFontSizeMultiplier={1.5}>
            {positionLabel}
          </Text>
          <IconButton
            icon="chevron-right"
            label={t('photos.next')}
            variant="plain"
            tone="inverse"
            isDisabled={index === photos.length - 1}
            onPress={() => viewer.showPhoto(index + 1)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: materialColors.viewerBackground },
  page: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  bar: {
    position: 'absolute',
    left: spacing.screen,
    right: spacing.screen,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  pager: { position: 'absolute', alignSelf: 'center', flexDirection: 'row', alignItems: 'center' },
  control: { borderRadius: radii.pill, backgroundColor: materialColors.viewerControl },
});
