import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Medallion } from '@/components/ui/Medallion';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';

const EXAMPLE_YEAR_COUNT = 5;

/** An example of a reminder on the lock screen at `timeLabel`. Decorative. */
export function ReminderPreview({ timeLabel }: { timeLabel: string }): ReactNode {
  const { t } = useTranslation('reminders');
  return (
    <Card aria-hidden variant="enamel" borderRadius={radii.group} style={styles.lockScreen}>
      <Text variant="memoryTitle" tone="highlight" align="center" allowFontScaling={false}>
        {timeLabel}
      </Text>
      <Card style={styles.notification}>
        <Medallion icon="dial" size={36} />
        <View style={styles.texts}>
          <Text variant="captionStrong" allowFontScaling={false}>
            {t('notification.title', { count: EXAMPLE_YEAR_COUNT })}
          </Text>
          <Text variant="caption" tone="secondary" allowFontScaling={false}>
            {t('notification.body')}
          </Text>
        </View>
      </Card>
    </Card>
  );
}

const styles = StyleSheet.create({
  lockScreen: { gap: spacing.sm, padding: spacing.md },
  notification: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap, padding: spacing.md },
  texts: { flex: 1 },
});
