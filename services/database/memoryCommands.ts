import { DELETED_RETENTION_DAYS } from '@/constants/limits';
import { DAY_MS } from '@/constants/time';
import type { LocalDate, Timestamp } from '@/types/dates';
import type {
  Memory,
  MemoryInput,
  Place,
  RestoreOutcome,
  SaveOutcome,
  Song,
  Stored,
  StoredMemory,
} from '@/types/journal';
import { memorySchema, placeSchema, songSchema } from '@/utils/schemas';
import { createTombstoneVersion, createVersion, type WriteContext } from '@/utils/versions';

import type { Table } from './defineTable';
import { findOccupyingMemoryId } from './memoryQueries';
import { memoryTable, placeTable, songTable } from './tables';
import type { SqlExecutor } from './types';
import { isUnchanged, writeEntity } from './writeEntity';

export interface JournalWriteContext extends WriteContext {
  today: LocalDate;
  hasUnlimitedMemories: boolean;
}

export function getRetentionEnd(now: Timestamp): Timestamp {
  return now + DELETED_RETENTION_DAYS * DAY_MS;
}

/** The free limit: one live personal memory per date. */
export async function exceedsFreeLimit(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  memory: Memory,
): Promise<boolean> {
  if (context.hasUnlimitedMemories || memory.kind !== 'personal') return false;
  const entryId = memory.continuationOfId ?? memory.id;
  return (await findOccupyingMemoryId(transaction, memory.date, entryId)) !== null;
}

/** Stores the song or place of a memory. Returns false if nothing changed. */
async function writeAttachment<Attachment extends Song | Place>(
  transaction: SqlExecutor,
  context: WriteContext,
  table: Table<Stored<Attachment>>,
  attachment: Attachment,
): Promise<boolean> {
  // Songs and cities have the same id on every phone. With updatedAt = 0, first use here does not undo a
  // favourite that another phone has set.
  const isFirstUse = !attachment.favourite && !(await table.getById(transaction, attachment.id));
  return writeEntity(transaction, isFirstUse ? { ...context, now: 0 } : context, table, attachment);
}

function buildMemory(input: MemoryInput, stored: StoredMemory | null, now: Timestamp): Memory {
  return memorySchema.parse({
    ...input,
    kind: stored?.kind ?? 'personal',
    sourceEventId: stored?.sourceEventId ?? null,
    songId: input.song?.id ?? null,
    placeId: input.place?.id ?? null,
    isMuted: stored?.isMuted ?? false,
    continuationOfId: stored?.date === input.date ? stored.continuationOfId : null,
    createdAt: stored?.createdAt ?? now,
  });
}

/** Creates or edits a memory with its photo list, song and place. Throws if `input` is invalid. */
export async function saveMemory(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  input: MemoryInput,
): Promise<SaveOutcome> {
  const stored = await memoryTable.getById(transaction, input.id);
  const memory = buildMemory(input, stored, context.now);

  const keepsDate = stored?.deletedAt === null && stored.date === memory.date;
  if (!keepsDate) {
    if (memory.date > context.today)
      throw new RangeError(`date ${memory.date} is after today, ${context.today}`);
    if (await exceedsFreeLimit(transaction, context, memory)) return 'limitReached';
  }

  const hasSongChanged =
    input.song !== null &&
    (await writeAttachment(transaction, context, songTable, songSchema.parse(input.song)));
  const hasPlaceChanged =
    input.place !== null &&
    (await writeAttachment(transaction, context, placeTable, placeSchema.parse(input.place)));
  if (isUnchanged(stored, memory)) return hasSongChanged || hasPlaceChanged ? 'saved' : 'unchanged';

  const version = createVersion(context, stored, input.baseVersion ?? stored);
  await memoryTable.upsert(transaction, [{ ...memory, ...version, retainedUntil: null }]);
  return 'saved';
}

/** Applies to every part of an imported entry that was split into several memories. */
export async function setMemoryMuted(
  transaction: SqlExecutor,
  context: WriteContext,
  memoryId: string,
  isMuted: boolean,
): Promise<void> {
  const stored = await memoryTable.getById(transaction, memoryId);
  if (!stored || stored.deletedAt !== null) return;
  const parts = await memoryTable.select(
    transaction,
    'WHERE date = ? AND deletedAt IS NULL AND coalesce(continuationOfId, id) = ? AND isMuted != ?',
    [stored.date, stored.continuationOfId ?? stored.id, Number(isMuted)],
  );
  await memoryTable.upsert(
    transaction,
    parts.map((part) => ({ ...part, ...createVersion(context, part), isMuted })),
  );
}

/** Moves a memory, with its text and photos, to Recently Deleted. */
export async function deleteMemory(
  transaction: SqlExecutor,
  context: WriteContext,
  memoryId: string,
): Promise<void> {
  const stored = await memoryTable.getById(transaction, memoryId);
  if (!stored || stored.deletedAt !== null) return;
  const tombstone = createTombstoneVersion(context, stored);
  await memoryTable.upsert(transaction, [
    { ...stored, ...tombstone, retainedUntil: getRetentionEnd(context.now) },
  ]);
}

/** Brings a memory back from Recently Deleted as a new edit. */
export async function restoreMemory(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  memoryId: string,
): Promise<RestoreOutcome> {
  const stored = await memoryTable.getById(transaction, memoryId);
  if (!stored || stored.retainedUntil === null) return 'notFound';
  if (await exceedsFreeLimit(transaction, context, stored)) return 'limitReached';
  await memoryTable.upsert(transaction, [
    { ...stored, ...createVersion(context, stored), retainedUntil: null },
  ]);
  return 'restored';
}
