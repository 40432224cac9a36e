import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useAppSelector } from '@/store/hooks';
import type { SyncStatus } from '@/store/slices/sync/syncStatus';
import type { SyncSummary } from '@/types/sync';

const STATUS_ICONS: Record<SyncStatus, IconName> = {
  off: 'cloud-off',
  signInRequired: 'log-in',
  paused: 'pause',
  offline: 'wifi-off',
  failed: 'cloud-off',
  syncing: 'refresh-cw',
  transferringPhotos: 'image',
  downloadOnly: 'download-cloud',
  rejected: 'alert-circle',
  upToDate: 'check',
};

interface PhotoProgressProps {
  jobName: 'uploads' | 'downloads';
  pendingCount: number;
}

function PhotoProgress({ jobName, pendingCount }: PhotoProgressProps): ReactNode {
  const { t } = useTranslation('sync');
  const { isRunning, completedCount } = useAppSelector((state) => state.sync.jobs[jobName]);
  if (!isRunning || pendingCount === 0) return null;

  const totalCount = completedCount + pendingCount;
  const label = t(`progress.${jobName}`, { position: completedCount + 1, totalCount });
  return (
    <View style={styles.progress}>
      <ProgressBar progress={completedCount / totalCount} label={label} style={styles.track} />
      <Text aria-hidden variant="caption" tone="inverseSecondary">
        {label}
      </Text>
    </View>
  );
}

export function SyncStatusCard({
  status,
  summary,
}: {
  status: SyncStatus;
  summary?: SyncSummary;
}): ReactNode {
  const { t } = useTranslation('sync');
  return (
    <Card variant="enamel" borderRadius={radii.group} style={styles.card}>
      <View accessible style={styles.heading}>
        <Medallion icon={STATUS_ICONS[status]} size={56} />
        <View style={styles.texts}>
          <Text variant="heading" tone="inverse">
            {t(`status.${status}.title`)}
          </Text>
          <Text variant="caption" tone="inverseSecondary">
            {t(`status.${status}.detail`)}
          </Text>
        </View>
      </View>
      <PhotoProgress jobName="uploads" pendingCount={summary?.pendingUploadCount ?? 0} />
      <PhotoProgress jobName="downloads" pendingCount={summary?.pendingDownloadCount ?? 0} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.screen },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, minHeight: 66 },
  texts: { flex: 1, gap: 2 },
  progress: { gap: spacing.sm },
  track: { backgroundColor: 'rgba(0, 0, 0, 0.4)' },
});
