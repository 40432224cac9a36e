import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useToday } from '@/hooks/useToday';
import { useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import { getDayIndex, getMonthDay, getMonthDayAt, getYear } from '@/utils/dates';
import { countMemoriesByDay } from '@/utils/dial/marks';

import { CardStack } from './CardStack';
import { DayStrip } from './DayStrip';
import { DialArea } from './DialArea';
import { PreviewCard } from './PreviewCard';
import { useDialMotion } from './useDialMotion';
import { useHeldValue } from './useHeldValue';
import { usePreview } from './usePreview';
import { useSelectedDayIndex } from './useSelectedDayIndex';
import { WheelHeader } from './WheelHeader';

export function WheelScreen(): ReactNode {
  const { t } = useTranslation('wheel');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const bottomClearance = useBottomClearance();
  const today = useToday();
  const year = getYear(today);
  const todayIndex = getDayIndex(getMonthDay(today));

  const motion = useDialMotion(todayIndex);
  const selectedDayIndex = useSelectedDayIndex(motion.position, todayIndex);
  const selectedMonthDay = getMonthDayAt(selectedDayIndex);
  const { monthDay: previewMonthDay, content, eventCount } = usePreview(selectedMonthDay);

  const { data: dateCounts } = useGetDateCountsQuery();
  const memoryCounts = useMemo(() => countMemoriesByDay(dateCounts ?? [], year), [dateCounts, year]);
  // New dots wait until the Wheel is in view, so that they light up where they are seen.
  const drawnDateCounts = useHeldValue(dateCounts, !isFocused);

  useEffect(() => motion.jumpToDay(todayIndex), [motion, todayIndex]);

  const openDay = useCallback(
    (dayIndex: number) => navigation.navigate('Day', { monthDay: getMonthDayAt(dayIndex) }),
    [navigation],
  );

  function getHubCaption(): string {
    if (!dateCounts) return '';
    const memoryCount = memoryCounts[selectedDayIndex] ?? 0;
    return memoryCount === 0 && eventCount > 0
      ? t('eventCount', { count: eventCount })
      : t('memoryCount', { count: memoryCount });
  }

  return (
    <Screen edges={['top']} testID="wheel-screen">
      {/* The content fits at the default text size, and scrolls only with large text. */}
      <ScrollView
        testID="wheel-content"
        alwaysBounceVertical={false}
        overScrollMode="never"
        contentContainerStyle={[styles.content, { paddingBottom: bottomClearance - spacing.xs }]}
      >
        <WheelHeader
          monthDay={selectedMonthDay}
          year={year}
          onTodayPress={() => motion.turnToDay(todayIndex)}
        />
        <DialArea
          motion={motion}
          selectedDayIndex={selectedDayIndex}
          dateCounts={drawnDateCounts}
          memoryCounts={memoryCounts}
          caption={getHubCaption()}
          onOpenDay={openDay}
        />
        <DayStrip
          selectedDayIndex={selectedDayIndex}
          todayIndex={todayIndex}
          memoryCounts={memoryCounts}
          onSelectDay={motion.turnToDay}
          onOpenDay={openDay}
        />
        <CardStack
          cardCount={'memoryCount' in content ? content.memoryCount : 1}
          isStale={previewMonthDay !== selectedMonthDay}
        >
          <PreviewCard monthDay={previewMonthDay} content={content} onTurnToDay={motion.turnToDay} />
        </CardStack>
        {dateCounts?.every(({ personalCount }) => personalCount === 0) && (
          <Button
            variant="text"
            icon="download"
            label={t('importJournal')}
            onPress={() => navigation.navigate('Import')}
            style={styles.importButton}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
  importButton: { alignSelf: 'center', marginTop: -spacing.screen, marginBottom: -spacing.xs },
});
