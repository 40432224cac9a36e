import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { DIAL_RADIUS, DIAL_SIZE } from '@/utils/dial/geometry';

const VIEW_BOX = `${-DIAL_RADIUS} ${-DIAL_RADIUS} ${DIAL_SIZE} ${DIAL_SIZE}`;

/** An SVG that fills its parent and draws in dial units, with the origin at the centre. */
export function DialLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {children}
    </Svg>
  );
}
