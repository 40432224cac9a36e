import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/layout/Screen';
import { useMemoryMuting } from '@/components/shared/useMemoryMuting';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useToday } from '@/hooks/useToday';
import { useGetDayMemoriesQuery } from '@/store/api/memoryEndpoints';
import type { RootScreenProps } from '@/types/navigation';
import { getMonthDay, getYear } from '@/utils/dates';
import { getReturningMemories } from '@/utils/dial/preview';

import { ClosingPage } from './ClosingPage';
import { MemoryPage } from './MemoryPage';
import { SequencePager, type SequencePagerHandle } from './SequencePager';
import { SequenceProgress } from './SequenceProgress';

const CLOSING_PAGE_KEY = 'closing';

/** Today's anniversaries, one page each from the oldest to the newest, and then this year. */
export function TodayScreen({ navigation }: RootScreenProps<'Today'>): ReactNode {
  const { t } = useTranslation(['wheel', 'ui', 'memory']);
  const { formatMonthDay } = useDateFormatter();
  const setMuted = useMemoryMuting();
  const today = useToday();
  const monthDay = getMonthDay(today);
  const { data: dayMemories, isError, refetch } = useGetDayMemoriesQuery({ monthDay, year: getYear(today) });
  const pagerRef = useRef<SequencePagerHandle>(null);
  const [scrolledPageIndex, setScrolledPageIndex] = useState(0);

  const memories = getReturningMemories(dayMemories ?? [], today);
  const pageIndex = Math.max(0, Math.min(scrolledPageIndex, memories.length));
  const currentMemory = memories[pageIndex];
  const isTodayWritten =
    dayMemories?.some(({ date, kind }) => date === today && kind === 'personal') ?? false;

  function openMemory(memoryId: string): void {
    navigation.navigate('MemoryDetail', { memoryId });
  }

  function renderPage(index: number): ReactNode {
    const memory = memories[index];
    return memory ? (
      <MemoryPage memory={memory} onOpen={() => openMemory(memory.id)} />
    ) : (
      <ClosingPage isTodayWritten={isTodayWritten} />
    );
  }

  function getMainLabel(): string {
    if (!currentMemory) return t(isTodayWritten ? 'sequence.written.action' : 'sequence.invitation.action');
    const nextYear = getYear(memories[pageIndex + 1]?.date ?? today);
    return nextYear === getYear(currentMemory.date)
      ? t('sequence.next')
      : t('sequence.nextYear', { year: nextYear });
  }

  function handleMainPress(): void {
    if (currentMemory) pagerRef.current?.scrollToPage(pageIndex + 1);
    else if (isTodayWritten) navigation.replace('Day', { monthDay });
    else navigation.replace('Editor', { date: today });
  }

  return (
    <Screen background="enamel" testID="today-screen" style={styles.screen}>
      <View style={styles.bar}>
        <IconButton icon="x" variant="enamel" label={t('ui:close')} onPress={navigation.goBack} />
        <Text variant="sectionLabel" tone="highlight" align="center" style={styles.fill}>
          {formatMonthDay(monthDay)}
        </Text>
        <View style={styles.barAction}>
          {currentMemory && !isError && (
            <IconButton
              icon="moon"
              variant="enamel"
              label={t('memory:mute.action')}
              onPress={() => void setMuted(currentMemory.id, true)}
            />
          )}
        </View>
      </View>
      {isError && (
        <View style={styles.error}>
          <Card>
            <ErrorState isCompact title={t('error.title')} message={t('error.message')} onAction={refetch} />
          </Card>
        </View>
      )}
      {!isError && !dayMemories && <LoadingState />}
      {!isError && dayMemories && (
        <>
          {memories.length > 0 && <SequenceProgress pageIndex={pageIndex} pageCount={memories.length + 1} />}
          <SequencePager
            ref={pagerRef}
            pageKeys={[...memories.map(({ id }) => id), CLOSING_PAGE_KEY]}
            pageIndex={pageIndex}
            onPageChange={setScrolledPageIndex}
            renderPage={renderPage}
          />
          <View style={styles.bar}>
            {pageIndex > 0 && (
              <IconButton
                icon="chevron-left"
                variant="enamel"
                label={t('sequence.previous')}
                onPress={() => pagerRef.current?.scrollToPage(pageIndex - 1)}
              />
            )}
            <Button label={getMainLabel()} onPress={handleMainPress} style={styles.fill} />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { gap: spacing.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  barAction: { width: sizes.touchTarget },
  fill: { flex: 1 },
  error: { flex: 1, justifyContent: 'center', padding: spacing.screen },
});
