import type { SqlExecutor } from '@/services/database/types';
import type { Timestamp } from '@/types/dates';
import type { SyncBinding, SyncSummary } from '@/types/sync';

import { getEditedCondition, SYNCED_TABLES } from './records';

export async function getBinding(executor: SqlExecutor): Promise<SyncBinding | null> {
  const rows = await executor.getAllAsync<SyncBinding>(
    'SELECT serverUrl, accountId, email FROM syncState',
    [],
  );
  return rows[0] ?? null;
}

export function isSameAccount(first: SyncBinding, second: SyncBinding): boolean {
  return first.serverUrl === second.serverUrl && first.accountId === second.accountId;
}

export async function getCursor(executor: SqlExecutor): Promise<string | null> {
  const [row] = await executor.getAllAsync<{ cursor: string | null }>('SELECT cursor FROM syncState', []);
  return row?.cursor ?? null;
}

/** `syncedAt` is null while more pages follow. */
export async function saveCursor(
  transaction: SqlExecutor,
  cursor: string,
  syncedAt: Timestamp | null,
): Promise<void> {
  await transaction.runAsync('UPDATE syncState SET cursor = ?, lastSyncedAt = coalesce(?, lastSyncedAt)', [
    cursor,
    syncedAt,
  ]);
}

/** Resets the cursor and deletes nothing. Sending a row also queues its photos. */
export async function markAllForUpload(transaction: SqlExecutor): Promise<void> {
  const updates = SYNCED_TABLES.map(([, table]) => `UPDATE ${table.name} SET isDirty = 1 WHERE isDirty = 0;`);
  await transaction.execAsync(
    `${updates.join('')} UPDATE syncState SET cursor = NULL; DELETE FROM unconfirmedRecords;`,
  );
  await clearRejections(transaction);
}

/** Binds the journal to another account, or to none, and marks everything for upload. */
export async function replaceBinding(transaction: SqlExecutor, binding: SyncBinding | null): Promise<void> {
  await markAllForUpload(transaction);
  await transaction.execAsync('DELETE FROM syncState; DELETE FROM photoUploads');
  if (!binding) return;
  await transaction.runAsync('INSERT INTO syncState (id, serverUrl, accountId, email) VALUES (1, ?, ?, ?)', [
    binding.serverUrl,
    binding.accountId,
    binding.email,
  ]);
}

/** Makes the next sync send the rejected changes and photos again. */
export function clearRejections(executor: SqlExecutor): Promise<void> {
  return executor.execAsync(
    "DELETE FROM rejectedChanges; UPDATE photoUploads SET status = 'queued' WHERE status = 'rejected'",
  );
}

export async function getSyncSummary(executor: SqlExecutor): Promise<SyncSummary> {
  const pendingCounts = SYNCED_TABLES.map(
    ([type, table]) => `(SELECT count(*) FROM ${table.name} WHERE ${getEditedCondition(type)})`,
  );
  const rejectedCounts = SYNCED_TABLES.map(
    ([type, table]) =>
      `(SELECT count(*) FROM rejectedChanges JOIN ${table.name} USING (id, changeId) WHERE type = '${type}')`,
  );
  const [summary] = await executor.getAllAsync<SyncSummary>(
    `SELECT (SELECT lastSyncedAt FROM syncState) AS lastSyncedAt,
            ${pendingCounts.join(' + ')} AS pendingChangeCount,
            (SELECT count(*) FROM photoUploads WHERE status != 'uploaded') AS pendingUploadCount,
            (SELECT count(*) FROM photoDownloads) AS pendingDownloadCount,
            ${rejectedCounts.join(' + ')} + (SELECT count(*) FROM photoUploads WHERE status = 'rejected') AS rejectedCount`,
    [],
  );
  return summary!;
}
