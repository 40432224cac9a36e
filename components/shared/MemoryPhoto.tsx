import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { usePhotoUri } from '@/hooks/usePhotoUri';
import { useTheme } from '@/hooks/useTheme';

interface MemoryPhotoProps {
  photoId: string;
  /** Decodes every pixel, for zooming. */
  isFullResolution?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Fills its parent. Shows a placeholder while the photo's file is missing or unreadable. */
export function MemoryPhoto({ photoId, isFullResolution = false, style }: MemoryPhotoProps): ReactNode {
  const { motion } = useTheme();
  const uri = usePhotoUri(photoId);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View style={[styles.fill, style]}>
      {uri === null || uri === failedUri ? (
        <PhotoPlaceholder />
      ) : (
        <Image
          testID={`photo-${photoId}`}
          source={{ uri }}
          alt=""
          recyclingKey={photoId}
          contentFit="cover"
          allowDownscaling={!isFullResolution}
          // A disk cache would keep a copy of the photo after the memory is erased.
          cachePolicy="memory"
          transition={motion.fadeDurationMs}
          draggable={false}
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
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
});
