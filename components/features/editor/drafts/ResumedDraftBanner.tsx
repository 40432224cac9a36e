import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface ResumedDraftBannerProps {
  /** True if the draft holds changes to a stored memory. */
  isEdit: boolean;
  onStartNew: () => void;
  onDiscard: () => void;
}

export function ResumedDraftBanner({ isEdit, onStartNew, onDiscard }: ResumedDraftBannerProps): ReactNode {
  const { t } = useTranslation('editor');
  return (
    <Card variant="dashed" style={styles.card}>
      <Icon name="feather" tone="accent" />
      <View style={styles.body}>
        <Text variant="rowTitle">{t(isEdit ? 'drafts.changesResumed' : 'drafts.resumed')}</Text>
        <View style={styles.actions}>
          {!isEdit && <Button variant="text" label={t('drafts.startNew')} onPress={onStartNew} />}
          <Button variant="text" tone="secondary" label={t('drafts.discard')} onPress={onDiscard} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.iconGap, padding: 14, paddingBottom: 0 },
  body: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -spacing.sm },
});
