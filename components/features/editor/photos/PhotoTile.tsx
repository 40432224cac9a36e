import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { motion } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import type { Photo } from '@/types/journal';
import { findNearestTileIndex, getTileOrigin, moveItem } from '@/utils/photoGrid';

import { listPhotoActions, type PhotoAction } from './photoActions';

const DRAG_ACTIVATION_MS = 250;
const DRAG_SCALE = 1.08;
const TILT_DEGREES = [-2, 1.5, -1, 2];

interface PhotoTileProps {
  photo: Photo;
  index: number;
  photoCount: number;
  size: number;
  /** The photo ids in display order. A drag changes it on the UI thread, before `onMove` commits the result. */
  displayOrder: SharedValue<string[]>;
  onMove: (toIndex: number) => void;
  onPress: () => void;
  onAction: (action: PhotoAction) => void;
}

/** A print that a long press lifts and drags. Screen readers get the same moves as actions. */
export function PhotoTile(props: PhotoTileProps): ReactNode {
  const { photo, index, photoCount, size, displayOrder, onMove } = props;
  const photoId = photo.id;
  const { t } = useTranslation('editor');
  const haptics = useHaptics();
  const dragOrigin = useSharedValue<{ x: number; y: number } | null>(null);
  const playSelectionHaptic = (): void => haptics.play('selection');

  const dragGesture = Gesture.Pan()
    .withTestId(`photo-drag-${index}`)
    .enabled(photoCount > 1)
    .activateAfterLongPress(DRAG_ACTIVATION_MS)
    .onStart(() => {
      dragOrigin.set(getTileOrigin(index, size));
      scheduleOnRN(playSelectionHaptic);
    })
    .onUpdate(({ translationX, translationY }) => {
      const start = getTileOrigin(index, size);
      const origin = { x: start.x + translationX, y: start.y + translationY };
      dragOrigin.set(origin);
      const fromIndex = displayOrder.get().indexOf(photoId);
      const toIndex = findNearestTileIndex(origin, size, photoCount);
      if (toIndex === fromIndex) return;
      displayOrder.set(moveItem(displayOrder.get(), fromIndex, toIndex));
      scheduleOnRN(playSelectionHaptic);
    })
    .onEnd(() => {
      dragOrigin.set(null);
      scheduleOnRN(onMove, displayOrder.get().indexOf(photoId));
    });

  const positionStyle = useAnimatedStyle(() => {
    const dragged = dragOrigin.get();
    const displayIndex = displayOrder.get().indexOf(photoId);
    // A new photo renders before `displayOrder` includes it.
    const resting = getTileOrigin(displayIndex === -1 ? index : displayIndex, size);
    return {
      zIndex: dragged ? 1 : 0,
      transform: [
        { translateX: dragged ? dragged.x : withSpring(resting.x, motion.sheetSpring) },
        { translateY: dragged ? dragged.y : withSpring(resting.y, motion.sheetSpring) },
        { scale: withSpring(dragged ? DRAG_SCALE : 1, motion.sheetSpring) },
      ],
    };
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <Animated.View style={[styles.tile, { width: size }, positionStyle]}>
        <TactilePressable
          aria-label={t('photos.position', { position: index + 1, total: photoCount })}
          accessibilityActions={listPhotoActions(index, photoCount).map((name) => ({
            name,
            label: t(`photos.actions.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => props.onAction(nativeEvent.actionName as PhotoAction)}
          onPress={props.onPress}
          // Keeps the release of a drag from counting as a press.
          onLongPress={photoCount > 1 ? () => undefined : undefined}
          delayLongPress={DRAG_ACTIVATION_MS}
        >
          <PhotoFrame tilt={TILT_DEGREES[index % TILT_DEGREES.length]}>
            <MemoryPhoto photo={photo} />
          </PhotoFrame>
        </TactilePressable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute' } });
