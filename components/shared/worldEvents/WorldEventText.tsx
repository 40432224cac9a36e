import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import type { WorldEvent } from '@/types/worldEvents';

export const EVENT_YEAR_WIDTH = 62;

/** An event's year, in its category's colour, beside its sentence. */
export function WorldEventText({ event }: { event: WorldEvent }): ReactNode {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const language = useAppSelector((state) => state.settings.language);
  return (
    <View accessible accessibilityLanguage={language} style={[styles.container, !isLargeText && styles.row]}>
      <Text variant="heading" style={[styles.year, { color: colors.category[event.category] }]}>
        {event.year}
      </Text>
      <Text variant="cardNote" style={styles.sentence}>
        {event.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
  row: { flexDirection: 'row' },
  year: { minWidth: EVENT_YEAR_WIDTH, flexShrink: 0, paddingRight: spacing.xs, fontSize: 20, lineHeight: 25 },
  sentence: { flexShrink: 1 },
});
