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

import { useTheme } from '@/hooks/useTheme';

const REVOLUTION_DURATION_MS = 1800;
const GROOVE_RADII = [22, 25, 28, 31, 34, 37, 40, 43, 46];
/** Nested pairs of opposite sectors, which add up to a soft reflection. */
const SHEEN_PATHS = [
  'M50 50 71 4.7A50 50 0 0 1 95.3 29zM50 50 29 95.3A50 50 0 0 1 4.7 71z',
  'M50 50 76.5 7.6A50 50 0 0 1 92.4 23.5zM50 50 23.5 92.4A50 50 0 0 1 7.6 76.5z',
  'M50 50 81.5 11.1A50 50 0 0 1 88.9 18.5zM50 50 18.5 88.9A50 50 0 0 1 11.1 81.5z',
];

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
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    if (!isSpinning) return undefined;
    const timing = { duration: REVOLUTION_DURATION_MS, easing: Easing.linear };
    rotation.set(withRepeat(withTiming(rotation.get() + 360, timing), -1));
    return () => cancelAnimation(rotation);
  }, [isSpinning, rotation]);

  return (
    <View
      aria-hidden
      style={[{ width: size, height: size, borderRadius: size / 2, boxShadow: shadows.print }, style]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={50} r={50} fill={colors.vinyl} />
          {GROOVE_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={50}
              cy={50}
              r={radius}
              fill="none"
              stroke={colors.print}
              strokeOpacity={0.07}
              strokeWidth={0.7}
            />
          ))}
          {SHEEN_PATHS.map((path) => (
            <Path key={path} d={path} fill={colors.print} fillOpacity={0.07} />
          ))}
          <Circle cx={50} cy={50} r={17.5} fill={labelColor} />
          <Circle cx={50} cy={50} r={2.8} fill={colors.print} />
        </Svg>
      </Animated.View>
    </View>
  );
}
