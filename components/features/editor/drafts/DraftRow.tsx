import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemoryRow } from '@/components/shared/MemoryRow';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { useDiscardDraftMutation } from '@/store/api/draftEndpoints';
import type { Draft } from '@/types/drafts';
import { summarizeDraft } from '@/utils/drafts';

interface DraftRowProps {
  draft: Draft;
  onResume: () => void;
  onDiscarded?: () => void;
}

/** Confirms discarding inside the row, because the list is already in a sheet. */
export function DraftRow({ draft, onResume, onDiscarded }: DraftRowProps): ReactNode {
  const { t } = useTranslation(['editor', 'common']);
  const getMemoryTitle = useMemoryTitle();
  const [discardDraft, { isError }] = useDiscardDraftMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const summary = summarizeDraft(draft);

  async function confirmDiscard(): Promise<void> {
    const { error } = await discardDraft(draft.id);
    if (!error) onDiscarded?.();
  }

  return (
    <View style={styles.row}>
      <MemoryRow
        memory={summary}
        onPress={onResume}
        trailing={
          <IconButton
            icon="trash-2"
            variant="plain"
            tone={isConfirming ? 'accent' : 'secondary'}
            label={t('drafts.discardNamed', { title: getMemoryTitle(summary) })}
            onPress={() => setIsConfirming(!isConfirming)}
          />
        }
      >
        {draft.baseVersion && (
          <Text variant="caption" tone="accent">
            {t('drafts.unsavedChanges')}
          </Text>
        )}
      </MemoryRow>
      {isConfirming && (
        <View style={styles.confirmation}>
          <Button
            isCompact
            variant="secondary"
            label={t('discard.cancel')}
            onPress={() => setIsConfirming(false)}
          />
          <Button
            isCompact
            variant="destructive"
            label={t('discard.confirm')}
            onPress={() => void confirmDiscard()}
          />
        </View>
      )}
      {isError && <Notice tone="error" message={t('common:errors.unknown')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs, paddingLeft: spacing.card, paddingRight: spacing.sm },
  confirmation: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    padding: spacing.sm,
  },
});
