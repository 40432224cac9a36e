import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { Tone } from '@/components/ui/tones';
import { useToday } from '@/hooks/useToday';
import { useYearsAgoLabel } from '@/hooks/useYearsAgoLabel';
import type { LocalDate } from '@/types/dates';
import { getMonthDay, getYear, isLeapYear, LEAP_DAY } from '@/utils/dates';

interface YearsAgoBadgeProps {
  date: LocalDate;
  tone?: Tone;
  allowFontScaling?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Stamps a memory's age. In a common year, a 02-29 memory also gets the leap-day tag. */
export function YearsAgoBadge({ date, tone, allowFontScaling, style }: YearsAgoBadgeProps): ReactNode {
  const { t } = useTranslation('memory');
  const getYearsAgoLabel = useYearsAgoLabel();
  const today = useToday();
  const hasLeapDayTag = getMonthDay(date) === LEAP_DAY && !isLeapYear(getYear(today));
  return (
    <View style={[styles.badges, style]}>
      <Badge label={getYearsAgoLabel(date)} tone={tone} allowFontScaling={allowFontScaling} />
      {hasLeapDayTag && (
        <Badge label={t('leapDay')} tone={tone ?? 'success'} allowFontScaling={allowFontScaling} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
