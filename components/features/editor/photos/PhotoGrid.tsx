import { memo, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { MAX_PHOTO_COUNT } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';
import type { DraftPhoto } from '@/types/drafts';
import { getGridHeight, getTileOrigin, getTileSize, moveItem } from '@/utils/photoGrid';

import { applyPhotoAction } from './photoActions';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: DraftPhoto[];
  pendingCount: number;
  onChange: (changes: { photos: DraftPhoto[] }) => void;
  onPhotoPress: (index: number) => void;
  onAddPress: () => void;
}

/** The photos, then either the placeholders of those being imported or the add button. Memoized for typing. */
export const PhotoGrid = memo(function PhotoGrid(props: PhotoGridProps): ReactNode {
  const { photos, pendingCount, onChange } = props;
  const { t } = useTranslation('editor');
  const styles = useStyles();
  const { colors } = useTheme();
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * spacing.screen);
  const displayOrder = useSharedValue(photos.map((photo) => photo.id));
  useEffect(() => displayOrder.set(photos.map((photo) => photo.id)), [displayOrder, photos]);

  const tileSize = getTileSize(width);
  const canAdd = pendingCount === 0 && photos.length < MAX_PHOTO_COUNT;
  const isEmpty = photos.length + pendingCount === 0;
  const tileCount = photos.length + pendingCount + Number(canAdd);

  function getTileStyle(index: number): ViewStyle {
    const { x, y } = getTileOrigin(index, tileSize);
    return { position: 'absolute', left: x, top: y, width: tileSize, height: tileSize };
  }

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={!isEmpty && { height: getGridHeight(tileCount, tileSize) }}
    >
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          photo={photo}
          index={index}
          photoCount={photos.length}
          size={tileSize}
          displayOrder={displayOrder}
          onMove={(toIndex) => onChange({ photos: moveItem(photos, index, toIndex) })}
          onPress={() => props.onPhotoPress(index)}
          onAction={(action) => onChange({ photos: applyPhotoAction(photos, index, action) })}
        />
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <PhotoFrame key={index} style={getTileStyle(photos.length + index)}>
          <ActivityIndicator
            aria-label={t('photos.importing')}
            color={colors.brassDark}
            style={styles.fill}
          />
        </PhotoFrame>
      ))}
      {canAdd && (
        <TactilePressable
          aria-label={t('photos.add')}
          onPress={props.onAddPress}
          style={[styles.addTile, isEmpty ? styles.addRow : getTileStyle(photos.length)]}
        >
          <Icon name="image-plus" size={26} tone="secondary" />
          {isEmpty && (
            <Text variant="label" tone="secondary">
              {t('photos.add')}
            </Text>
          )}
        </TactilePressable>
      )}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, radii }) => ({
  fill: { flex: 1 },
  addRow: { minHeight: 72, flexDirection: 'row', gap: spacing.iconGap, borderRadius: radii.card },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.stamp,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
}));
