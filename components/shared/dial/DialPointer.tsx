import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { DIAL_RADIUS, RADII } from '@/utils/dial/geometry';

import { DIAL_PALETTE } from './dialPalette';

/** How far the pointer rises above the bezel, in dial units. */
export const POINTER_OVERHANG = 9;

const WIDTH = 30;
const TOP = -DIAL_RADIUS - POINTER_OVERHANG;
const HEIGHT = -TOP - RADII.hub;
const OUTLINE = 'M-9 -191H9Q11 -191 11 -189V-179.5L0 -165L-11 -179.5V-189Q-11 -191 -9 -191Z';
const SCREW_Y = -183;

/** The red pointer at 12 o'clock and its hairline. `scale` is in points per dial unit. */
export const DialPointer = memo(function DialPointer({ scale }: { scale: number }) {
  const gradientId = useId();
  // A view holds the frame, because on a phone `Svg` truncates its size to whole points.
  const frame = {
    top: -POINTER_OVERHANG * scale,
    left: (DIAL_RADIUS - WIDTH / 2) * scale,
    width: WIDTH * scale,
    height: HEIGHT * scale,
  };
  return (
    <View style={[styles.pointer, frame]}>
      <Svg viewBox={`${-WIDTH / 2} ${TOP} ${WIDTH} ${HEIGHT}`} width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={DIAL_PALETTE.pointer[0]} />
            <Stop offset={1} stopColor={DIAL_PALETTE.pointer[1]} />
          </LinearGradient>
        </Defs>
        <Path
          d={`M0 -166V${-RADII.hub}`}
          stroke={DIAL_PALETTE.hairline}
          strokeOpacity={0.85}
          strokeWidth={0.9}
        />
        <Path d={OUTLINE} transform="translate(1 2)" fill={DIAL_PALETTE.shadow} fillOpacity={0.28} />
        <Path d={OUTLINE} fill={`url(#${gradientId})`} stroke={DIAL_PALETTE.pointerEdge} strokeWidth={0.7} />
        <Circle
          cy={SCREW_Y}
          r={3.2}
          fill={DIAL_PALETTE.brass[3]}
          stroke={DIAL_PALETTE.pointerEdge}
          strokeWidth={0.5}
        />
        <Path d={`M-1.8 ${SCREW_Y + 1.8}l3.6 -3.6`} stroke={DIAL_PALETTE.brassEngraving} strokeWidth={0.8} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  pointer: { position: 'absolute' },
});
