import type { LocalDate, Timestamp } from '@/types/dates';
import type { Draft, EditorSession } from '@/types/drafts';
import {
  createBlankDraft,
  createDraftFromMemory,
  findResumableDraft,
  mergeDrafts,
  parseDraft,
} from '@/utils/drafts';

import { refreshFavourites } from './draftAttachments';
import { getMemory } from './memoryQueries';
import type { SqlExecutor, SqlValue } from './types';

export interface SessionRequest {
  /** The memory or the draft to open. */
  id?: string;
  /** The preset date of a new memory. */
  date?: LocalDate;
  /** Starts a new memory even if a draft could be resumed. */
  isBlank?: boolean;
  /** The id that a new memory gets. */
  blankId: string;
}

async function selectDrafts(executor: SqlExecutor, clause: string, parameters: SqlValue[]): Promise<Draft[]> {
  const rows = await executor.getAllAsync<{ content: string }>(
    `SELECT content FROM drafts ${clause}`,
    parameters,
  );
  return rows.map((row) => parseDraft(row.content));
}

/** Returns the drafts, latest first. A draft whose memory was deleted afterwards returns when that is restored. */
export function getDrafts(executor: SqlExecutor): Promise<Draft[]> {
  return selectDrafts(
    executor,
    `WHERE NOT EXISTS (SELECT 1 FROM memories
                       WHERE id = drafts.id AND retainedUntil IS NOT NULL AND deletedAt >= drafts.updatedAt)
     ORDER BY updatedAt DESC, rowid DESC`,
    [],
  );
}

export async function writeDraft(executor: SqlExecutor, draft: Draft, now: Timestamp): Promise<void> {
  await executor.runAsync('INSERT OR REPLACE INTO drafts (id, content, updatedAt) VALUES (?, ?, ?)', [
    draft.id,
    JSON.stringify(draft),
    now,
  ]);
}

export async function deleteDraft(executor: SqlExecutor, draftId: string): Promise<void> {
  await executor.runAsync('DELETE FROM drafts WHERE id = ?', [draftId]);
}

async function loadSessionById(executor: SqlExecutor, id: string): Promise<EditorSession | null> {
  const [storedDraft] = await selectDrafts(executor, 'WHERE id = ?', [id]);
  const memory = await getMemory(executor, id);
  if (storedDraft)
    return { draft: await refreshFavourites(executor, storedDraft), memory, isDraftStored: true };
  return memory && { draft: createDraftFromMemory(memory), memory, isDraftStored: false };
}

/** Returns what the Editor opens, or null if `request.id` matches neither a draft nor a live memory. */
export async function loadSession(
  executor: SqlExecutor,
  request: SessionRequest,
  today: LocalDate,
): Promise<EditorSession | null> {
  if (request.id) return loadSessionById(executor, request.id);
  const resumable = request.isBlank ? undefined : findResumableDraft(await getDrafts(executor), request.date);
  if (resumable) return loadSessionById(executor, resumable.id);
  const draft = createBlankDraft(request.blankId, request.date ?? today);
  return { draft, memory: null, isDraftStored: false };
}

/** Moves the content of `source` into the draft of the memory `memoryId`. */
export async function moveDraftIntoMemory(
  transaction: SqlExecutor,
  source: Draft,
  memoryId: string,
  now: Timestamp,
): Promise<void> {
  const target = await loadSessionById(transaction, memoryId);
  if (!target) throw new Error(`memoryId ${memoryId} matches no live memory`);
  await writeDraft(transaction, mergeDrafts(target.draft, source), now);
  await deleteDraft(transaction, source.id);
}
