import type { ReactNode } from 'react';
import { LinearGradient, Stop } from 'react-native-svg';

import { DIAL_PALETTE } from './dialPalette';

const STOP_OFFSETS = [0.05, 0.32, 0.56, 0.76, 0.98];

export function BrassGradient({ id }: { id: string }): ReactNode {
  return (
    <LinearGradient id={id} x1="0" y1="0" x2="1" y2="1">
      {DIAL_PALETTE.brass.map((colour, index) => (
        <Stop key={colour} offset={STOP_OFFSETS[index]} stopColor={colour} />
      ))}
    </LinearGradient>
  );
}
