import type { ReactNode } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import type { MonthDay } from '@/types/dates';
import { getDayIndex } from '@/utils/dates';
import type { DialDateCount } from '@/utils/dial/marks';

import { DialFace } from './DialFace';

interface StaticDialProps {
  /** The diameter in points. The pointer rises 2.5% of it above the top edge. */
  size: number;
  /** Keep the array's identity stable: a new array redraws the dial. Undefined while loading. */
  dateCounts: readonly DialDateCount[] | undefined;
  /** The day under the pointer and in the hub. */
  monthDay: MonthDay;
  /** The hub's third line. */
  caption?: string;
}

/** A picture of the dial. It takes no touches and is hidden from screen readers. */
export function StaticDial({ monthDay, ...faceProps }: StaticDialProps): ReactNode {
  const dayIndex = getDayIndex(monthDay);
  const position = useDerivedValue(() => dayIndex);
  return <DialFace position={position} {...faceProps} />;
}
