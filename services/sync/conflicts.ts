import type { Table } from '@/services/database/defineTable';
import { deleteMemory, exceedsFreeLimit, type JournalWriteContext } from '@/services/database/memoryCommands';
import { categoryTable, conflictTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import type { SqlExecutor, SqlValue } from '@/services/database/types';
import { writeEntity } from '@/services/database/writeEntity';
import type { Memory, SyncFields } from '@/types/journal';
import type { ConflictChoice, ConflictDetails, ConflictResolution } from '@/types/sync';
import { createTombstoneVersion, createVersion, type WriteContext } from '@/utils/versions';

import { convertRowToTombstone } from './records';

export interface ConflictDecision {
  conflictId: string;
  choice: ConflictChoice;
}

export type ConflictOutcome = ConflictResolution | 'notFound' | 'limitReached';

async function getLiveRow<Row extends SyncFields>(
  executor: SqlExecutor,
  table: Table<Row>,
  id: string | null,
): Promise<Row | null> {
  const row = id === null ? null : await table.getById(executor, id);
  return row?.deletedAt === null ? row : null;
}

async function selectConflicts(
  executor: SqlExecutor,
  condition: string,
  parameters: SqlValue[] = [],
): Promise<ConflictDetails[]> {
  const clause = `WHERE deletedAt IS NULL AND ${condition} ORDER BY updatedAt DESC`;
  const conflicts = await conflictTable.select(executor, clause, parameters);
  return Promise.all(
    conflicts.map(async ({ id, memoryId, memory, updatedAt }) => ({
      id,
      version: {
        ...memory,
        id: memoryId,
        updatedAt,
        category: await getLiveRow(executor, categoryTable, memory.categoryId),
        song: await getLiveRow(executor, songTable, memory.songId),
        place: await getLiveRow(executor, placeTable, memory.placeId),
      },
    })),
  );
}

export function getMemoryConflicts(executor: SqlExecutor, memoryId: string): Promise<ConflictDetails[]> {
  return selectConflicts(executor, 'memoryId = ?', [memoryId]);
}

/** Returns the conflicts whose memory is deleted or missing. */
export function getOrphanedConflicts(executor: SqlExecutor): Promise<ConflictDetails[]> {
  return selectConflicts(
    executor,
    'NOT EXISTS (SELECT 1 FROM memories WHERE id = conflicts.memoryId AND deletedAt IS NULL)',
  );
}

async function writeMemory(transaction: SqlExecutor, context: WriteContext, memory: Memory): Promise<void> {
  const stored = await memoryTable.getById(transaction, memory.id);
  await memoryTable.upsert(transaction, [
    { ...memory, ...createVersion(context, stored), retainedUntil: null },
  ]);
}

/** Deletes the conflict. Unless `choice` is `discard`, its version is first written as a new edit. */
export async function resolveConflict(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  { conflictId, choice }: ConflictDecision,
): Promise<ConflictOutcome> {
  const conflict = await getLiveRow(transaction, conflictTable, conflictId);
  if (!conflict) return 'notFound';
  const resolution: ConflictResolution = { conflict, writtenMemoryId: null, replacedMemory: null };

  if (choice !== 'discard') {
    const memory = { ...conflict.memory, id: choice === 'keepBoth' ? context.createId() : conflict.memoryId };
    resolution.writtenMemoryId = memory.id;
    resolution.replacedMemory = await getLiveRow(transaction, memoryTable, memory.id);
    const keepsDate = resolution.replacedMemory?.date === memory.date;
    if (!keepsDate && (await exceedsFreeLimit(transaction, context, memory))) return 'limitReached';
    await writeMemory(transaction, context, memory);
  }

  const version = createTombstoneVersion(context, conflict);
  await conflictTable.upsert(transaction, [
    convertRowToTombstone('conflict', conflict, version, context.now),
  ]);
  return resolution;
}

export async function undoConflictResolution(
  transaction: SqlExecutor,
  context: WriteContext,
  { conflict, writtenMemoryId, replacedMemory }: ConflictResolution,
): Promise<void> {
  await writeEntity(transaction, context, conflictTable, conflict);
  if (replacedMemory) await writeMemory(transaction, context, replacedMemory);
  else if (writtenMemoryId) await deleteMemory(transaction, context, writtenMemoryId);
}
