import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createThemedStyles } from '@/hooks/useTheme';
import { getMonthDayAt } from '@/utils/dates';
import { getDayIndexAt, getDayOfMonth } from '@/utils/dial/geometry';

const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];
const MAX_DOT_COUNT = 3;
const MAX_FONT_SCALE = 1.4;

interface DayStripProps {
  selectedDayIndex: number;
  todayIndex: number;
  memoryCounts: readonly number[];
  onSelectDay: (dayIndex: number) => void;
  onOpenDay: (dayIndex: number) => void;
}

/** The selected day and three days on each side. A press selects a day, or opens the selected one. */
export function DayStrip({
  selectedDayIndex,
  todayIndex,
  memoryCounts,
  onSelectDay,
  onOpenDay,
}: DayStripProps): ReactNode {
  const { t } = useTranslation('wheel');
  const { formatMonthDay } = useDateFormatter();
  const styles = useStyles();
  return (
    <View style={styles.strip}>
      {DAY_OFFSETS.map((offset) => {
        const dayIndex = getDayIndexAt(selectedDayIndex + offset);
        const memoryCount = memoryCounts[dayIndex] ?? 0;
        const isSelected = offset === 0;
        return (
          <TactilePressable
            key={offset}
            aria-label={t('daySummary', {
              date: formatMonthDay(getMonthDayAt(dayIndex)),
              count: memoryCount,
            })}
            aria-selected={isSelected}
            feedback={isSelected ? 'sink' : 'dim'}
            onPress={() => (isSelected ? onOpenDay(dayIndex) : onSelectDay(dayIndex))}
            style={[styles.day, isSelected && styles.selectedDay]}
          >
            {dayIndex === todayIndex && !isSelected && <View style={styles.todayMark} />}
            <Text
              variant="cardTitle"
              tone={isSelected ? 'accent' : 'secondary'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {getDayOfMonth(dayIndex)}
            </Text>
            <View style={styles.dots}>
              {Array.from({ length: Math.min(memoryCount, MAX_DOT_COUNT) }, (_, dotIndex) => (
                <View key={dotIndex} style={styles.dot} />
              ))}
            </View>
          </TactilePressable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  strip: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
  day: {
    flex: 1,
    minHeight: 44,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    borderRadius: radii.card - 3,
  },
  selectedDay: { backgroundColor: colors.surface, boxShadow: shadows.card },
  todayMark: {
    position: 'absolute',
    top: 1,
    width: 12,
    height: 2.5,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
  dots: { height: 5, flexDirection: 'row', gap: 2, marginTop: 1 },
  dot: { width: 5, height: 5, borderRadius: 2.5, backgroundColor: colors.amber },
}));
