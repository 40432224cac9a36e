import { exceedsFreeLimit, type JournalWriteContext } from '@/services/database/memoryCommands';
import { conflictTable, memoryTable } from '@/services/database/tables';
import type { SqlExecutor } from '@/services/database/types';
import type { Conflict, Memory, RestoreOutcome, Stored } from '@/types/journal';
import { createTombstoneVersion, createVersion, type WriteContext } from '@/utils/versions';

import { convertRowToTombstone } from './records';

const IS_ORPHANED = `deletedAt IS NULL
  AND NOT EXISTS (SELECT 1 FROM memories WHERE id = conflicts.memoryId AND deletedAt IS NULL)`;

export interface ConflictRestoration {
  conflictId: string;
  /** Restores the version as a new memory, and leaves the current one as it is. */
  keepsBoth: boolean;
}

export function getMemoryConflicts(executor: SqlExecutor, memoryId: string): Promise<Stored<Conflict>[]> {
  return conflictTable.select(executor, 'WHERE memoryId = ? AND deletedAt IS NULL ORDER BY updatedAt DESC', [
    memoryId,
  ]);
}

/** Returns the conflicts whose memory is deleted or missing. */
export function getOrphanedConflicts(executor: SqlExecutor): Promise<Stored<Conflict>[]> {
  return conflictTable.select(executor, `WHERE ${IS_ORPHANED} ORDER BY updatedAt DESC`);
}

export async function discardConflict(
  transaction: SqlExecutor,
  context: WriteContext,
  conflictId: string,
): Promise<void> {
  const conflict = await conflictTable.getById(transaction, conflictId);
  if (!conflict || conflict.deletedAt !== null) return;
  const version = createTombstoneVersion(context, conflict);
  await conflictTable.upsert(transaction, [convertRowToTombstone('conflict', conflict, version, context.now)]);
}

/** Writes the conflict's version as a new edit, and discards the conflict. */
export async function restoreConflict(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  { conflictId, keepsBoth }: ConflictRestoration,
): Promise<RestoreOutcome> {
  const conflict = await conflictTable.getById(transaction, conflictId);
  if (!conflict || conflict.deletedAt !== null) return 'notFound';

  const memory: Memory = { ...conflict.memory, id: keepsBoth ? context.createId() : conflict.memoryId };
  const stored = await memoryTable.getById(transaction, memory.id);
  const keepsDate = stored?.deletedAt === null && stored.date === memory.date;
  if (!keepsDate && (await exceedsFreeLimit(transaction, context, memory))) return 'limitReached';

  await memoryTable.upsert(transaction, [{ ...memory, ...createVersion(context, stored), retainedUntil: null }]);
  await discardConflict(transaction, context, conflictId);
  return 'restored';
}
