import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/useTheme';

interface DateCellProps {
  label: string;
  accessibleName?: string;
  /** When defined, the cell shows a dot, which this text describes to screen readers. */
  markerHint?: string;
  isSelected: boolean;
  /** True for today, this month and this year. */
  isCurrent: boolean;
  isDisabled?: boolean;
  isRound?: boolean;
  onPress: () => void;
}

/** One year, month or day of the date sheet. */
export function DateCell(props: DateCellProps): ReactNode {
  const { label, accessibleName = label, markerHint, isSelected, isCurrent, isDisabled = false } = props;
  const styles = useStyles();
  const unselectedTone = isCurrent ? 'accent' : 'primary';
  return (
    <TactilePressable
      aria-label={accessibleName}
      aria-selected={isSelected}
      accessibilityHint={markerHint}
      disabled={isDisabled}
      onPress={props.onPress}
      style={[
        styles.cell,
        props.isRound && styles.round,
        isCurrent && styles.current,
        isSelected && styles.selected,
        isDisabled && styles.disabled,
      ]}
    >
      <Text
        variant="rowTitle"
        tone={isSelected ? 'inverse' : unselectedTone}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </Text>
      {markerHint !== undefined && <View style={styles.marker} />}
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  cell: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  round: { width: sizes.touchTarget, alignSelf: 'center' },
  current: { borderColor: colors.accent },
  selected: { borderColor: colors.brass, backgroundColor: colors.enamel, boxShadow: shadows.print },
  disabled: { opacity: 0.3 },
  marker: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: 3,
    backgroundColor: colors.amber,
  },
}));
