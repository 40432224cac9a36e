import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { createThemedStyles } from '@/hooks/useTheme';
import type { MonthDay } from '@/types/dates';

/** A card with a newspaper's masthead. */
export function WorldEventsCard({
  monthDay,
  children,
}: {
  monthDay: MonthDay;
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation('worldEvents');
  const styles = useStyles();
  const { formatMonthDay } = useDateFormatter();
  return (
    <Card borderRadius={radii.stamp}>
      <View style={styles.header}>
        <Text role="heading" variant="heading" align="center">
          {t('title')}
        </Text>
        <Text variant="sectionLabel" tone="secondary" align="center">
          {t('onDate', { date: formatMonthDay(monthDay) })}
        </Text>
      </View>
      <View style={styles.doubleRule} />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { gap: 2, paddingBottom: spacing.sm },
  doubleRule: { height: 5, borderTopWidth: 2, borderBottomWidth: 1, borderColor: colors.borderStrong },
}));
