import type { Table } from '@/services/database/defineTable';
import type { SqlExecutor } from '@/services/database/types';
import type { Timestamp } from '@/types/dates';
import type { ApiSchemas, RecordType, SyncRecord } from '@/types/sync';
import type { WriteContext } from '@/utils/versions';

import { confirmRecords, hasUnconfirmedRecords, deleteUnconfirmedRecords } from './fullDownload';
import { enqueuePhotoDownloads } from './photoQueues';
import {
  convertRecordToRow,
  convertRowToTombstone,
  getEditedCondition,
  getRecordPhotos,
  SYNCED_TABLES,
  type SyncedRow,
} from './records';
import { saveCursor } from './syncState';

type SyncResult = ApiSchemas['SyncResult'];

/** A row that was edited again since it was sent has another `changeId`, and stays dirty. */
async function applyResults(
  transaction: SqlExecutor,
  table: Table<SyncedRow>,
  results: SyncResult[],
): Promise<void> {
  const acknowledgedKeys: string[][] = [];
  for (const { type, id, changeId, status } of results) {
    if (status === 'rejected') {
      await transaction.runAsync('INSERT OR REPLACE INTO rejectedChanges VALUES (?, ?, ?)', [
        type,
        id,
        changeId,
      ]);
    } else {
      acknowledgedKeys.push([id, changeId]);
    }
  }
  if (acknowledgedKeys.length === 0) return;
  await transaction.runAsync(
    `UPDATE ${table.name} SET isDirty = 0 WHERE (id, changeId) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(acknowledgedKeys)],
  );
}

/** An edited row ignores incoming versions: the server merges it when it is sent. */
async function selectApplicableRecords(
  transaction: SqlExecutor,
  type: RecordType,
  table: Table<SyncedRow>,
  records: SyncRecord[],
): Promise<SyncRecord[]> {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const localRows = await transaction.getAllAsync<{ id: string; changeId: string; isEdited: number }>(
    `SELECT id, changeId, ${getEditedCondition(type)} AS isEdited FROM ${table.name}
     WHERE id IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...recordsById.keys()])],
  );
  for (const { id, changeId, isEdited } of localRows) {
    if (isEdited || changeId === recordsById.get(id)!.changeId) recordsById.delete(id);
  }
  return [...recordsById.values()];
}

/** A tombstone for a row that this phone never had is not stored. */
async function applyTombstones(
  transaction: SqlExecutor,
  type: RecordType,
  table: Table<SyncedRow>,
  tombstones: SyncRecord[],
  now: Timestamp,
): Promise<void> {
  if (tombstones.length === 0) return;
  const tombstonesById = new Map(tombstones.map((record) => [record.id, record]));
  const rows = await table.getByIds(transaction, [...tombstonesById.keys()]);
  await table.upsert(
    transaction,
    rows.map((row) => {
      const { updatedAt, deletedAt, changeId, ancestorIds } = tombstonesById.get(row.id)!;
      const version = { updatedAt, deletedAt, changeId, ancestorIds, isDirty: false };
      return convertRowToTombstone(type, row, version, now);
    }),
  );
}

/** Applies `response` and stores its cursor. Returns whether the journal's content changed. */
export async function applyResponse(
  transaction: SqlExecutor,
  context: WriteContext,
  { results, changes, cursor, hasMore }: ApiSchemas['SyncResponse'],
): Promise<boolean> {
  const incomingRecords = results
    .flatMap((result) => [result.conflictRecord ?? [], result.currentRecord ?? []].flat())
    .concat(changes);
  let hasChanged = false;

  for (const [type, table] of SYNCED_TABLES) {
    const hasType = (item: { type: string }): boolean => item.type === type;
    await applyResults(transaction, table, results.filter(hasType));
    if (!incomingRecords.some(hasType)) continue;

    const records = await selectApplicableRecords(transaction, type, table, incomingRecords.filter(hasType));
    const liveRecords = records.filter((record) => record.deletedAt === null);
    const tombstones = records.filter((record) => record.deletedAt !== null);
    await table.upsert(transaction, liveRecords.map(convertRecordToRow));
    await applyTombstones(transaction, type, table, tombstones, context.now);
    await enqueuePhotoDownloads(transaction, liveRecords.flatMap(getRecordPhotos));
    hasChanged ||= records.length > 0;
  }

  if (await hasUnconfirmedRecords(transaction)) {
    await confirmRecords(transaction, [...results, ...incomingRecords]);
    if (!hasMore) {
      await deleteUnconfirmedRecords(transaction, context);
      hasChanged = true;
    }
  }
  await saveCursor(transaction, cursor, hasMore ? null : context.now);
  return hasChanged;
}
