import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';
import type { ImageSize } from '@/utils/photos';
import { constrainZoom, NO_ZOOM, type Zoom, zoomAroundPoint } from '@/utils/photoZoom';
import { getSwipeStep } from '@/utils/swipe';

const DOUBLE_TAP_SCALE = 2.5;
const AXIS_LOCK_DISTANCE = 6;
const TAP_MAX_DISTANCE = 16;

type DragMode = 'undecided' | 'pan' | 'page' | 'dismiss';

interface PhotoViewerOptions {
  viewport: ImageSize;
  /** The current photo's size on screen at scale 1. */
  photoSize: ImageSize;
  index: number;
  photoCount: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

interface PhotoViewerGestures {
  gesture: ComposedGesture;
  backdropStyle: AnimatedStyle<ViewStyle>;
  stripStyle: AnimatedStyle<ViewStyle>;
  zoomStyle: AnimatedStyle<ViewStyle>;
  isZoomed: boolean;
  toggleZoom: () => void;
  showPhoto: (index: number) => void;
}

/** Pinch or double-tap zooms. A drag pans a zoomed photo; otherwise it pages sideways or dismisses vertically. */
export function usePhotoViewerGestures({
  viewport,
  photoSize,
  index,
  photoCount,
  onIndexChange,
  onClose,
}: PhotoViewerOptions): PhotoViewerGestures {
  const [isZoomed, setIsZoomed] = useState(false);
  const zoom = useSharedValue<Zoom>(NO_ZOOM);
  const pagePosition = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue<DragMode>('undecided');

  function toggleZoomAt(focalX: number, focalY: number): void {
    const zoomedIn = constrainZoom(
      zoomAroundPoint(NO_ZOOM, DOUBLE_TAP_SCALE, focalX, focalY),
      photoSize,
      viewport,
    );
    zoom.set(withTiming({ ...(isZoomed ? NO_ZOOM : zoomedIn) }, { duration: motion.fadeDurationMs }));
    setIsZoomed(!isZoomed);
  }

  function showPhoto(requestedIndex: number): void {
    const nextIndex = Math.min(Math.max(requestedIndex, 0), photoCount - 1);
    zoom.set(NO_ZOOM);
    setIsZoomed(false);
    pagePosition.set(withSpring(nextIndex, motion.sheetSpring));
    onIndexChange(nextIndex);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange((event) => {
      const focalX = event.focalX - viewport.width / 2;
      const focalY = event.focalY - viewport.height / 2;
      zoom.set(
        constrainZoom(zoomAroundPoint(zoom.get(), event.scaleChange, focalX, focalY), photoSize, viewport),
      );
    })
    .onEnd(() => scheduleOnRN(setIsZoomed, zoom.get().scale > 1));

  const drag = Gesture.Pan()
    .withTestId('photo-drag')
    .averageTouches(true)
    .onStart((event) => {
      dragMode.set(zoom.get().scale > 1 || event.numberOfPointers > 1 ? 'pan' : 'undecided');
    })
    .onChange((event) => {
      const distance = Math.hypot(event.translationX, event.translationY);
      if (dragMode.get() === 'undecided' && distance > AXIS_LOCK_DISTANCE) {
        dragMode.set(Math.abs(event.translationX) > Math.abs(event.translationY) ? 'page' : 'dismiss');
      }
      if (dragMode.get() === 'page') {
        pagePosition.set(index - event.translationX / viewport.width);
      } else if (dragMode.get() === 'dismiss') {
        dismissOffset.set(event.translationY);
      } else if (dragMode.get() === 'pan') {
        const { scale, x, y } = zoom.get();
        zoom.set(constrainZoom({ scale, x: x + event.changeX, y: y + event.changeY }, photoSize, viewport));
      }
    })
    .onEnd((event) => {
      if (dragMode.get() === 'page') {
        scheduleOnRN(showPhoto, index + getSwipeStep(event.translationX, event.velocityX));
      } else if (dragMode.get() === 'dismiss' && getSwipeStep(event.translationY, event.velocityY) !== 0) {
        scheduleOnRN(onClose);
      } else {
        dismissOffset.set(withSpring(0, motion.sheetSpring));
      }
    });

  const doubleTap = Gesture.Tap()
    .withTestId('photo-double-tap')
    .numberOfTaps(2)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart((event) =>
      scheduleOnRN(toggleZoomAt, event.x - viewport.width / 2, event.y - viewport.height / 2),
    );

  const backdropStyle = useAnimatedStyle(() => ({
    opacity: 1 - Math.abs(dismissOffset.get()) / viewport.height,
  }));
  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * viewport.width }, { translateY: dismissOffset.get() }],
  }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    backdropStyle,
    stripStyle,
    zoomStyle,
    isZoomed,
    toggleZoom: () => toggleZoomAt(0, 0),
    showPhoto,
  };
}
