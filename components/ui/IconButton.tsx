import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { radii } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { GlossyFill } from './Materials';
import { TactilePressable } from './TactilePressable';
import type { Tone } from './tones';

type IconButtonVariant = 'surface' | 'plain' | 'brass' | 'enamel';

const toneByVariant: Record<IconButtonVariant, Tone> = {
  surface: 'primary',
  plain: 'primary',
  brass: 'onBrass',
  enamel: 'inverse',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  tone?: Tone;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  variant = 'surface',
  tone = toneByVariant[variant],
  isDisabled = false,
  style,
  ...pressableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <TactilePressable
      {...pressableProps}
      aria-label={label}
      disabled={isDisabled}
      feedback={variant === 'plain' ? 'dim' : 'sink'}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {variant === 'brass' && <GlossyFill gradient="primaryButton" borderRadius={radii.pill} />}
      <Icon name={icon} tone={tone} />
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { backgroundColor: colors.surface, boxShadow: shadows.control },
  plain: {},
  brass: { backgroundColor: colors.brass, boxShadow: shadows.raised },
  enamel: { backgroundColor: colors.enamelInset },
  disabled: { opacity: 0.4 },
}));
