import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLayoutSize } from '@/hooks/useLayoutSize';
import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useTheme } from '@/hooks/useTheme';
import type { Photo } from '@/types/journal';
import { getCoveringRectangle } from '@/utils/photos';

interface MemoryPhotoProps {
  photo: Photo;
  /** Decodes every pixel, for zooming. */
  isFullResolution?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. Shows a placeholder while the photo's file is missing or unreadable. */
export function MemoryPhoto({ photo, isFullResolution = false, style }: MemoryPhotoProps): ReactNode {
  const { motion } = useTheme();
  const uri = usePhotoUri(photo.id);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const [frameSize, measureLayout] = useLayoutSize();
  return (
    <View onLayout={measureLayout} style={[styles.fill, style]}>
      {uri === null || uri === failedUri ? (
        <PhotoPlaceholder />
      ) : (
        <Image
          testID={`photo-${photo.id}`}
          source={{ uri }}
          alt=""
          recyclingKey={photo.id}
          contentFit="cover"
          allowDownscaling={!isFullResolution}
          // Otherwise iOS decodes and caches every pixel before it downscales. With this it fits the whole photo inside
          // the view, so a view with the frame's shape instead of the photo's would be blurred.
          enforceEarlyResizing={!isFullResolution}
          // A disk cache would keep a copy of the photo after the memory is erased.
          cachePolicy="memory"
          transition={motion.fadeDurationMs}
          draggable={false}
          onError={() => setFailedUri(uri)}
          style={
            frameSize && !isFullResolution
              ? [styles.image, getCoveringRectangle(photo, frameSize)]
              : StyleSheet.absoluteFill
          }
        />
      )}
    </View>
  );
}

/** An undeveloped print. */
function PhotoPlaceholder(): ReactNode {
  const { t } = useTranslation('memory');
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('photoUnavailable')}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceInset }]}
    >
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
        <Circle cx={68} cy={36} r={9} fill={colors.borderStrong} fillOpacity={0.5} />
        <Path d="M0 68 28 44l24 22 18-12 30 20v26H0z" fill={colors.borderStrong} fillOpacity={0.35} />
        <Path d="M0 80q26-16 52-2t48-2v24H0z" fill={colors.borderStrong} fillOpacity={0.5} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%', overflow: 'hidden' },
  image: { position: 'absolute' },
});
