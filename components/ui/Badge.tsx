import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Text } from './Text';
import { type Tone, useToneColor } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** False inside a picture of fixed size, such as a postcard. */
  allowFontScaling?: boolean;
  /** For a card of fixed height, in which the label must not wrap. */
  maxFontSizeMultiplier?: number;
  style?: StyleProp<ViewStyle>;
}

/** A rubber stamp. */
export function Badge({
  label,
  tone = 'accent',
  allowFontScaling,
  maxFontSizeMultiplier,
  style,
}: BadgeProps): ReactNode {
  const borderColor = useToneColor(tone);
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.stamp, { borderColor }]}>
        <Text
          variant="badge"
          tone={tone}
          allowFontScaling={allowFontScaling}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  stamp: {
    flexShrink: 1,
    borderWidth: 1.5,
    borderRadius: radii.stamp,
    paddingHorizontal: spacing.sm,
    paddingTop: 4,
    paddingBottom: 2,
    transform: [{ rotate: '-2deg' }],
  },
});
