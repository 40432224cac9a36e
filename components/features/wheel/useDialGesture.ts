import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { DIAL_SIZE, toDialPoint, type Point } from '@/utils/dial/geometry';
import { getDragDelta, getReleaseVelocity } from '@/utils/dial/motion';

import type { DialMotion } from './useDialMotion';

/** In points. Below a scroll view's threshold, so that the dial wins when large text makes the screen scroll. */
const DRAG_THRESHOLD = 6;
/** A touch that has rested this long releases no fling: the reported velocity can be that of its last movement. */
const REST_DURATION_MS = 200;

/** Drags and flings a dial `size` points wide on the UI thread. `onTap` receives a point in dial units. */
export function useDialGesture(
  motion: DialMotion,
  size: number,
  onTap: (point: Point) => void,
): ComposedGesture {
  const previousPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const lastMoveTime = useSharedValue(0);
  const hasInterruptedRotation = useSharedValue(false);

  return useMemo(() => {
    const { position, stopRotation, releaseRotation } = motion;
    const unitsPerPoint = DIAL_SIZE / size;

    const pan = Gesture.Pan()
      .withTestId('dial-pan')
      .minDistance(DRAG_THRESHOLD)
      .maxPointers(1)
      .onBegin((event) => {
        hasInterruptedRotation.set(stopRotation());
        previousPoint.set(toDialPoint(event, size));
      })
      .onUpdate((event) => {
        const point = toDialPoint(event, size);
        position.set(position.get() + getDragDelta(previousPoint.get(), point));
        previousPoint.set(point);
        // eslint-disable-next-line react-hooks/purity -- gesture callbacks do not run during render
        lastMoveTime.set(Date.now());
      })
      .onFinalize((event, isCompleted) => {
        const velocity = { x: event.velocityX * unitsPerPoint, y: event.velocityY * unitsPerPoint };
        // eslint-disable-next-line react-hooks/purity -- gesture callbacks do not run during render
        const isMoving = Date.now() - lastMoveTime.get() < REST_DURATION_MS;
        releaseRotation(isCompleted && isMoving ? getReleaseVelocity(previousPoint.get(), velocity) : 0);
      });

    const tap = Gesture.Tap()
      .withTestId('dial-tap')
      .onEnd((event, isCompleted) => {
        // A touch that stops a spinning dial opens nothing.
        if (isCompleted && !hasInterruptedRotation.get()) scheduleOnRN(onTap, toDialPoint(event, size));
      });

    return Gesture.Race(pan, tap);
  }, [hasInterruptedRotation, lastMoveTime, motion, onTap, previousPoint, size]);
}
