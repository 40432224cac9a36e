import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';
import type { MapViewProps } from '@/services/maps/types';
import type { Camera } from '@/types/places';
import {
  getTileLevel,
  getWorldSize,
  getWrappedOffset,
  panCamera,
  toCamera,
  toWorldCamera,
  type WorldCamera,
  zoomCamera,
} from '@/utils/mapGeometry';

/** React hears of a movement once per this many points, and renders that much beyond each edge of the view. */
export const RENDER_STEP_POINTS = 96;
const RENDER_STEPS_PER_ZOOM = 4;
const FLING_DURATION_MS = 600;
/** The ease-out curve starts at three times its mean speed, so this continues the finger's velocity. */
const FLING_SECONDS = FLING_DURATION_MS / 1000 / 3;
const TAP_MAX_DISTANCE = 16;

interface TileMapCamera {
  /** Changes on the UI thread in every frame of a movement. */
  camera: SharedValue<WorldCamera>;
  /** Follows `camera` in steps, and decides which tiles are mounted. */
  renderedCamera: WorldCamera;
  gesture: ComposedGesture;
  moveCamera: (target: Camera) => void;
}

export function useTileMapCamera({ initialCamera, size, onCameraChange }: MapViewProps): TileMapCamera {
  const [renderedCamera, setRenderedCamera] = useState(() => toWorldCamera(initialCamera));
  const camera = useSharedValue(renderedCamera);
  const { width, height } = size;

  function reportCamera(current: WorldCamera): void {
    setRenderedCamera(current);
    onCameraChange?.(toCamera(current));
  }

  useAnimatedReaction(
    () => {
      const { x, y, zoom } = camera.get();
      const stepCount = getWorldSize(Math.ceil(zoom)) / RENDER_STEP_POINTS;
      const steps = [x * stepCount, y * stepCount, zoom * RENDER_STEPS_PER_ZOOM];
      return `${steps.map((step) => Math.floor(step)).join()},${getTileLevel(zoom)}`;
    },
    (step, previousStep) => {
      if (previousStep !== null && step !== previousStep) scheduleOnRN(reportCamera, camera.get());
    },
  );

  function animateCamera(target: WorldCamera, duration: number): void {
    'worklet';
    camera.set(
      withTiming({ ...target }, { duration, easing: Easing.out(Easing.cubic) }, (isFinished) => {
        if (isFinished) scheduleOnRN(reportCamera, target);
      }),
    );
  }

  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .averageTouches(true)
    .onStart(() => cancelAnimation(camera))
    .onChange((event) => camera.set(panCamera(camera.get(), event.changeX, event.changeY)))
    .onEnd((event) => {
      const target = panCamera(
        camera.get(),
        event.velocityX * FLING_SECONDS,
        event.velocityY * FLING_SECONDS,
      );
      scheduleOnRN(reportCamera, camera.get());
      animateCamera(target, FLING_DURATION_MS);
    });

  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .onChange(({ scaleChange, focalX, focalY }) =>
      camera.set(zoomCamera(camera.get(), Math.log2(scaleChange), focalX - width / 2, focalY - height / 2)),
    )
    .onEnd(() => scheduleOnRN(reportCamera, camera.get()));

  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .numberOfTaps(2)
    .maxDistance(TAP_MAX_DISTANCE)
    .onStart(({ x, y }) =>
      animateCamera(zoomCamera(camera.get(), 1, x - width / 2, y - height / 2), motion.pageDurationMs),
    );

  function moveCamera(target: Camera): void {
    const { x, y, zoom } = toWorldCamera(target);
    const currentX = camera.get().x;
    animateCamera({ x: currentX + getWrappedOffset(currentX, x), y, zoom }, motion.pageDurationMs);
  }

  return { camera, renderedCamera, gesture: Gesture.Simultaneous(drag, pinch, doubleTap), moveCamera };
}
