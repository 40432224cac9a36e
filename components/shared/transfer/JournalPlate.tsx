import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { materialColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';

const CHART_HEIGHT = 56;
const MIN_BAR_HEIGHT = 3;
const MIN_BAR_COUNT = 4;
const MAX_BAR_COUNT = 30;

interface JournalPlateProps {
  stamp: string;
  headline: string;
  photoCount: number;
  countsByYear: ReadonlyMap<number, number>;
}

/** An enamel plate that sums up a journal, with one bar for each year. */
export function JournalPlate({ stamp, headline, photoCount, countsByYear }: JournalPlateProps): ReactNode {
  const { t } = useTranslation('transfer');
  const firstYear = Math.min(...countsByYear.keys());
  const lastYear = Math.max(...countsByYear.keys());
  const years = firstYear < lastYear ? t('yearRange', { firstYear, lastYear }) : String(firstYear);
  const details = [countsByYear.size > 0 && years, photoCount > 0 && t('photoCount', { count: photoCount })];

  return (
    <Card accessible variant="enamel" borderRadius={radii.group} style={styles.plate}>
      <Badge label={stamp} tone="highlight" style={styles.stamp} />
      <Text variant="memoryTitle" tone="inverse">
        {headline}
      </Text>
      {details.some(Boolean) && (
        <Text variant="subtitle" tone="inverseSecondary">
          {details.filter(Boolean).join(' · ')}
        </Text>
      )}
      {lastYear - firstYear + 1 >= MIN_BAR_COUNT && (
        <YearChart countsByYear={countsByYear} firstYear={firstYear} lastYear={lastYear} />
      )}
    </Card>
  );
}

interface YearChartProps extends Pick<JournalPlateProps, 'countsByYear'> {
  firstYear: number;
  lastYear: number;
}

/** As on the dial, years beyond the last 30 share the first position. */
function YearChart({ countsByYear, firstYear, lastYear }: YearChartProps): ReactNode {
  const barCount = Math.min(lastYear - firstYear + 1, MAX_BAR_COUNT);
  const barValues = Array<number>(barCount).fill(0);
  for (const [year, count] of countsByYear)
    barValues[Math.max(0, barCount - 1 - (lastYear - year))]! += count;
  const maxValue = Math.max(...barValues);

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.bars}>
        {barValues.map((value, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              value === 0 && styles.emptyBar,
              { height: Math.max(MIN_BAR_HEIGHT, (value / maxValue) * CHART_HEIGHT) },
            ]}
          />
        ))}
      </View>
      <View style={styles.axis}>
        {[firstYear, lastYear].map((year) => (
          <Text key={year} variant="badge" tone="inverseSecondary">
            {year}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { padding: spacing.screen, gap: 2 },
  stamp: { marginBottom: spacing.sm },
  chart: { gap: spacing.sm, marginTop: spacing.lg },
  bars: {
    height: CHART_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: materialColors.highlight,
  },
  emptyBar: { opacity: 0.25 },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
