import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StaticDial } from '@/components/shared/dial/StaticDial';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useToday } from '@/hooks/useToday';
import { useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import { getMonthDay } from '@/utils/dates';

import { useIsShortScreen } from './useIsShortScreen';

/** The user's own dial and memory count, which show that a lapse has deleted nothing. */
export function KeptJournalCard(): ReactNode {
  const { t } = useTranslation(['premium', 'transfer']);
  const today = useToday();
  const isLargeText = useIsLargeText();
  const dialSize = useIsShortScreen() ? 104 : 136;
  const { data: dateCounts } = useGetDateCountsQuery();
  const memoryCount = dateCounts?.reduce((sum, { personalCount }) => sum + personalCount, 0) ?? 0;
  return (
    <Card accessible variant="enamel" borderRadius={radii.group} style={styles.card}>
      {!isLargeText && <StaticDial size={dialSize} dateCounts={dateCounts} monthDay={getMonthDay(today)} />}
      <View style={styles.texts}>
        {memoryCount > 0 && (
          <Text variant="sectionLabel" tone="highlight">
            {t('transfer:memoryCount', { count: memoryCount })}
          </Text>
        )}
        <Text variant="cardTitle" tone="inverse">
          {t('lapse.keptTitle')}
        </Text>
        <Text variant="caption" tone="inverseSecondary">
          {t('lapse.keptDetail')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
});
