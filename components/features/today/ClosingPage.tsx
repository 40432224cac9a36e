import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedArea } from '@/components/layout/FittedArea';
import { StaticDial } from '@/components/shared/dial/StaticDial';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useToday } from '@/hooks/useToday';
import { useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import { getMonthDay, getYear } from '@/utils/dates';

const MIN_DIAL_HEIGHT = 200;

/** The end of the sequence: today on the dial, and an invitation to write unless `isTodayWritten`. */
export function ClosingPage({ isTodayWritten }: { isTodayWritten: boolean }): ReactNode {
  const { t } = useTranslation('wheel');
  const today = useToday();
  const { data: dateCounts } = useGetDateCountsQuery();
  const textKey = isTodayWritten ? 'written' : 'invitation';
  return (
    <>
      <FittedArea minHeight={MIN_DIAL_HEIGHT}>
        {({ width, height }) => (
          <StaticDial
            size={Math.min(width, height - spacing.xl)}
            dateCounts={dateCounts}
            monthDay={getMonthDay(today)}
            caption={String(getYear(today))}
          />
        )}
      </FittedArea>
      <View style={styles.texts}>
        <Text role="heading" variant="title" tone="inverse" align="center">
          {t(`sequence.${textKey}.title`)}
        </Text>
        <Text variant="note" tone="inverseSecondary" align="center">
          {t(`sequence.${textKey}.message`)}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.sm, paddingBottom: spacing.lg },
});
