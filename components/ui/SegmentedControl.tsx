import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { TactilePressable } from './TactilePressable';
import { Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TactilePressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="label"
              tone={isSelected ? 'accent' : 'secondary'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </Text>
          </TactilePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.card - 3,
  },
  selectedSegment: { backgroundColor: colors.surface, boxShadow: shadows.control },
}));
