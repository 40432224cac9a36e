import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { usePaywall } from '@/hooks/usePaywall';
import { useResolveConflictMutation, useUndoConflictResolutionMutation } from '@/store/api/syncEndpoints';
import type { ConflictChoice, ConflictDetails, ConflictResolution, MemoryVersion } from '@/types/sync';

import { VersionCard } from './VersionCard';

interface ConflictSheetProps {
  conflict: ConflictDetails;
  /** Null if the memory is deleted. */
  currentVersion: MemoryVersion | null;
  isVisible: boolean;
  onClose: () => void;
}

/** Compares a conflict with the current version, and restores or discards it with Undo. */
export function ConflictSheet({
  conflict,
  currentVersion,
  isVisible,
  onClose,
}: ConflictSheetProps): ReactNode {
  const { t } = useTranslation(['sync', 'common']);
  const { openPaywall } = usePaywall();
  const getErrorMessage = useErrorMessage();
  const [resolveConflict, { isLoading }] = useResolveConflictMutation();
  const [undoResolution] = useUndoConflictResolutionMutation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [needsPaywall, setNeedsPaywall] = useState(false);

  async function undoChoice(resolution: ConflictResolution): Promise<void> {
    const { error } = await undoResolution(resolution);
    if (error) showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  async function applyChoice(choice: ConflictChoice): Promise<void> {
    const { data: outcome, error } = await resolveConflict({ conflictId: conflict.id, choice });
    setErrorMessage(error && getErrorMessage(error));
    if (error) return;
    setNeedsPaywall(outcome === 'limitReached');
    onClose();
    if (typeof outcome === 'string') return;
    showToast({
      message: t(`conflict.done.${choice}`),
      tone: 'success',
      action: { label: t('common:actions.undo'), onPress: () => void undoChoice(outcome) },
    });
  }

  function openPendingPaywall(): void {
    if (needsPaywall) openPaywall({ feature: 'unlimitedMemories', date: conflict.version.date });
    setNeedsPaywall(false);
  }

  const getChoiceProps = (choice: ConflictChoice) => ({
    label: t(`conflict.choices.${choice}`),
    isDisabled: isLoading,
    onPress: () => void applyChoice(choice),
  });

  const footer = (
    <>
      {errorMessage && <Notice tone="error" message={errorMessage} />}
      <Button {...getChoiceProps('restore')} />
      <View style={styles.secondaryChoices}>
        {currentVersion && (
          <Button variant="secondary" isCompact style={styles.choice} {...getChoiceProps('keepBoth')} />
        )}
        <Button
          variant="secondary"
          tone="accent"
          isCompact
          style={styles.choice}
          {...getChoiceProps('discard')}
        />
      </View>
    </>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={openPendingPaywall}
      title={t('conflict.sheetTitle')}
      subtitle={t(currentVersion ? 'conflict.sheetSubtitle' : 'conflict.orphanedSubtitle')}
      footer={footer}
    >
      <VersionCard version={conflict.version} />
      {currentVersion && <VersionCard version={currentVersion} isCurrent />}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  secondaryChoices: { flexDirection: 'row', gap: spacing.sm },
  choice: { flex: 1 },
});
