import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { YearsAgoBadge } from '@/components/shared/YearsAgoBadge';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { ColorDot } from '@/components/ui/ColorDot';
import { Icon } from '@/components/ui/Icon';
import { IconLabel } from '@/components/ui/IconLabel';
import { Medallion } from '@/components/ui/Medallion';
import { Separator } from '@/components/ui/Separator';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { useTheme } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';
import { journalApi } from '@/store/api/journalApi';
import { useAppDispatch } from '@/store/hooks';
import type { MonthDay } from '@/types/dates';
import { getYearsAgo } from '@/utils/anniversaries';
import { countDaysBetween, getDayIndex, getMonthDay } from '@/utils/dates';
import { getMonthIndex } from '@/utils/dial/geometry';

import { MemoryPreview } from './MemoryPreview';
import { TextPreview } from './TextPreview';
import { useCardMetrics } from './useCardMetrics';
import type { NextReturn, PreviewContent } from './usePreview';

/** The print is this much smaller above the row of the next anniversary. */
const DIVIDED_PRINT_REDUCTION = 34;
const PLACEHOLDER_WIDTHS = ['32%', '70%', '88%'] as const;

interface PreviewCardProps {
  monthDay: MonthDay;
  content: PreviewContent;
  onTurnToDay: (dayIndex: number) => void;
}

/** The card under the dial, in each of its states. */
export const PreviewCard = memo(function PreviewCard({ monthDay, content, onTurnToDay }: PreviewCardProps) {
  const { t } = useTranslation(['wheel', 'common', 'ui']);
  const { formatMonthDay, monthNames } = useDateFormatter();
  const { colors } = useTheme();
  const { height, padding, ...memoryMetrics } = useCardMetrics();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getMemoryTitle = useMemoryTitle();
  const today = useToday();
  const cardStyle = [styles.card, { height, paddingVertical: padding }];
  const isRegular = memoryMetrics.bodyLineCount > 1;
  const isToday = monthDay === getMonthDay(today);
  const invitation = isToday
    ? t('card.todayInvitation', { month: monthNames[getMonthIndex(getDayIndex(monthDay))] })
    : t('card.dayInvitation', { date: formatMonthDay(monthDay) });

  function openDay(): void {
    navigation.navigate('Day', { monthDay });
  }

  function turnToReturn({ date }: NextReturn): void {
    // The dial is already on a memory that returns in exactly a year.
    if (getMonthDay(date) === monthDay) openDay();
    else onTurnToDay(getDayIndex(getMonthDay(date)));
  }

  function formatCountdown({ date }: NextReturn): string {
    const dayCount = countDaysBetween(today, date);
    return dayCount === 1 ? t('card.tomorrow') : t('card.inDays', { count: dayCount });
  }

  switch (content.kind) {
    case 'loading':
      return (
        <Card accessible aria-busy aria-label={t('ui:loading')} style={cardStyle}>
          {PLACEHOLDER_WIDTHS.map((width) => (
            <View key={width} style={[styles.placeholder, { width, backgroundColor: colors.border }]} />
          ))}
        </Card>
      );

    case 'error':
      return (
        <Card onPress={() => dispatch(journalApi.util.invalidateTags(['Journal']))} style={cardStyle}>
          <TextPreview
            stamp={formatMonthDay(monthDay)}
            label={<IconLabel icon="refresh-cw" label={t('ui:retry')} />}
            title={t('error.title')}
            titleLineCount={1}
            footnote={t('error.message')}
          />
        </Card>
      );

    case 'anniversaries':
      return (
        <Card
          onPress={() => navigation.navigate('Today')}
          accessibilityHint={t('card.sequenceHint', { count: content.memoryCount })}
          style={cardStyle}
        >
          <MemoryPreview
            memory={content.memory}
            {...memoryMetrics}
            heading={
              <>
                <YearsAgoBadge date={content.memory.date} />
                <Medallion icon="play-filled" size={28} style={styles.playMark} />
              </>
            }
          />
        </Card>
      );

    case 'memories': {
      const { memory, nextReturn } = content;
      const heading = <YearsAgoBadge date={memory.date} />;
      if (!nextReturn) {
        return (
          <Card onPress={openDay} style={cardStyle}>
            <MemoryPreview memory={memory} heading={heading} {...memoryMetrics} />
          </Card>
        );
      }
      return (
        <Card style={[styles.dividedCard, { height }]}>
          <TactilePressable feedback="dim" onPress={openDay} style={styles.upperPart}>
            <MemoryPreview
              memory={memory}
              heading={isRegular && heading}
              {...memoryMetrics}
              printSize={memoryMetrics.printSize - DIVIDED_PRINT_REDUCTION}
              bodyLineCount={0}
            />
          </TactilePressable>
          <Separator />
          <TactilePressable
            feedback="dim"
            onPress={() => turnToReturn(nextReturn)}
            accessibilityHint={t('card.turnHint')}
            style={styles.lowerPart}
          >
            <Text variant="captionStrong" tone="secondary" numberOfLines={1} style={styles.countdown}>
              {t('card.nextReturn', {
                countdown: formatCountdown(nextReturn),
                title: getMemoryTitle(nextReturn.memory),
              })}
            </Text>
            <Icon name="rotate-ccw" size={16} tone="secondary" />
          </TactilePressable>
        </Card>
      );
    }

    case 'nextReturn': {
      const { date, memory } = content.nextReturn;
      return (
        <Card
          onPress={() => turnToReturn(content.nextReturn)}
          accessibilityHint={t('card.turnHint')}
          style={cardStyle}
        >
          <MemoryPreview
            memory={memory}
            {...memoryMetrics}
            body={t('card.returnsOn', {
              date: formatMonthDay(getMonthDay(date)),
              count: getYearsAgo(memory.date, date),
            })}
            heading={
              <>
                <Badge label={formatCountdown(content.nextReturn)} tone="success" />
                <Icon name="rotate-ccw" size={16} tone="secondary" />
              </>
            }
          />
        </Card>
      );
    }

    case 'event': {
      const { year, text, category } = content.event;
      const hasInvitation = isToday && isRegular;
      return (
        <Card onPress={openDay} style={cardStyle}>
          <TextPreview
            stamp={t('card.onThisDay', { year })}
            label={
              <IconLabel
                leading={<ColorDot color={colors.category[category]} />}
                label={t(`common:categories.${category}`)}
              />
            }
            title={text}
            titleLineCount={memoryMetrics.bodyLineCount + (hasInvitation ? 0 : 1)}
            footnote={hasInvitation ? invitation : undefined}
          />
        </Card>
      );
    }

    case 'empty':
      return (
        <Card onPress={openDay} style={cardStyle}>
          <TextPreview
            stamp={formatMonthDay(monthDay)}
            title={t('card.emptyTitle')}
            titleLineCount={1}
            footnote={invitation}
          />
        </Card>
      );
  }
});

const styles = StyleSheet.create({
  card: { justifyContent: 'center' },
  placeholder: { height: 12, marginVertical: 6, borderRadius: 6, opacity: 0.5 },
  playMark: { marginVertical: -4 },
  dividedCard: { paddingVertical: 0 },
  upperPart: { flex: 1, justifyContent: 'center' },
  lowerPart: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  countdown: { flex: 1 },
});
