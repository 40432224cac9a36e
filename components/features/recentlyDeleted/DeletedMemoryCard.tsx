import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemoryRow } from '@/components/shared/MemoryRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { DELETED_RETENTION_DAYS } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { DAY_MS } from '@/constants/time';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import type { DeletedMemory } from '@/services/database/deletedMemoryQueries';
import type { Timestamp } from '@/types/dates';

const URGENT_DAY_COUNT = 3;

interface DeletedMemoryCardProps {
  memory: DeletedMemory;
  now: Timestamp;
  onRestore: () => void;
  onPurge: () => void;
}

export function DeletedMemoryCard({ memory, now, onRestore, onPurge }: DeletedMemoryCardProps): ReactNode {
  const { t } = useTranslation('recentlyDeleted');
  const title = useMemoryTitle()(memory);
  const excerpt = memory.excerpt.trim();
  const dayCount = Math.min(
    Math.max(Math.ceil((memory.retainedUntil - now) / DAY_MS), 1),
    DELETED_RETENTION_DAYS,
  );

  return (
    <Card style={styles.card}>
      <MemoryRow memory={memory}>
        <Badge
          label={t('daysLeft', { count: dayCount })}
          tone={dayCount <= URGENT_DAY_COUNT ? 'accent' : 'secondary'}
          style={styles.badge}
        />
      </MemoryRow>
      {excerpt !== '' && excerpt !== title && (
        <Text variant="cardNote" tone="secondary" numberOfLines={2}>
          {excerpt}
        </Text>
      )}
      <Separator style={styles.separator} />
      <View style={styles.actions}>
        <Button
          variant="text"
          tone="secondary"
          label={t('purge.action')}
          aria-label={t('purge.actionFor', { title })}
          onPress={onPurge}
        />
        <Button
          variant="text"
          icon="rotate-ccw"
          label={t('restore')}
          aria-label={t('restoreFor', { title })}
          onPress={onRestore}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  badge: { alignSelf: 'flex-start', marginTop: spacing.xs },
  separator: { marginTop: spacing.sm },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
});
