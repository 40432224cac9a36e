import { memo, useId } from 'react';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { DIAL_RADIUS, RADII } from '@/utils/dial/geometry';

import { BrassGradient } from './BrassGradient';
import { DialLayer } from './DialLayer';
import { DIAL_PALETTE } from './dialPalette';

/** The bezel and the enamel under the scale. They do not rotate, so the light stays fixed. */
export const DialBase = memo(function DialBase() {
  const id = useId();
  return (
    <DialLayer>
      <Defs>
        <BrassGradient id={`${id}brass`} />
        <LinearGradient id={`${id}ivory`} x1="0.3" y1="0" x2="0.7" y2="1">
          <Stop offset={0} stopColor={DIAL_PALETTE.ivory[0]} />
          <Stop offset={1} stopColor={DIAL_PALETTE.ivory[1]} />
        </LinearGradient>
        <LinearGradient id={`${id}enamel`} x1="0.25" y1="0" x2="0.7" y2="1">
          <Stop offset={0} stopColor={DIAL_PALETTE.enamel[0]} />
          <Stop offset={1} stopColor={DIAL_PALETTE.enamel[1]} />
        </LinearGradient>
        <RadialGradient id={`${id}recess`}>
          <Stop offset={0.44} stopColor={DIAL_PALETTE.shadow} stopOpacity={0.6} />
          <Stop offset={0.55} stopColor={DIAL_PALETTE.shadow} stopOpacity={0} />
          <Stop offset={0.88} stopColor={DIAL_PALETTE.shadow} stopOpacity={0} />
          <Stop offset={0.96} stopColor={DIAL_PALETTE.shadow} stopOpacity={0.22} />
          <Stop offset={1} stopColor={DIAL_PALETTE.shadow} stopOpacity={0.62} />
        </RadialGradient>
      </Defs>
      <Circle r={DIAL_RADIUS} fill={`url(#${id}brass)`} />
      <Circle
        r={DIAL_RADIUS - 0.4}
        fill="none"
        stroke={DIAL_PALETTE.brassEngraving}
        strokeOpacity={0.3}
        strokeWidth={0.7}
      />
      <Circle
        r={RADII.bezel + 1.5}
        fill="none"
        stroke={DIAL_PALETTE.brassLight}
        strokeOpacity={0.55}
        strokeWidth={0.9}
      />
      <Circle
        r={RADII.bezel - 0.5}
        fill={`url(#${id}ivory)`}
        stroke={DIAL_PALETTE.brassEngraving}
        strokeWidth={1.3}
      />
      <Circle r={RADII.monthRing} fill="none" stroke={DIAL_PALETTE.brassLine} strokeWidth={0.6} />
      <Circle r={RADII.face + 0.5} fill={`url(#${id}enamel)`} />
      <Circle r={RADII.face + 0.5} fill={`url(#${id}recess)`} />
    </DialLayer>
  );
});
