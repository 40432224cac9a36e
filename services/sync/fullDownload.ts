import type { SqlExecutor } from '@/services/database/types';
import { createVersion, type WriteContext } from '@/utils/versions';

import { convertRowToTombstone, SYNCED_TABLES } from './records';
import { saveCursor } from './syncState';

/** Handles `cursor_expired`: the server purged tombstones that this phone never read. */
export async function beginFullDownload(transaction: SqlExecutor, cursor: string): Promise<void> {
  for (const [type, table] of SYNCED_TABLES) {
    await transaction.runAsync(
      `INSERT OR IGNORE INTO unconfirmedRecords
       SELECT ?, id FROM ${table.name} WHERE isDirty = 0 AND deletedAt IS NULL`,
      [type],
    );
  }
  await saveCursor(transaction, cursor, null);
}

export async function hasUnconfirmedRecords(executor: SqlExecutor): Promise<boolean> {
  return (await executor.getAllAsync('SELECT 1 FROM unconfirmedRecords LIMIT 1', [])).length > 0;
}

export async function confirmRecords(
  transaction: SqlExecutor,
  records: { type: string; id: string }[],
): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM unconfirmedRecords WHERE (type, id) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))',
    [JSON.stringify(records.map(({ type, id }) => [type, id]))],
  );
}

/** Turns the clean rows that the full download did not contain into tombstones. */
export async function deleteUnconfirmedRecords(
  transaction: SqlExecutor,
  context: WriteContext,
): Promise<void> {
  for (const [type, table] of SYNCED_TABLES) {
    const rows = await table.select(
      transaction,
      'WHERE id IN (SELECT id FROM unconfirmedRecords WHERE type = ?) AND isDirty = 0 AND deletedAt IS NULL',
      [type],
    );
    const tombstones = rows.map((row) => {
      // If a server restore uploads this tombstone, it must beat only the version that it replaces.
      const successor = createVersion({ ...context, now: row.updatedAt }, row);
      const version = { ...successor, deletedAt: context.now, isDirty: false };
      return convertRowToTombstone(type, row, version, context.now);
    });
    await table.upsert(transaction, tombstones);
  }
  await transaction.execAsync('DELETE FROM unconfirmedRecords');
}
