import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

export const palette = {
  ink: '#4A3826',
  paper: '#FFFDF6',
  parchment: '#F1E3C0',
  kraft: '#D9BC85',
  brass: '#D6B25C',
  brassDark: '#A9822F',
  enamel: '#24514B',
  sage: '#8FB3A2',
  sea: '#B9CEC2',
  lacquer: '#B8432A',
  peach: '#F4BD8A',
  sun: '#FFF3C9',
  night: '#2B3A55',
  vinyl: '#211C16',
};

interface PositionProps {
  x: number;
  y: number;
}

export function Sparkle({ x, y, scale = 1 }: PositionProps & { scale?: number }): ReactNode {
  return (
    <Path
      transform={`translate(${x} ${y}) scale(${scale})`}
      d="M0-7Q1-1 7 0Q1 1 0 7Q-1 1-7 0Q-1-1 0-7z"
      fill={palette.brass}
      stroke="none"
    />
  );
}

interface PrintProps extends PositionProps {
  rotation: number;
  scale?: number;
  skyColor?: string;
}

/** A 64 by 74 instant print of a landscape, centred on `x`, `y`. */
export function Print({ x, y, rotation, scale = 1, skyColor = palette.peach }: PrintProps): ReactNode {
  return (
    <G transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`}>
      <Rect x={-32} y={-37} width={64} height={74} rx={2} fill={palette.paper} />
      <G stroke="none">
        <Rect x={-26} y={-31} width={52} height={52} fill={skyColor} />
        <Circle cx={10} cy={-14} r={7} fill={palette.sun} />
        <Path d="M-26 4-12-9 2 4 12-2 26 8V21H-26z" fill={palette.sage} />
        <Path d="M-26 13Q-12 3 2 12T26 12V21H-26z" fill={palette.enamel} />
      </G>
      <Path d="M-22 29h20" strokeOpacity={0.45} />
    </G>
  );
}
