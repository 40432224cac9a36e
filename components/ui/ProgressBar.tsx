import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { GlossyFill } from './Materials';

const BAR_HEIGHT = 10;

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percentage = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, style]}
    >
      <View style={[styles.bar, { width: `${percentage}%` }]}>
        <GlossyFill gradient="primaryButton" borderRadius={BAR_HEIGHT / 2} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    alignSelf: 'stretch',
    borderRadius: BAR_HEIGHT / 2,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
  bar: { height: BAR_HEIGHT },
}));
