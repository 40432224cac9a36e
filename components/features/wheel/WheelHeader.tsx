import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { MonthDay } from '@/types/dates';
import { buildDate, isLocalDate } from '@/utils/dates';

const MAX_FONT_SCALE = 1.2;

interface WheelHeaderProps {
  monthDay: MonthDay;
  year: number;
  onTodayPress: () => void;
}

/** The title, under the weekday that `monthDay` has in `year`. */
export function WheelHeader({ monthDay, year, onTodayPress }: WheelHeaderProps): ReactNode {
  const { t } = useTranslation('wheel');
  const { formatWeekday } = useDateFormatter();
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const date = buildDate(year, monthDay);
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text
          variant="sectionLabel"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {isLocalDate(date) ? `${formatWeekday(date)} · ${year}` : t('header.leapDay')}
        </Text>
        <Text
          role="heading"
          variant="memoryTitle"
          adjustsFontSizeToFit
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.title}
        >
          {t('header.title')}
        </Text>
      </View>
      {isLargeText ? (
        <IconButton icon="calendar" label={t('header.today')} onPress={onTodayPress} />
      ) : (
        <Chip label={t('header.today')} onPress={onTodayPress} />
      )}
      <IconButton icon="search" label={t('header.search')} onPress={() => navigation.navigate('Search')} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  title: { fontSize: 30, lineHeight: 36 },
});
