import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { showToast } from '@/components/ui/Toast';
import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT, MAX_TITLE_LENGTH } from '@/constants/limits';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import { usePaywall } from '@/hooks/usePaywall';
import { useToday } from '@/hooks/useToday';
import {
  useCommitDraftMutation,
  useDiscardDraftMutation,
  useMoveDraftIntoMemoryMutation,
} from '@/store/api/draftEndpoints';
import type { Draft } from '@/types/drafts';
import type { MemoryDetails } from '@/types/journal';
import { findDraftError, hasContent, hasUnsavedChanges } from '@/utils/drafts';
import type { OperationError } from '@/utils/errors';

import type { DraftController } from './useDraft';

const LIMITS = { titleLimit: MAX_TITLE_LENGTH, noteLimit: MAX_NOTE_LENGTH, photoLimit: MAX_PHOTO_COUNT };

interface DraftActions {
  isSaving: boolean;
  /** Why the last action failed, until the next edit, or else why the draft cannot be saved. */
  failureMessage: string | null;
  saveDraft(): void;
  /** Discards the draft, then shows the stored memory or a blank form. */
  discardDraft(): void;
  /** Moves the draft's content into the memory `memoryId` and opens that. */
  addToMemory(memoryId: string): void;
}

export function useDraftActions(
  { draft: currentDraft, consumeDraft }: DraftController,
  memory: MemoryDetails | null,
  onOpenSession: (id?: string) => void,
): DraftActions {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const haptics = useHaptics();
  const today = useToday();
  const { formatDate } = useDateFormatter();
  const { openPaywall } = usePaywall();
  const [commit, { isLoading: isSaving }] = useCommitDraftMutation();
  const [discard] = useDiscardDraftMutation();
  const [moveIntoMemory] = useMoveDraftIntoMemoryMutation();
  const [failure, setFailure] = useState<{ draft: Draft; code: OperationError['code'] } | null>(null);

  function reportWriteError(draft: Draft, error: { code?: string }): false {
    setFailure({ draft, code: error.code === 'storageFull' ? 'storageFull' : 'unknown' });
    return false;
  }

  function announceNewMemory({ id, date }: Draft): void {
    showToast({
      message: t('saved', { date: formatDate(date) }),
      tone: 'success',
      action: { label: t('viewSaved'), onPress: () => navigation.navigate('MemoryDetail', { memoryId: id }) },
    });
  }

  function saveDraft(): void {
    void consumeDraft(async (draft) => {
      if (findDraftError(draft, memory, today)) return false;

      setFailure(null);
      Keyboard.dismiss();
      // Committing unedited content would undo an edit that has synced since the Editor opened.
      if (memory && !hasUnsavedChanges(draft, memory)) {
        navigation.goBack();
        return true;
      }
      const { data: outcome, error } = await commit(draft);
      if (error) return reportWriteError(draft, error);
      if (outcome === 'limitReached') {
        openPaywall({ feature: 'unlimitedMemories', date: draft.date }, saveDraft);
        return false;
      }
      haptics.play('success');
      navigation.goBack();
      if (!memory) announceNewMemory(draft);
      return true;
    });
  }

  function discardDraft(): void {
    void consumeDraft(async (draft) => {
      const { error } = await discard(draft.id);
      if (error) return reportWriteError(draft, error);
      onOpenSession(memory?.id);
      return true;
    });
  }

  function addToMemory(memoryId: string): void {
    void consumeDraft(async (draft) => {
      const error = hasContent(draft) && (await moveIntoMemory({ draft, memoryId })).error;
      if (error) return reportWriteError(draft, error);
      onOpenSession(memoryId);
      return true;
    });
  }

  const errorCode =
    failure?.draft === currentDraft ? failure.code : findDraftError(currentDraft, memory, today);
  const failureMessage = errorCode && t(`errors.${errorCode}`, LIMITS);
  return { isSaving, failureMessage, saveDraft, discardDraft, addToMemory };
}
