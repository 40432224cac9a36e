import { useMemo } from 'react';
import {
  Easing,
  ReduceMotion,
  cancelAnimation,
  useSharedValue,
  withSpring,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { getFling, getNearestPosition } from '@/utils/dial/motion';

/** Under Reduce Motion, a turn of more days than this fades in. */
const MAX_UNFADED_DAY_COUNT = 3;

export interface DialMotion {
  /** The fractional day index under the pointer. */
  position: SharedValue<number>;
  scaleOpacity: SharedValue<number>;
  /** Turns the shorter way round to `dayIndex`. */
  turnToDay: (dayIndex: number) => void;
  /** Selects `dayIndex` without passing the days between. */
  jumpToDay: (dayIndex: number) => void;
  /** Worklet. Stops the dial, and returns whether it was still changing days. */
  stopRotation: () => boolean;
  /** Worklet. Lets the dial coast from `velocity`, in days per second, and come to rest on a day. */
  releaseRotation: (velocity: number) => void;
}

/** Owns the dial's position and every animation of it. */
export function useDialMotion(initialDayIndex: number): DialMotion {
  const isMotionReduced = useIsMotionReduced();
  const position = useSharedValue(initialDayIndex);
  const targetPosition = useSharedValue(initialDayIndex);
  const scaleOpacity = useSharedValue(1);

  return useMemo(() => {
    function springToPosition(target: number): void {
      'worklet';
      targetPosition.set(target);
      position.set(withSpring(target, motion.dialSpring));
    }

    function jumpToDay(dayIndex: number): void {
      const target = getNearestPosition(position.get(), dayIndex);
      targetPosition.set(target);
      position.set(target);
    }

    function turnToDay(dayIndex: number): void {
      const startPosition = position.get();
      const target = getNearestPosition(startPosition, dayIndex);
      if (!isMotionReduced) return springToPosition(target);
      jumpToDay(dayIndex);
      if (Math.abs(target - startPosition) > MAX_UNFADED_DAY_COUNT) {
        scaleOpacity.set(0);
        scaleOpacity.set(
          withTiming(1, { duration: motion.fadeDurationMs, reduceMotion: ReduceMotion.Never }),
        );
      }
    }

    function stopRotation(): boolean {
      'worklet';
      cancelAnimation(position);
      return Math.round(position.get()) !== targetPosition.get();
    }

    function releaseRotation(velocity: number): void {
      'worklet';
      const fling = isMotionReduced ? null : getFling(position.get(), velocity);
      if (!fling) return springToPosition(Math.round(position.get()));
      targetPosition.set(fling.targetPosition);
      position.set(
        withTiming(fling.targetPosition, { duration: fling.durationMs, easing: Easing.out(Easing.cubic) }),
      );
    }

    return { position, scaleOpacity, turnToDay, jumpToDay, stopRotation, releaseRotation };
  }, [isMotionReduced, position, scaleOpacity, targetPosition]);
}
