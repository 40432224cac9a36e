import { useCallback, useRef, useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { autosaveDraft } from '@/store/draftWrites';
import { useAppDispatch } from '@/store/hooks';
import type { Draft, EditorSession } from '@/types/drafts';
import { applyDraftChanges, hasUnsavedChanges } from '@/utils/drafts';

/** The status stays `pending` this long after an edit, so that it does not flicker during typing. */
const TYPING_PAUSE_MS = 600;

export interface DraftController {
  draft: Draft;
  hasChanges: boolean;
  /** `unchanged`: there is nothing to store. */
  autosaveStatus: 'unchanged' | 'pending' | 'stored' | 'failed';
  /** Returns the latest draft, for callbacks that outlive a render. */
  getDraft(): Draft;
  /** Applies `changes` and stores the draft. Does nothing while the draft is locked. */
  updateDraft(changes: Partial<Draft>): void;
  /**
   * Runs `operation`, which saves, moves or discards the draft, unless one is running or has consumed it. The
   * draft stays locked if `operation` resolves to true, so that no late edit stores it again.
   */
  consumeDraft(operation: (draft: Draft) => Promise<boolean>): Promise<void>;
  isLocked(): boolean;
}

/** Holds the Editor's content and stores every change. The database runs the writes in order. */
export function useDraft(session: EditorSession): DraftController {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState(session.draft);
  const [lastWrite, setLastWrite] = useState({ draft, hasFailed: false });
  const isTyping = useDebouncedValue(draft, TYPING_PAUSE_MS) !== draft;
  const latestDraft = useRef(draft);
  const isLocked = useRef(false);
  const hasChanges = hasUnsavedChanges(draft, session.memory);

  const updateDraft = useCallback(
    (changes: Partial<Draft>) => {
      if (isLocked.current) return;
      const nextDraft = applyDraftChanges(latestDraft.current, changes);
      latestDraft.current = nextDraft;
      setDraft(nextDraft);
      dispatch(autosaveDraft(nextDraft, session.memory)).then(
        () => setLastWrite({ draft: nextDraft, hasFailed: false }),
        () => setLastWrite({ draft: nextDraft, hasFailed: true }),
      );
    },
    [dispatch, session.memory],
  );

  async function consumeDraft(operation: (draft: Draft) => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    isLocked.current = await operation(latestDraft.current);
  }

  function getAutosaveStatus(): DraftController['autosaveStatus'] {
    if (!hasChanges) return 'unchanged';
    if (lastWrite.hasFailed) return 'failed';
    return isTyping || lastWrite.draft !== draft ? 'pending' : 'stored';
  }

  return {
    draft,
    hasChanges,
    autosaveStatus: getAutosaveStatus(),
    getDraft: () => latestDraft.current,
    updateDraft,
    consumeDraft,
    isLocked: () => isLocked.current,
  };
}
