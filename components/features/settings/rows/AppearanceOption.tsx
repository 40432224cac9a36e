import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { type ColorScheme, colorsByScheme } from '@/constants/colors';
import { createThemedStyles } from '@/hooks/useTheme';

const PREVIEW_WIDTH = 90;
const PREVIEW_HEIGHT = 150;

interface AppearanceOptionProps {
  appearance: ColorScheme | 'system';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button that shows the Wheel in `appearance`. For `system` it is half light and half dark. */
export function AppearanceOption({
  appearance,
  label,
  isSelected,
  onPress,
}: AppearanceOptionProps): ReactNode {
  const styles = useStyles();
  return (
    <TactilePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.outline, isSelected && styles.selectedOutline]}>
        <View style={styles.preview}>
          <WheelPreview colorScheme={appearance === 'dark' ? 'dark' : 'light'} />
          {appearance === 'system' && (
            <View style={styles.darkHalf}>
              <WheelPreview colorScheme="dark" />
            </View>
          )}
        </View>
      </View>
      <Text variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </Text>
      <Icon name={isSelected ? 'check-circle' : 'circle'} tone={isSelected ? 'accent' : 'secondary'} />
    </TactilePressable>
  );
}

function WheelPreview({ colorScheme }: { colorScheme: ColorScheme }): ReactNode {
  const colors = colorsByScheme[colorScheme];
  return (
    <Svg width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT}>
      <Rect width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} fill={colors.backgroundShade} />
      <Rect x={9} y={12} width={28} height={5} rx={2.5} fill={colors.textPrimary} />
      <Circle cx={76} cy={14} r={5} fill={colors.surface} />
      <Circle cx={45} cy={59} r={33} fill={colors.print} stroke={colors.brass} strokeWidth={4} />
      <Circle
        cx={45}
        cy={59}
        r={28}
        fill="none"
        stroke={colors.brassDark}
        strokeWidth={3}
        strokeDasharray="0.6 3.065"
      />
      <Circle cx={45} cy={59} r={23} fill={colors.enamel} />
      <Circle cx={45} cy={59} r={9} fill={colors.print} stroke={colors.brass} strokeWidth={2} />
      <Path
        d="M45 41h.1M45 45h.1M59 50h.1M61 67h.1M38 75h.1M28 57h.1"
        stroke={colors.highlight}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <Path d="M42 22h6v5l-3 4-3-4z" fill={colors.lacquer} />
      <Rect x={9} y={101} width={72} height={23} rx={5} fill={colors.surface} />
      <Rect x={14} y={105} width={15} height={15} fill={colors.amber} />
      <Path d="M35 109h36M35 116h24" stroke={colors.textSecondary} strokeWidth={3} strokeLinecap="round" />
      <Rect x={9} y={130} width={56} height={12} rx={6} fill={colors.enamel} />
      <Circle cx={75} cy={136} r={6} fill={colors.lacquer} />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  option: { flex: 1, alignItems: 'center', gap: spacing.sm },
  outline: { padding: 3, borderWidth: 2, borderRadius: radii.field + 5, borderColor: colors.border },
  selectedOutline: { borderColor: colors.accent },
  preview: { overflow: 'hidden', borderRadius: radii.field },
  darkHalf: {
    position: 'absolute',
    right: 0,
    width: PREVIEW_WIDTH / 2,
    alignItems: 'flex-end',
    overflow: 'hidden',
  },
}));
