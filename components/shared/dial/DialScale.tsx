import { memo, useId } from 'react';
import { Circle, Defs, G, Path, Text, TextPath } from 'react-native-svg';

import { fontFamilies } from '@/constants/typography';
import { DEGREES_PER_DAY, DIAL_RADIUS, RADII, getPolarPoint } from '@/utils/dial/geometry';
import { buildMarkPaths, buildRingsPath, type DialDateCount, type RingLayout } from '@/utils/dial/marks';
import { MONTH_SEGMENTS, SCALE_PATHS } from '@/utils/dial/scalePaths';
import { getSeasonIndex } from '@/utils/dial/seasons';

import { DialLayer } from './DialLayer';
import { DialMarks } from './DialMarks';
import { DIAL_PALETTE } from './dialPalette';

interface DialScaleProps {
  dateCounts: readonly DialDateCount[];
  layout: RingLayout;
  shortMonthNames: readonly string[];
  countryCode: string;
  todayIndex: number;
}

/** Everything that turns: grip, ticks, months, rings and dots. It is drawn once and rotated as a whole by its parent. */
export const DialScale = memo(function DialScale({
  dateCounts,
  layout,
  shortMonthNames,
  countryCode,
  todayIndex,
}: DialScaleProps) {
  const baselineId = useId();
  const todayPoint = getPolarPoint((RADII.bezel + DIAL_RADIUS) / 2 + 0.3, todayIndex * DEGREES_PER_DAY);
  return (
    <DialLayer>
      <Defs>
        <Path id={baselineId} d={SCALE_PATHS.monthBaseline} />
      </Defs>
      <G fill="none">
        <Path
          d={SCALE_PATHS.grip}
          stroke={DIAL_PALETTE.brassEngraving}
          strokeOpacity={0.45}
          strokeWidth={0.9}
        />
        <G stroke={DIAL_PALETTE.ink}>
          <Path d={SCALE_PATHS.dayTicks} strokeOpacity={0.62} strokeWidth={0.55} />
          <Path d={SCALE_PATHS.fifthDayTicks} strokeOpacity={0.75} strokeWidth={0.6} />
          <Path d={SCALE_PATHS.firstDayTicks} strokeOpacity={0.85} strokeWidth={0.75} />
        </G>
        <G stroke={DIAL_PALETTE.enamelLine} strokeWidth={0.5}>
          <Path d={buildRingsPath(layout)} strokeOpacity={0.15} />
          <Path d={SCALE_PATHS.faceDividers} strokeOpacity={0.13} />
        </G>
        <G strokeWidth={RADII.seasonBand - RADII.face}>
          {MONTH_SEGMENTS.map(({ bandPath }, monthIndex) => (
            <Path
              key={bandPath}
              d={bandPath}
              stroke={DIAL_PALETTE.seasons[getSeasonIndex(monthIndex, countryCode)]}
            />
          ))}
        </G>
        <Path d={SCALE_PATHS.monthDividers} stroke={DIAL_PALETTE.brassLine} strokeWidth={0.8} />
      </G>
      {MONTH_SEGMENTS.map(({ centreAngle }, monthIndex) => (
        <G key={centreAngle} transform={`rotate(${centreAngle})`}>
          <Text
            fill={DIAL_PALETTE.ink}
            fontFamily={fontFamilies.serifSemiBold}
            fontSize={13}
            letterSpacing={1.8}
            textAnchor="middle"
          >
            <TextPath href={`#${baselineId}`} startOffset="50%">
              {shortMonthNames[monthIndex]?.replace('.', '').toUpperCase()}
            </TextPath>
          </Text>
        </G>
      ))}
      <DialMarks paths={buildMarkPaths(dateCounts, layout)} dotDiameter={layout.dotDiameter} />
      <Circle
        cx={todayPoint.x}
        cy={todayPoint.y}
        r={3.4}
        fill={DIAL_PALETTE.red}
        stroke={DIAL_PALETTE.brassLight}
        strokeWidth={0.9}
      />
    </DialLayer>
  );
});
