import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Card } from '@/components/ui/Card';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { motion } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { getSwipeStep } from '@/utils/swipe';

import { CardBack } from './CardBack';

const ACTIVATION_DISTANCE = 10;
const SCROLL_DISTANCE = 24;
const DEGREES_PER_POINT = 0.05;
/** In window widths: far enough for the rotated corners to leave the screen. */
const EXIT_DISTANCE = 1.3;
const EXIT_TIMING = { duration: motion.pageDurationMs, easing: Easing.out(Easing.quad) };
const FLIP_DELAY_MS = 90;
const FLIP_TIMING = { duration: 420, easing: Easing.inOut(Easing.cubic) };
const FADE_TIMING = { duration: motion.fadeDurationMs, reduceMotion: ReduceMotion.Never };

interface DealtCardProps {
  /** Moves the card off the screen, then calls `onExited`. */
  isDiscarded: boolean;
  onPress: () => void;
  onSwipe: () => void;
  onExited: () => void;
  children: ReactNode;
}

/** Flips face up when it mounts and follows a horizontal drag. With Reduce Motion it only fades. */
export function DealtCard({ isDiscarded, onPress, onSwipe, onExited, children }: DealtCardProps): ReactNode {
  const { t } = useTranslation('shuffle');
  // True until the card is at rest again, so that releasing a drag is not also a press.
  const [isDragged, setIsDragged] = useState(false);
  const haptics = useHaptics();
  const isMotionReduced = useIsMotionReduced();
  const exitOffset = useWindowDimensions().width * EXIT_DISTANCE;
  const offset = useSharedValue(0);
  const opacity = useSharedValue(1);
  /** 0 is face down and 1 is face up. */
  const flipProgress = useSharedValue(isMotionReduced ? 1 : 0);

  useEffect(() => {
    flipProgress.set(withDelay(FLIP_DELAY_MS, withTiming(1, FLIP_TIMING)));
  }, [flipProgress]);

  const startExit = useEffectEvent(() => {
    const handleExitEnd = (): void => {
      'worklet';
      scheduleOnRN(onExited);
    };
    if (isMotionReduced) opacity.set(withTiming(0, FADE_TIMING, handleExitEnd));
    else offset.set(withTiming(offset.get() > 0 ? exitOffset : -exitOffset, EXIT_TIMING, handleExitEnd));
  });
  useEffect(() => {
    if (isDiscarded) startExit();
  }, [isDiscarded]);

  function completeSwipe(): void {
    haptics.play('boundary');
    onSwipe();
  }

  const gesture = Gesture.Pan()
    .withTestId(isDiscarded ? 'shuffle-swipe-discarded' : 'shuffle-swipe')
    .enabled(!isDiscarded)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onStart(() => scheduleOnRN(setIsDragged, true))
    .onUpdate((event) => offset.set(event.translationX))
    .onEnd((event, isCompleted) => {
      const step = isCompleted ? getSwipeStep(event.translationX, event.velocityX) : 0;
      if (step === 0) {
        offset.set(
          withSpring(0, motion.sheetSpring, (isFinished) => {
            if (isFinished) scheduleOnRN(setIsDragged, false);
          }),
        );
        return;
      }
      if (!isMotionReduced) offset.set(withTiming(-step * exitOffset, EXIT_TIMING));
      scheduleOnRN(completeSwipe);
    });

  const cardStyle = useAnimatedStyle(() => {
    const progress = flipProgress.get();
    return {
      opacity: opacity.get(),
      transform: [
        { translateX: offset.get() },
        { rotate: `${isMotionReduced ? 0 : offset.get() * DEGREES_PER_POINT}deg` },
        // A two-dimensional flip: on iOS, a layer rotated in depth is clipped by the layers under it.
        { scaleX: Math.max(Math.abs(Math.cos(progress * Math.PI)), 0.01) },
        { scaleY: interpolate(progress, [0, 0.5, 1], [1, 1.07, 1]) },
      ],
    };
  });
  const backStyle = useAnimatedStyle(() => ({ opacity: flipProgress.get() < 0.5 ? 1 : 0 }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        aria-hidden={isDiscarded}
        style={[StyleSheet.absoluteFill, isDiscarded && styles.untouchable, cardStyle]}
      >
        {/* Only the content shows a press: a translucent card would reveal the deck under it. */}
        <Card style={styles.card}>
          <TactilePressable
            testID="shuffle-card"
            accessibilityHint={t('openHint')}
            disabled={isDragged || isDiscarded}
            onPress={onPress}
            style={styles.content}
          >
            {children}
          </TactilePressable>
        </Card>
        <Animated.View style={[StyleSheet.absoluteFill, styles.untouchable, backStyle]}>
          <CardBack />
        </Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 0 },
  content: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
