import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { motion } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { GlossyFill } from './Materials';
import { TactilePressable } from './TactilePressable';

const KNOB_SIZE = 26;
const KNOB_TRAVEL = 20;
const TRACK_PADDING = 2;

/** The switch's drawing alone, for a row that is itself the control. */
export function SwitchIndicator({ value }: { value: boolean }): ReactNode {
  const styles = useStyles();
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(value ? KNOB_TRAVEL : 0, motion.sheetSpring) }],
  }));
  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.knob, knobStyle]}>
        <GlossyFill gradient="knob" borderRadius={KNOB_SIZE / 2} />
      </Animated.View>
    </View>
  );
}

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
}

export function Switch({ label, value, onValueChange }: SwitchProps): ReactNode {
  const styles = useStyles();
  return (
    <TactilePressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onValueChange(!value)}
      style={styles.target}
    >
      <SwitchIndicator value={value} />
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, sizes }) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: KNOB_SIZE + KNOB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: KNOB_SIZE,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
  activeTrack: { backgroundColor: colors.switchTrack },
  knob: { width: KNOB_SIZE, height: KNOB_SIZE, borderRadius: KNOB_SIZE / 2, boxShadow: shadows.print },
}));
