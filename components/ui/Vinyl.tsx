import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';
import { useTheme } from '@/hooks/useTheme';

const REVOLUTION_DURATION_MS = 1800;
const GROOVE_PATH = [22, 25, 28, 31, 34, 37, 40, 43, 46]
  .map(
    (radius) =>
      `M${50 - radius} 50a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`,
  )
  .join('');
/** Nested pairs of opposite sectors, which add up to a soft reflection. */
const SHEEN_PATHS = [3, 6, 9, 12, 15, 18].map((halfChord) => {
  const reach = Math.sqrt(50 ** 2 - halfChord ** 2);
  const [left, right] = [50 - halfChord, 50 + halfChord];
  return `M${left} ${50 - reach}A50 50 0 0 1 ${right} ${50 - reach}L${left} ${50 + reach}A50 50 0 0 0 ${right} ${50 + reach}z`;
});

interface VinylProps {
  size?: number;
  labelColor?: string;
  isSpinning?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Vinyl({
  size = 44,
  labelColor = '#DDA43F',
  isSpinning = false,
  style,
}: VinylProps): ReactNode {
  const { colors, shadows } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    if (!isSpinning || isMotionReduced) return undefined;
    const timing = { duration: REVOLUTION_DURATION_MS, easing: Easing.linear };
    rotation.set(withRepeat(withTiming(rotation.get() + 360, timing), -1));
    return () => cancelAnimation(rotation);
  }, [isMotionReduced, isSpinning, rotation]);

  return (
    <View
      aria-hidden
      style={[{ width: size, height: size, borderRadius: size / 2, boxShadow: shadows.print }, style]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100">
          <Circle
            cx={50}
            cy={50}
            r={49.6}
            fill={colors.vinyl}
            stroke={colors.borderStrong}
            strokeWidth={0.8}
          />
          <Path d={GROOVE_PATH} fill="none" stroke={colors.print} strokeOpacity={0.07} strokeWidth={0.7} />
          {SHEEN_PATHS.map((path) => (
            <Path key={path} d={path} transform="rotate(45 50 50)" fill={colors.print} fillOpacity={0.035} />
          ))}
          <Circle cx={50} cy={50} r={17.5} fill={labelColor} />
          <Circle cx={50} cy={50} r={2.8} fill={colors.print} />
        </Svg>
      </Animated.View>
    </View>
  );
}
