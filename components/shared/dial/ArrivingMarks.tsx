import { memo, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { G, Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { buildMarkPaths, type DialDateCount, type RingLayout } from '@/utils/dial/marks';

import { DialLayer } from './DialLayer';
import { DialMarks } from './DialMarks';
import { DIAL_PALETTE } from './dialPalette';

/** The animation changes opacity only, so it also runs under Reduce Motion. */
const TIMING = { duration: 2400, easing: Easing.inOut(Easing.sin), reduceMotion: ReduceMotion.Never };
/** Up to this many dates get a wide glow; more would cover the face. */
const MAX_WIDE_GLOW_COUNT = 12;
const GLOW_STEPS = [1, 0.78, 0.56, 0.36];

interface ArrivingMarksProps {
  dateCounts: readonly DialDateCount[];
  layout: RingLayout;
  onSettled: () => void;
}

/** Fades in the marks of `dateCounts` under a glow that then fades out. */
export const ArrivingMarks = memo(function ArrivingMarks({
  dateCounts,
  layout,
  onSettled,
}: ArrivingMarksProps) {
  const progress = useSharedValue(0);
  const marksStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4, 1], [0, 1, 1]),
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4, 1], [0, 1, 0]),
  }));
  const paths = buildMarkPaths(dateCounts, layout);
  const glowDiameter = dateCounts.length <= MAX_WIDE_GLOW_COUNT ? 24 : layout.dotDiameter * 3.5;

  useEffect(() => {
    progress.set(
      withTiming(1, TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onSettled);
      }),
    );
  }, [onSettled, progress]);

  return (
    <>
      <Animated.View testID="dial-arrivals" style={[StyleSheet.absoluteFill, marksStyle]}>
        <DialLayer>
          <DialMarks paths={paths} dotDiameter={layout.dotDiameter} />
        </DialLayer>
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, glowStyle]}>
        <DialLayer>
          <G fill="none" stroke={DIAL_PALETTE.dotGlow} strokeOpacity={0.2} strokeLinecap="round">
            {GLOW_STEPS.map((step) => (
              <Path key={step} d={paths.dots + paths.ticks} strokeWidth={glowDiameter * step} />
            ))}
            <Path
              d={paths.dots}
              stroke={DIAL_PALETTE.dotHighlight}
              strokeOpacity={1}
              strokeWidth={layout.dotDiameter * 1.5}
            />
          </G>
        </DialLayer>
      </Animated.View>
    </>
  );
});
