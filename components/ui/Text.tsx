import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type TextVariant, typography } from '@/constants/typography';

import { type Tone, useToneColor } from './tones';

const MAX_FONT_SCALE = 2;
const MAX_TITLE_FONT_SCALE = 1.3;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  tone = 'primary',
  align,
  style,
  ...textProps
}: TextProps): ReactNode {
  const color = useToneColor(tone);
  return (
    <NativeText
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[typography[variant], { color, textAlign: align }, style]}
    />
  );
}
