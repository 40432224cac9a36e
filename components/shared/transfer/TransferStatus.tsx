import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TransferProgress } from '@/utils/transfer/types';

interface TransferStatusProps {
  picture: ReactNode;
  title: string;
  message: string;
  progress?: TransferProgress;
}

/** The centred picture and words of a transfer that is running or has ended. */
export function TransferStatus({ picture, title, message, progress }: TransferStatusProps): ReactNode {
  useAnnouncement(title);

  return (
    <View style={styles.status}>
      <View style={styles.picture}>{picture}</View>
      <Text role="heading" variant="memoryTitle" align="center">
        {title}
      </Text>
      {progress && (
        <ProgressBar
          label={title}
          progress={progress.completedCount / Math.max(1, progress.totalCount)}
          style={styles.progress}
        />
      )}
      <Text variant="note" tone="secondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'center', gap: spacing.xs },
  picture: { marginTop: spacing.sm, marginBottom: spacing.lg },
  progress: { marginVertical: spacing.md, marginHorizontal: spacing.screen },
});
