import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { materialColors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useIsMotionReduced } from '@/hooks/useIsMotionReduced';

import { Text } from './Text';

const REVOLUTION_DURATION_MS = 1600;

interface LoadingStateProps {
  message?: string;
  style?: StyleProp<ViewStyle>;
}

/** A small turning dial. Grows to fill its parent. */
export function LoadingState({ message, style }: LoadingStateProps): ReactNode {
  const { t } = useTranslation('ui');
  const isMotionReduced = useIsMotionReduced();
  const rotation = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    rotation.set(0);
    rotation.set(
      withRepeat(withTiming(360, { duration: REVOLUTION_DURATION_MS, easing: Easing.linear }), -1),
    );
    return () => cancelAnimation(rotation);
  }, [isMotionReduced, rotation]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={message ?? t('loading')}
      style={[styles.container, style]}
    >
      <Animated.View style={rotationStyle}>
        <Svg width={44} height={44} viewBox="0 0 44 44">
          <Circle
            cx={22}
            cy={22}
            r={20}
            fill={materialColors.print}
            stroke={materialColors.brass}
            strokeWidth={3}
          />
          <Circle
            cx={22}
            cy={22}
            r={16}
            fill="none"
            stroke={materialColors.brassDark}
            strokeWidth={3}
            strokeDasharray="1 3.19"
          />
          <Circle cx={22} cy={22} r={13} fill={materialColors.enamel} />
          <Circle cx={22} cy={22} r={4} fill={materialColors.brass} />
          <Circle cx={22} cy={13.5} r={2} fill={materialColors.highlight} />
        </Svg>
      </Animated.View>
      {message ? (
        <Text variant="subtitle" tone="secondary" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: spacing.section,
  },
});
