import type { Draft } from '@/types/drafts';
import type { MemoryInput, Place, SaveOutcome, Song, Stored, StoredMemory } from '@/types/journal';
import { createConflict } from '@/utils/versions';

import { deleteUnusedCurrentPlaces } from './currentPlaces';
import type { Table } from './defineTable';
import { refreshFavourites } from './draftAttachments';
import { deleteDraft } from './draftStorage';
import { saveMemory, type JournalWriteContext } from './memoryCommands';
import { conflictTable, memoryTable, placeTable, songTable } from './tables';
import type { SqlExecutor } from './types';
import { isUnchanged } from './writeEntity';

/** Returns the stored record, with the draft's `favourite`, if the draft edited no other field of `attachment`. */
async function refreshAttachment<Attachment extends Song | Place>(
  executor: SqlExecutor,
  table: Table<Stored<Attachment>>,
  attachment: Attachment | null,
  baseAttachment: Attachment | null,
): Promise<Attachment | null> {
  if (!attachment) return null;
  const { favourite } = attachment;
  if (JSON.stringify(attachment) !== JSON.stringify({ ...baseAttachment, favourite })) return attachment;
  const stored = await table.getById(executor, attachment.id);
  return stored?.deletedAt === null ? { ...stored, favourite } : attachment;
}

/** Adapts `draft` to the writes since it was opened that changed none of its content, such as a mute. */
async function rebaseDraft(
  executor: SqlExecutor,
  draft: Draft,
  stored: StoredMemory | null,
): Promise<MemoryInput> {
  const { base } = draft;
  if (!base) return draft;
  return {
    ...draft,
    song: await refreshAttachment(executor, songTable, draft.song, base.song),
    place: await refreshAttachment(executor, placeTable, draft.place, base.place),
    baseVersion: isUnchanged(stored, base.content) ? stored : draft.baseVersion,
  };
}

/** The server keeps a conflict only for a version that it has received. */
function isUnsyncedConcurrentEdit(stored: StoredMemory, { baseVersion }: MemoryInput): boolean {
  return (
    stored.deletedAt === null &&
    stored.isDirty &&
    baseVersion !== null &&
    baseVersion.changeId !== stored.changeId
  );
}

/** Saves `draft` as its memory and deletes the draft, unless the free limit refuses it. */
export async function commitDraft(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  draft: Draft,
): Promise<SaveOutcome> {
  const stored = await memoryTable.getById(transaction, draft.id);
  const input = await rebaseDraft(transaction, await refreshFavourites(transaction, draft), stored);
  const outcome = await saveMemory(transaction, context, { ...input, title: input.title.trim() });
  if (outcome === 'limitReached') return outcome;

  if (outcome === 'saved' && stored && isUnsyncedConcurrentEdit(stored, input)) {
    await conflictTable.upsert(transaction, [createConflict(context, stored)]);
  }
  const basePlaceId = draft.base?.content.placeId;
  if (basePlaceId) await deleteUnusedCurrentPlaces(transaction, context, [basePlaceId]);
  await deleteDraft(transaction, draft.id);
  return outcome;
}
