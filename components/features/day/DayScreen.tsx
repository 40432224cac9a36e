import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, FlatList, type ListRenderItemInfo, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { Screen } from '@/components/layout/Screen';
import { LargeTitle } from '@/components/layout/ScreenHeader';
import { useCollapsingHeader } from '@/components/layout/useCollapsingHeader';
import { MemoryCard } from '@/components/shared/MemoryCard';
import { AddButton } from '@/components/ui/AddButton';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { sizes, spacing } from '@/constants/theme';
import { useFloatingOffset } from '@/hooks/useBottomClearance';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useToday';
import { useGetDayMemoriesQuery } from '@/store/api/memoryEndpoints';
import type { MonthDay } from '@/types/dates';
import type { MemorySummary } from '@/types/journal';
import type { RootScreenProps } from '@/types/navigation';
import { getMonthDay, getMostRecentOccurrence, getYear, shiftMonthDay } from '@/utils/dates';

import { DashedPromptCard } from './DashedPromptCard';
import { DayStepper } from './DayStepper';
import { MutedMemoryCard } from './MutedMemoryCard';
import { useDaySubtitle } from './useDaySubtitle';
import { useDaySwipe } from './useDaySwipe';
import { WorldEventsSection } from './WorldEventsSection';
import { YearHeader } from './YearHeader';

export function DayScreen({ navigation, route }: RootScreenProps<'Day'>): ReactNode {
  const { monthDay } = route.params;
  const { t } = useTranslation('day');
  const today = useToday();
  const { formatMonthDay } = useDateFormatter();
  const floatingOffset = useFloatingOffset();
  const listRef = useRef<FlatList<MemorySummary>>(null);
  const {
    currentData: memories,
    isError,
    refetch,
  } = useGetDayMemoriesQuery({ monthDay, year: getYear(today) });
  const title = formatMonthDay(monthDay);
  const subtitle = useDaySubtitle(memories ?? []);

  function showDay(nextMonthDay: MonthDay): void {
    navigation.setParams({ monthDay: nextMonthDay });
    AccessibilityInfo.announceForAccessibility(formatMonthDay(nextMonthDay));
  }

  const swipe = useDaySwipe((dayCount) => showDay(shiftMonthDay(monthDay, dayCount)));
  const header = useCollapsingHeader({
    title,
    onBack: navigation.goBack,
    actions: <DayStepper onStep={swipe.step} onTodayPress={() => showDay(getMonthDay(today))} />,
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [monthDay]);

  function addMemory(): void {
    navigation.navigate('Editor', { date: getMostRecentOccurrence(monthDay, today) });
  }

  function renderMemory({ item: memory, index }: ListRenderItemInfo<MemorySummary>): ReactElement {
    const isFirstOfDate = memories?.[index - 1]?.date !== memory.date;
    const MemoryComponent = memory.isMuted ? MutedMemoryCard : MemoryCard;
    return (
      <View style={styles.item}>
        {isFirstOfDate && <YearHeader date={memory.date} />}
        <MemoryComponent
          memory={memory}
          onPress={() => navigation.navigate('MemoryDetail', { memoryId: memory.id })}
        />
      </View>
    );
  }

  function renderPlaceholder(): ReactNode {
    if (isError)
      return <ErrorState title={t('error.title')} message={t('error.message')} onAction={refetch} />;
    if (!memories) return <Skeleton layout="day" />;
    return (
      <DashedPromptCard
        icon="feather"
        iconTone="accent"
        title={t('empty.title')}
        message={t('empty.message', { monthDay: title })}
        onPress={addMemory}
      />
    );
  }

  return (
    <Screen edges={[]} style={styles.screen}>
      {header.headerBar}
      <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
        <Animated.View style={[styles.page, swipe.pageStyle]}>
          <FlatList
            ref={listRef}
            {...header.scrollProps}
            contentContainerStyle={[
              header.contentStyle,
              { paddingBottom: floatingOffset + sizes.addButton + spacing.lg },
            ]}
            data={memories}
            keyExtractor={(memory) => memory.id}
            renderItem={renderMemory}
            windowSize={7}
            ListHeaderComponent={<LargeTitle title={title} subtitle={subtitle} style={styles.title} />}
            ListEmptyComponent={
              <View style={[styles.item, !memories && styles.page]}>{renderPlaceholder()}</View>
            }
            ListFooterComponent={memories && <WorldEventsSection key={monthDay} monthDay={monthDay} />}
            ListFooterComponentStyle={styles.footer}
          />
        </Animated.View>
      </GestureDetector>
      <AddButton
        label={t('addMemory', { monthDay: title })}
        onPress={addMemory}
        style={[styles.addButton, { bottom: floatingOffset }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden' },
  page: { flex: 1 },
  title: { marginBottom: spacing.md },
  item: { marginBottom: spacing.md },
  footer: { marginTop: spacing.md },
  addButton: { position: 'absolute', right: spacing.md },
});
