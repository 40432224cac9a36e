import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';

import { ColorDot } from './ColorDot';
import { Icon, type IconName } from './Icon';
import { TactilePressable } from './TactilePressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  trailingIcon?: IconName;
  dotColor?: string;
  /** When defined, the chip is a checkbox, unless `trailingIcon` marks it as a button that opens a picker. */
  isSelected?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A pill: a field that opens a picker, or a filter. */
export function Chip({
  label,
  icon,
  trailingIcon,
  dotColor,
  isSelected,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isCheckbox = isSelected !== undefined && trailingIcon === undefined;
  const tone = isSelected ? 'inverse' : 'primary';
  return (
    <TactilePressable
      aria-label={label}
      {...pressableProps}
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-checked={isCheckbox ? isSelected : undefined}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {icon && <Icon name={icon} size={17} tone={tone} />}
      {dotColor !== undefined && (
        <View style={isSelected && styles.dotRing}>
          <ColorDot color={dotColor} />
        </View>
      )}
      <Text variant="label" tone={tone} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  chip: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  selected: { backgroundColor: colors.enamel, boxShadow: shadows.print },
  dotRing: { margin: -2, padding: 2, borderRadius: radii.pill, backgroundColor: colors.textInverse },
  label: { flexShrink: 1 },
}));
