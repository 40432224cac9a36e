import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { showToast } from '@/components/ui/Toast';

import type { DraftController } from './useDraft';

interface CloseGuardProps {
  controller: DraftController;
  isImporting: boolean;
}

/** Asks before closing the Editor if that would lose something, and otherwise says that the draft is kept. */
export function CloseGuard({ controller, isImporting }: CloseGuardProps): ReactNode {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const { draft, hasChanges, autosaveStatus, isLocked } = controller;
  const hasAutosaveFailed = autosaveStatus === 'failed';

  usePreventRemove(hasChanges || isImporting, ({ data: { action } }) => {
    const isUserLeaving = navigation.isFocused() && !isLocked();
    if (isUserLeaving && (hasAutosaveFailed || isImporting)) {
      setBlockedAction(action);
      return;
    }
    if (isUserLeaving) showToast({ message: t(draft.baseVersion ? 'close.changesKept' : 'close.draftKept') });
    navigation.dispatch(action);
  });

  function confirmClose(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmationSheet
      isVisible={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title={t('close.title')}
      message={t(hasAutosaveFailed ? 'close.autosaveFailed' : 'close.importing')}
      confirmLabel={t('close.confirm')}
      cancelLabel={t('close.cancel')}
      isDestructive
      onConfirm={confirmClose}
    />
  );
}
