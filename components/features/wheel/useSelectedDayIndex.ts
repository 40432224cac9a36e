import { useCallback, useRef, useState } from 'react';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useHaptics } from '@/hooks/useHaptics';
import { getDayIndexAt, getMonthIndex } from '@/utils/dial/geometry';

/** Day ticks closer together than this would merge into a buzz. */
const MIN_TICK_INTERVAL_MS = 40;

/** Returns the day index under the pointer, and plays a haptic tick when it changes. */
export function useSelectedDayIndex(position: SharedValue<number>, initialDayIndex: number): number {
  const haptics = useHaptics();
  const [selectedDayIndex, setSelectedDayIndex] = useState(initialDayIndex);
  const lastTickTime = useRef(-Infinity);

  const handleDayChange = useCallback(
    (dayIndex: number, previousDayIndex: number) => {
      setSelectedDayIndex(dayIndex);
      const isNewMonth = getMonthIndex(dayIndex) !== getMonthIndex(previousDayIndex);
      if (!isNewMonth && performance.now() - lastTickTime.current < MIN_TICK_INTERVAL_MS) return;
      lastTickTime.current = performance.now();
      haptics.play(isNewMonth ? 'boundary' : 'selection');
    },
    [haptics],
  );

  useAnimatedReaction(
    () => getDayIndexAt(position.get()),
    (dayIndex, previousDayIndex) => {
      if (previousDayIndex !== null && dayIndex !== previousDayIndex) {
        scheduleOnRN(handleDayChange, dayIndex, previousDayIndex);
      }
    },
  );

  return selectedDayIndex;
}
