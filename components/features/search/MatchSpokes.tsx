import { memo, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import { DialLayer } from '@/components/shared/dial/DialLayer';
import { materialColors } from '@/constants/colors';
import type { MonthDay } from '@/types/dates';
import { getDayIndex } from '@/utils/dates';
import { DEGREES_PER_DAY, getPolarPoint, RADII } from '@/utils/dial/geometry';

const OUTER_RADIUS = RADII.face - 6;
const MAX_SPOKE_LENGTH = OUTER_RADIUS - RADII.innermostRing;
/** The share of `MAX_SPOKE_LENGTH` that keeps a single match visible beside a large peak. */
const MIN_LENGTH_FRACTION = 0.2;
/** Above this many days, wide spokes would merge into a solid ring. */
const MAX_SPARSE_DAY_COUNT = 60;

interface MatchSpokesProps {
  dayCounts: ReadonlyMap<MonthDay, number>;
  /** The day under the dial's pointer. */
  monthDay: MonthDay;
}

/** A radial histogram over a small dial, on which one dot per memory would be too fine to read. */
export const MatchSpokes = memo(function MatchSpokes({ dayCounts, monthDay }: MatchSpokesProps): ReactNode {
  const maxCount = Math.max(...dayCounts.values());
  const strokeWidth = dayCounts.size > MAX_SPARSE_DAY_COUNT ? 1.2 : 4;
  const commands = [...dayCounts].map(([matchMonthDay, count]) => {
    const angle = (getDayIndex(matchMonthDay) - getDayIndex(monthDay)) * DEGREES_PER_DAY;
    const length = Math.max(count / maxCount, MIN_LENGTH_FRACTION) * MAX_SPOKE_LENGTH;
    const start = getPolarPoint(OUTER_RADIUS, angle);
    const end = getPolarPoint(OUTER_RADIUS - length, angle);
    return `M${start.x.toFixed(1)} ${start.y.toFixed(1)}L${end.x.toFixed(1)} ${end.y.toFixed(1)}`;
  });
  const path = commands.join('');
  return (
    <DialLayer>
      <Path
        d={path}
        stroke={materialColors.amber}
        strokeOpacity={0.35}
        strokeWidth={strokeWidth * 3}
        strokeLinecap="round"
      />
      <Path d={path} stroke={materialColors.highlight} strokeWidth={strokeWidth} strokeLinecap="round" />
    </DialLayer>
  );
});
