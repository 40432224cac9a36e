import type { ReactNode } from 'react';
import { G, Path } from 'react-native-svg';

import type { MarkPaths } from '@/utils/dial/marks';

import { DIAL_PALETTE } from './dialPalette';

interface DialMarksProps {
  paths: MarkPaths;
  dotDiameter: number;
}

/** The glowing ticks and dots. A glow is a wider, translucent stroke, since SVG blur filters are slow on phones. */
export function DialMarks({ paths, dotDiameter }: DialMarksProps): ReactNode {
  return (
    <G fill="none">
      <Path d={paths.ticks} stroke={DIAL_PALETTE.tickGlow} strokeOpacity={0.5} strokeWidth={3} />
      <Path d={paths.ticks} stroke={DIAL_PALETTE.tick} strokeWidth={1.3} />
      <G strokeLinecap="round" stroke={DIAL_PALETTE.dotGlow}>
        <Path d={paths.dots} strokeOpacity={0.12} strokeWidth={dotDiameter * 2.7} />
        <Path d={paths.dots} strokeOpacity={0.2} strokeWidth={dotDiameter * 1.7} />
        <Path d={paths.dots} stroke={DIAL_PALETTE.dot} strokeWidth={dotDiameter} testID="dial-dots" />
      </G>
    </G>
  );
}
