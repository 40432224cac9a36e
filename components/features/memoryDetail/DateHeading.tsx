import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createThemedStyles } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/dates';
import { hasKnownWeekday, parseDate } from '@/utils/dates';

/** A tear-off calendar leaf, which heads a memory that has no photo. */
export function DateHeading({ date }: { date: LocalDate }): ReactNode {
  const styles = useStyles();
  const { formatDate, formatWeekday, shortMonthNames } = useDateFormatter();
  const parsedDate = parseDate(date);
  return (
    <View style={styles.heading}>
      <View aria-hidden style={styles.leaf}>
        <Text
          variant="sectionLabel"
          tone="inverse"
          align="center"
          allowFontScaling={false}
          style={styles.month}
        >
          {shortMonthNames[parsedDate.month()]}
        </Text>
        <Text variant="title" tone="onBrass" align="center" allowFontScaling={false} style={styles.day}>
          {parsedDate.date()}
        </Text>
      </View>
      <View style={styles.texts}>
        {hasKnownWeekday(date) && (
          <Text variant="sectionLabel" tone="secondary">
            {formatWeekday(date)}
          </Text>
        )}
        <Text variant="cardTitle">{formatDate(date)}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, spacing }) => ({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.sm },
  leaf: {
    width: 68,
    borderRadius: 6,
    backgroundColor: colors.print,
    boxShadow: shadows.print,
    transform: [{ rotate: '-3deg' }],
  },
  month: {
    paddingVertical: 3,
    borderTopLeftRadius: 6,
    borderTopRightRadius: 6,
    backgroundColor: colors.lacquer,
  },
  day: { paddingVertical: spacing.xs },
  texts: { flex: 1, gap: 2 },
}));
