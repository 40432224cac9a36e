import type { Conflict, Memory, Stored, StoredMemory, SyncFields } from '@/types/journal';
import { memorySchema } from '@/utils/schemas';
import type { EntryRecords } from '@/utils/transfer/buildEntryRecords';
import type { Exported, ExportedRecords } from '@/utils/transfer/exportFormat';
import { isNewerThanStored } from '@/utils/transfer/planImport';
import { createConflict, createVersion, type WriteContext } from '@/utils/versions';

import type { Table } from './defineTable';
import { categoryTable, conflictTable, memoryTable, placeTable, songTable } from './tables';
import { getStoredVersions } from './transferQueries';
import type { SqlExecutor } from './types';
import { isUnchanged } from './writeEntity';

const LIVE_AND_UNSYNCED = { deletedAt: null, isDirty: true, retainedUntil: null };

/** Writes each record that is absent from `table` or newer than its row. */
async function writeNewerRecords<Row extends SyncFields & { id: string }>(
  transaction: SqlExecutor,
  table: Table<Row>,
  records: Omit<Row, keyof typeof LIVE_AND_UNSYNCED>[],
): Promise<void> {
  const rows = records.map((record) => ({ ...record, ...LIVE_AND_UNSYNCED }) as unknown as Row);
  const versionsById = await getStoredVersions(
    transaction,
    table.name,
    rows.map(({ id }) => id),
  );
  await table.upsert(
    transaction,
    rows.filter((row) => isNewerThanStored(row, versionsById.get(row.id))),
  );
}

/** Adds another app's entries with `updatedAt` 0, so that an edit on any phone outranks a repeated import. */
export async function insertImportedEntries(
  transaction: SqlExecutor,
  context: WriteContext,
  entries: EntryRecords[],
): Promise<void> {
  const addVersion = <Entity>(entity: Entity): Stored<Entity> => ({
    ...createVersion({ ...context, now: 0 }, null),
    // A memory has a `changeId` of its own.
    ...entity,
  });
  await writeNewerRecords(
    transaction,
    placeTable,
    entries.flatMap(({ place }) => place ?? []).map(addVersion),
  );
  await writeNewerRecords(transaction, songTable, entries.flatMap(({ song }) => song ?? []).map(addVersion));
  await writeNewerRecords(
    transaction,
    memoryTable,
    entries.flatMap(({ memories }) => memories).map(addVersion),
  );
}

export async function restoreRelations(transaction: SqlExecutor, records: ExportedRecords): Promise<void> {
  await writeNewerRecords(transaction, categoryTable, records.categories);
  await writeNewerRecords(transaction, songTable, records.songs);
  await writeNewerRecords(transaction, placeTable, records.places);
}

export function restoreConflicts(transaction: SqlExecutor, conflicts: Exported<Conflict>[]): Promise<void> {
  return writeNewerRecords(transaction, conflictTable, conflicts);
}

/** A local version that a restored memory replaces without descending from it is kept as a conflict. */
export async function restoreMemories(
  transaction: SqlExecutor,
  context: WriteContext,
  memories: Exported<Memory>[],
): Promise<void> {
  const memoriesById = new Map(memories.map((memory) => [memory.id, memory]));
  const storedMemories = await memoryTable.getByIds(transaction, [...memoriesById.keys()]);
  const conflicts = storedMemories
    .filter((stored) => isConcurrentEdit(stored, memoriesById.get(stored.id)!))
    .map((stored) => createConflict(context, stored));
  await restoreConflicts(transaction, conflicts);
  await writeNewerRecords(transaction, memoryTable, memories);
}

function isConcurrentEdit(stored: StoredMemory, restored: Exported<Memory>): boolean {
  const isReplaced = stored.deletedAt === null && isNewerThanStored(restored, stored);
  return (
    isReplaced &&
    !restored.ancestorIds.includes(stored.changeId) &&
    !isUnchanged<Memory>(stored, memorySchema.parse(restored))
  );
}
