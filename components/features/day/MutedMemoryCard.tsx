import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemoryCard } from '@/components/shared/MemoryCard';
import { useMemoryMuting } from '@/components/shared/useMemoryMuting';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import type { MemorySummary } from '@/types/journal';

import { DashedPromptCard } from './DashedPromptCard';

interface MutedMemoryCardProps {
  memory: MemorySummary;
  onPress: () => void;
}

/** Renders nothing of the memory, for screen readers either, until it is tapped. */
export function MutedMemoryCard({ memory, onPress }: MutedMemoryCardProps): ReactNode {
  const { t } = useTranslation(['day', 'memory']);
  const setMemoryMuted = useMemoryMuting();
  const [isRevealed, setIsRevealed] = useState(false);

  if (!isRevealed) {
    return (
      <DashedPromptCard
        icon="moon"
        iconTone="secondary"
        title={t('muted.title')}
        message={t('muted.show')}
        onPress={() => setIsRevealed(true)}
      />
    );
  }
  return (
    <View>
      <MemoryCard memory={memory} onPress={onPress} />
      <View style={styles.actions}>
        <Button
          variant="text"
          icon="rotate-ccw"
          label={t('memory:unmute.action')}
          onPress={() => void setMemoryMuted(memory.id, false)}
        />
        <Button
          variant="text"
          tone="secondary"
          icon="eye-off"
          label={t('muted.hide')}
          onPress={() => setIsRevealed(false)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: spacing.xs,
    marginBottom: -spacing.sm,
  },
});
