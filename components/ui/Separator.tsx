import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** A dashed rule. It is SVG because a dashed border on one side does not render on every platform. */
export function Separator({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={1}>
        <Line
          x1={0}
          y1={0.5}
          x2="100%"
          y2={0.5}
          stroke={colors.borderStrong}
          strokeOpacity={0.55}
          strokeDasharray="3 3"
        />
      </Svg>
    </View>
  );
}
