import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { GlossyFill } from './Materials';
import { TactilePressable } from './TactilePressable';
import { Text } from './Text';
import { type Tone, useToneColor } from './tones';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

const toneByVariant: Record<ButtonVariant, Tone> = {
  primary: 'onBrass',
  secondary: 'primary',
  destructive: 'inverse',
  text: 'accent',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** Overrides the variant's label colour. */
  tone?: Tone;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isCompact?: boolean;
  /** For a button in a header bar. */
  maxFontSizeMultiplier?: number;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  variant = 'primary',
  tone = toneByVariant[variant],
  icon,
  isLoading = false,
  isDisabled = false,
  isCompact = false,
  maxFontSizeMultiplier,
  style,
  ...pressableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { radii } = useTheme();
  const labelColor = useToneColor(tone);
  // A large label needs the width of the icon and the padding.
  const isLargeText = useIsLargeText();
  const isSmall = isCompact || variant === 'text';
  return (
    <TactilePressable
      aria-label={label}
      {...pressableProps}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      feedback={variant === 'text' ? 'dim' : 'sink'}
      style={[
        styles.button,
        isSmall && styles.compact,
        isLargeText && styles.largeText,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && <GlossyFill gradient="primaryButton" borderRadius={radii.button} />}
      {variant === 'destructive' && <GlossyFill gradient="destructiveButton" borderRadius={radii.button} />}
      {isLoading && <ActivityIndicator aria-hidden size="small" color={labelColor} />}
      {!isLoading && !isLargeText && icon && <Icon name={icon} size={isSmall ? 17 : 20} tone={tone} />}
      <Text
        variant={isSmall ? 'compactButton' : 'button'}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </TactilePressable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  button: {
    minHeight: sizes.button,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.screen },
  largeText: { paddingHorizontal: spacing.md },
  primary: { backgroundColor: colors.brass, boxShadow: shadows.raised },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: shadows.control,
  },
  destructive: { backgroundColor: colors.lacquer, boxShadow: shadows.raised },
  text: { paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
}));
