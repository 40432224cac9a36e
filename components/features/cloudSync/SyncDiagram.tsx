import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect } from 'react-native-svg';

import { Medallion } from '@/components/ui/Medallion';
import { useTheme } from '@/hooks/useTheme';

const WIDTH = 272;
const HEIGHT = 104;

/** A phone that shows a print, centred on the origin. */
function PhoneDrawing({ transform }: { transform: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <G transform={transform}>
      <Rect
        x={-25}
        y={-44}
        width={50}
        height={88}
        rx={10}
        fill={colors.textInverse}
        stroke={colors.brass}
        strokeWidth={2.5}
      />
      <Rect x={-18} y={-32} width={36} height={36} rx={2} fill={colors.highlight} />
      <Circle cx={7} cy={-21} r={5} fill={colors.print} />
      <Path d="M-18 4V-7l11-10 11 11 6-5 8 7v8z" fill={colors.enamel} />
      <Path
        d="M-17 14h34M-17 22h34M-17 30h20"
        stroke={colors.brass}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
    </G>
  );
}

/** Two phones linked through a server. */
export function SyncDiagram(): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.diagram}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Line
          x1={40}
          x2={WIDTH - 40}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={colors.highlight}
          strokeWidth={3}
          strokeLinecap="round"
          strokeDasharray="0.1 8"
        />
        <PhoneDrawing transform={`translate(34 ${HEIGHT / 2}) rotate(-7)`} />
        <PhoneDrawing transform={`translate(${WIDTH - 34} ${HEIGHT / 2}) rotate(7)`} />
      </Svg>
      <Medallion icon="server" size={64} />
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    width: WIDTH,
    height: HEIGHT,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
