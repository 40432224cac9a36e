import type { ReactNode } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

interface LabelWindowProps {
  labels: readonly string[];
  visibleIndex: SharedValue<number>;
  height: number;
  textStyle: TextStyle;
}

/**
 * Shows one of `labels` through a clipped window. The column of labels is moved by a transform, so the visible text
 * changes on the UI thread without a React render.
 */
export function LabelWindow({ labels, visibleIndex, height, textStyle }: LabelWindowProps): ReactNode {
  const columnStyle = useAnimatedStyle(() => ({ transform: [{ translateY: -visibleIndex.get() * height }] }));
  // iOS centres glyphs only in a line at least as high as the font's own, so the lines overlap.
  const lineStyle = { height: 2 * height, lineHeight: 2 * height, marginVertical: -height / 2 };

  return (
    <View style={[styles.window, { height }]}>
      <Animated.View style={[styles.column, columnStyle]}>
        {labels.map((label) => (
          <Text
            key={label}
            allowFontScaling={false}
            numberOfLines={1}
            style={[styles.label, textStyle, lineStyle]}
          >
            {label}
          </Text>
        ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { alignSelf: 'stretch', overflow: 'hidden' },
  column: { position: 'absolute', top: 0, left: 0, right: 0 },
  label: { textAlign: 'center', includeFontPadding: false },
});
