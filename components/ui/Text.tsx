import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, typography } from '@/constants/typography';

import { type Tone, useToneColor } from './tones';

const MAX_FONT_SCALE = 2;
/** Display sizes grow less, as the system's own do, so that a long word still fits on one line. */
const maxFontScaleByVariant: Partial<Record<TextVariant, number>> = {
  title: 1.3,
  memoryTitle: 1.45,
  heading: 1.65,
  cardTitle: 1.8,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  maxFontSizeMultiplier = maxFontScaleByVariant[variant] ?? MAX_FONT_SCALE,
  style,
  ...textProps
}: TextProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
