import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { materialColors } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Says that the results are partial. `progress` is the searched fraction of the journal. */
export function SearchProgressCard({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation('search', { keyPrefix: 'partial' });
  useAnnouncement(t('title'));
  return (
    <Card variant="enamel" borderRadius={radii.group} style={styles.card}>
      <View accessible style={styles.texts}>
        <Text variant="cardTitle" tone="inverse">
          {t('title')}
        </Text>
        <Text variant="caption" tone="inverseSecondary">
          {t('message')}
        </Text>
      </View>
      <ProgressBar progress={progress} label={t('title')} style={styles.track} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.lg },
  texts: { gap: spacing.xs },
  track: { backgroundColor: materialColors.enamelInset, boxShadow: 'none' },
});
