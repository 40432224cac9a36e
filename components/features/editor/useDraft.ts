import { useCallback, useRef, useState } from 'react';

import { autosaveDraft } from '@/store/draftWrites';
import { useAppDispatch } from '@/store/hooks';
import type { Draft, EditorSession } from '@/types/drafts';
import { hasUnsavedChanges } from '@/utils/drafts';

export interface DraftController {
  draft: Draft;
  hasChanges: boolean;
  /** `unchanged`: there is nothing to store. */
  autosaveStatus: 'unchanged' | 'stored' | 'failed';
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
  const [lastWrite, setLastWrite] = useState<DraftController['autosaveStatus']>(
    session.isDraftStored ? 'stored' : 'unchanged',
  );
  const latestDraft = useRef(draft);
  const isLocked = useRef(false);
  const hasChanges = hasUnsavedChanges(draft, session.memory);

  const updateDraft = useCallback(
    (changes: Partial<Draft>) => {
      if (isLocked.current) return;
      latestDraft.current = { ...latestDraft.current, ...changes };
      setDraft(latestDraft.current);
      dispatch(autosaveDraft(latestDraft.current, session.memory)).then(
        () => setLastWrite('stored'),
        () => setLastWrite('failed'),
      );
    },
    [dispatch, session.memory],
  );

  async function consumeDraft(operation: (draft: Draft) => Promise<boolean>): Promise<void> {
    if (isLocked.current) return;
    isLocked.current = true;
    isLocked.current = await operation(latestDraft.current);
  }

  return {
    draft,
    hasChanges,
    autosaveStatus: hasChanges ? lastWrite : 'unchanged',
    getDraft: () => latestDraft.current,
    updateDraft,
    consumeDraft,
    isLocked: () => isLocked.current,
  };
}
