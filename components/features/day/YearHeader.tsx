import type { ReactNode } from 'react';
import { View } from 'react-native';

import { YearsAgoBadge } from '@/components/shared/YearsAgoBadge';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/dates';
import { getMonthDay, getYear, hasKnownWeekday, LEAP_DAY } from '@/utils/dates';

export function YearHeader({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const { formatWeekday } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const hasRoomForWeekday = !isLargeText && getMonthDay(date) !== LEAP_DAY;
  return (
    <View testID={`year-header-${date}`} style={styles.header}>
      <Text role="heading" variant="heading">
        {getYear(date)}
      </Text>
      <View style={styles.middle}>
        {hasRoomForWeekday && hasKnownWeekday(date) && (
          <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.weekday}>
            {formatWeekday(date)}
          </Text>
        )}
        <View style={styles.rule} />
      </View>
      <YearsAgoBadge date={date} style={styles.badges} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: 6, marginBottom: 10 },
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: 3,
    overflow: 'hidden',
  },
  weekday: { flexShrink: 1 },
  rule: { flex: 1, height: 1, backgroundColor: colors.borderStrong, opacity: 0.5 },
  badges: { justifyContent: 'flex-end' },
}));
