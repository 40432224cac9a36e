import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StaticDial } from '@/components/shared/dial/StaticDial';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useToday } from '@/hooks/useToday';
import { useGetSearchDateCountsQuery } from '@/store/api/searchEndpoints';
import type { SearchCriteria } from '@/types/search';
import { getMonthDay, getYear } from '@/utils/dates';
import { getMatchSeason, type MatchSeason } from '@/utils/search/season';

import { MatchSpokes } from './MatchSpokes';

const DIAL_SIZE = 152;
const SHORT_WINDOW_DIAL_SIZE = 124;

interface SeasonTextProps {
  season: MatchSeason;
  firstYear: number;
  lastYear: number;
}

function SeasonText({ season, firstYear, lastYear }: SeasonTextProps): ReactNode {
  const { t } = useTranslation('search');
  const { formatMonthDay, monthNames } = useDateFormatter();
  const countLabel = t('matchCount', { count: season.matchCount });
  useAnnouncement(countLabel);

  return (
    <View accessible style={styles.texts}>
      <Text variant="sectionLabel" tone="highlight">
        {countLabel}
      </Text>
      <Text variant="cardTitle" tone="inverse">
        {t(`season.${season.kind}`, {
          day: formatMonthDay(season.peakMonthDay),
          month: monthNames[season.firstMonthIndex],
          lastMonth: monthNames[season.lastMonthIndex],
        })}
      </Text>
      <Text variant="caption" tone="inverseSecondary">
        {firstYear === lastYear ? firstYear : t('yearRange', { firstYear, lastYear })}
      </Text>
    </View>
  );
}

/** Shows where in the year all matches fall. Its scan of the whole journal runs after the first page is shown. */
export function SeasonCard({ criteria }: { criteria: SearchCriteria }): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const dialSize = useIsShortWindow() ? SHORT_WINDOW_DIAL_SIZE : DIAL_SIZE;
  const { data: dateCounts, isError } = useGetSearchDateCountsQuery(criteria);
  const season = useMemo(() => (dateCounts?.length ? getMatchSeason(dateCounts) : null), [dateCounts]);
  if (isError) return null;

  return (
    <Card variant="enamel" borderRadius={radii.group} style={[styles.card, isLargeText && styles.stacked]}>
      <View aria-hidden>
        <StaticDial
          size={dialSize}
          dateCounts={undefined}
          monthDay={season?.peakMonthDay ?? getMonthDay(today)}
        />
        {season && <MatchSpokes dayCounts={season.dayCounts} monthDay={season.peakMonthDay} />}
      </View>
      {season && dateCounts && (
        <SeasonText
          season={season}
          firstYear={getYear(dateCounts[0]!.date)}
          lastYear={getYear(dateCounts.at(-1)!.date)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.lg },
  stacked: { flexDirection: 'column', alignItems: 'flex-start' },
  texts: { flexShrink: 1, gap: spacing.xs },
});
