import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { DialFace } from '@/components/shared/dial/DialFace';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import type { DateCount } from '@/types/journal';
import { getMonthDayAt } from '@/utils/dates';
import { getDayIndexAt, type Point } from '@/utils/dial/geometry';
import { getTappedDayIndex, shiftDayIndexByMonth } from '@/utils/dial/motion';

import { useDialGesture } from './useDialGesture';
import type { DialMotion } from './useDialMotion';

export interface InteractiveDialProps {
  size: number;
  motion: DialMotion;
  selectedDayIndex: number;
  dateCounts: readonly DateCount[] | undefined;
  memoryCounts: readonly number[];
  caption: string;
  onOpenDay: (dayIndex: number) => void;
}

/** The dial with its gestures. For a screen reader it is an adjustable control with day and month steps. */
export function InteractiveDial({
  size,
  motion,
  selectedDayIndex,
  dateCounts,
  memoryCounts,
  caption,
  onOpenDay,
}: InteractiveDialProps): ReactNode {
  const { t } = useTranslation('wheel');
  const { formatMonthDay } = useDateFormatter();
  const haptics = useHaptics();

  const handleTap = useCallback(
    (point: Point) => {
      const dayIndex = getTappedDayIndex(point, motion.position.get(), memoryCounts);
      if (dayIndex === null) return;
      haptics.play('tap');
      motion.turnToDay(dayIndex);
      onOpenDay(dayIndex);
    },
    [haptics, memoryCounts, motion, onOpenDay],
  );
  const gesture = useDialGesture(motion, size, handleTap);

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    switch (nativeEvent.actionName) {
      case 'increment':
        return motion.jumpToDay(getDayIndexAt(selectedDayIndex + 1));
      case 'decrement':
        return motion.jumpToDay(getDayIndexAt(selectedDayIndex - 1));
      case 'nextMonth':
        return motion.jumpToDay(shiftDayIndexByMonth(selectedDayIndex, 1));
      case 'previousMonth':
        return motion.jumpToDay(shiftDayIndexByMonth(selectedDayIndex, -1));
      case 'activate':
        return onOpenDay(selectedDayIndex);
    }
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        // iOS has no trait for the role "slider".
        accessibilityRole="adjustable"
        aria-label={t('dial.label')}
        aria-valuetext={t('daySummary', {
          date: formatMonthDay(getMonthDayAt(selectedDayIndex)),
          count: memoryCounts[selectedDayIndex] ?? 0,
        })}
        accessibilityHint={t('dial.hint')}
        accessibilityActions={[
          { name: 'increment', label: t('dial.nextDay') },
          { name: 'decrement', label: t('dial.previousDay') },
          { name: 'activate', label: t('dial.openDay') },
          { name: 'nextMonth', label: t('dial.nextMonth') },
          { name: 'previousMonth', label: t('dial.previousMonth') },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        onAccessibilityTap={() => onOpenDay(selectedDayIndex)}
        testID="dial"
      >
        <DialFace
          size={size}
          position={motion.position}
          scaleOpacity={motion.scaleOpacity}
          dateCounts={dateCounts}
          caption={caption}
        />
      </View>
    </GestureDetector>
  );
}
