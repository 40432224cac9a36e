import type { ViewStyle } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { getSwipeStep } from '@/utils/swipe';

const ACTIVATION_DISTANCE = 20;
/** The strip at the left edge that belongs to the system's back gesture. */
const BACK_GESTURE_WIDTH = 24;
const DRAG_RESISTANCE = 0.5;
const ENTRY_OFFSET = 56;

interface DaySwipe {
  gesture: PanGesture;
  pageStyle: AnimatedStyle<ViewStyle>;
  /** Moves by `dayCount` days with the same transition as a swipe. */
  step: (dayCount: number) => void;
}

export function useDaySwipe(onStep: (dayCount: number) => void): DaySwipe {
  const haptics = useHaptics();
  const isMotionReduced = useIsMotionReduced();
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  const pageStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: offset.get() }],
  }));

  function step(dayCount: number): void {
    onStep(dayCount);
    opacity.set(
      withSequence(withTiming(0, { duration: 0 }), withTiming(1, { duration: motion.pageDurationMs })),
    );
    offset.set(
      withSequence(withTiming(dayCount * ENTRY_OFFSET, { duration: 0 }), withSpring(0, motion.sheetSpring)),
    );
  }

  function completeSwipe(dayCount: number): void {
    haptics.play('selection');
    step(dayCount);
  }

  const gesture = Gesture.Pan()
    .withTestId('day-swipe')
    .hitSlop({ left: -BACK_GESTURE_WIDTH })
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate((event) => {
      if (!isMotionReduced) offset.set(event.translationX * DRAG_RESISTANCE);
    })
    .onEnd((event, isCompleted) => {
      const dayCount = isCompleted ? getSwipeStep(event.translationX, event.velocityX) : 0;
      if (dayCount === 0) offset.set(withSpring(0, motion.sheetSpring));
      else scheduleOnRN(completeSwipe, dayCount);
    });

  return { gesture, pageStyle, step };
}
