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
import { useGetMatchCountsQuery } from '@/store/api/searchEndpoints';
import type { MatchCount, SearchPage } from '@/types/search';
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

/** Returns the counts in date order. A search with more than one page needs a scan of the whole journal for them. */
function useMatchCounts({ criteria, results, nextCursor }: SearchPage): {
  matchCounts: MatchCount[] | undefined;
  isError: boolean;
} {
  const hasAllMatches = nextCursor === null;
  const { data, isError } = useGetMatchCountsQuery(criteria, { skip: hasAllMatches });
  const pageCounts = useMemo(
    () => results.map(({ memory }) => ({ date: memory.date, count: 1 })).reverse(),
    [results],
  );
  return hasAllMatches ? { matchCounts: pageCounts, isError: false } : { matchCounts: data, isError };
}

/** Shows where in the year all matches fall. */
export function SeasonCard({ firstPage }: { firstPage: SearchPage }): ReactNode {
  const today = useToday();
  const isLargeText = useIsLargeText();
  const dialSize = useIsShortWindow() ? SHORT_WINDOW_DIAL_SIZE : DIAL_SIZE;
  const { matchCounts, isError } = useMatchCounts(firstPage);
  const season = useMemo(() => (matchCounts?.length ? getMatchSeason(matchCounts) : null), [matchCounts]);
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
      {season && matchCounts && (
        <SeasonText
          season={season}
          firstYear={getYear(matchCounts[0]!.date)}
          lastYear={getYear(matchCounts.at(-1)!.date)}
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
