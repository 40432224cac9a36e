import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Medallion } from '@/components/ui/Medallion';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { usePaywall } from '@/hooks/usePaywall';
import { useGetOccupyingMemoryQuery } from '@/store/api/draftEndpoints';
import type { Draft } from '@/types/drafts';
import type { MemoryDetails } from '@/types/journal';

const THUMBNAIL_SIZE = 44;

interface FreeLimitNoticeProps {
  draft: Draft;
  memory: MemoryDetails | null;
  onAddToMemory?: (memoryId: string) => void;
}

/** Shows a free user, before Save, the memory that the draft's date already has, and the ways to continue. */
export function FreeLimitNotice({ draft, memory, onAddToMemory }: FreeLimitNoticeProps): ReactNode {
  const { t } = useTranslation('editor');
  const getMemoryTitle = useMemoryTitle();
  const { isPremium, openPaywall } = usePaywall();
  const isLimited = !isPremium && memory?.kind !== 'event' && memory?.date !== draft.date;
  const { currentData: occupyingMemory } = useGetOccupyingMemoryQuery(
    isLimited ? { date: draft.date, draftId: draft.id } : skipToken,
  );
  useAnnouncement(occupyingMemory ? t('freeLimit.title') : undefined);
  if (!occupyingMemory) return null;

  const [photo] = occupyingMemory.photos;
  return (
    <Card variant="enamel" style={styles.card}>
      <View accessible style={styles.summary}>
        {photo ? (
          <PhotoFrame borderWidth={3} tilt={-3} style={styles.print}>
            <MemoryPhoto photo={photo} />
          </PhotoFrame>
        ) : (
          <Medallion icon="bookmark" size={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="captionStrong" tone="highlight">
            {t('freeLimit.title')}
          </Text>
          <Text variant="rowTitle" tone="inverse" numberOfLines={1}>
            {getMemoryTitle(occupyingMemory)}
          </Text>
        </View>
      </View>
      <Text variant="caption" tone="inverseSecondary">
        {t(memory ? 'freeLimit.moveMessage' : 'freeLimit.addMessage')}
      </Text>
      <View style={styles.actions}>
        {memory === null && onAddToMemory && (
          <Button
            variant="text"
            tone="inverse"
            label={t('freeLimit.add')}
            onPress={() => onAddToMemory(occupyingMemory.id)}
          />
        )}
        <Button
          variant="text"
          tone="highlight"
          icon="sparkles"
          label={t('freeLimit.keepBoth')}
          onPress={() => openPaywall({ feature: 'unlimitedMemories', date: draft.date })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap, marginBottom: spacing.md },
  print: { width: THUMBNAIL_SIZE },
  texts: { flex: 1, gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -spacing.sm,
  },
});
