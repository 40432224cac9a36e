import type { SqlExecutor } from '@/services/database/types';
import type { RecordType, SyncRecord } from '@/types/sync';

import { convertRowToRecord, SYNCED_TABLES } from './records';

const MAX_PAGE_RECORD_COUNT = 500;
/** The server's 4 MiB, less room for the request's other fields. */
const MAX_PAGE_BYTES = 4_000_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

export interface OutgoingPage {
  records: SyncRecord[];
  /** The JSON of each of `records`. */
  serializedRecords: string[];
  /** True if more dirty rows may follow. */
  isFull: boolean;
}

/** Usually one table has changes, so this saves several calls across the native boundary. */
async function getDirtyTables(executor: SqlExecutor): Promise<typeof SYNCED_TABLES> {
  const columns = SYNCED_TABLES.map(
    ([type, table]) => `EXISTS (SELECT 1 FROM ${table.name} WHERE isDirty = 1) AS "${type}"`,
  );
  const [hasDirtyRows] = await executor.getAllAsync<Record<RecordType, number>>(
    `SELECT ${columns.join()}`,
    [],
  );
  return SYNCED_TABLES.filter(([type]) => hasDirtyRows![type]);
}

/** Returns the next dirty rows that fit in one request, without `sentRecords` and those that the server rejected. */
export async function readOutgoingPage(
  executor: SqlExecutor,
  sentRecords: SyncRecord[],
): Promise<OutgoingPage> {
  const records: SyncRecord[] = [];
  const serializedRecords: string[] = [];
  let maxByteCount = 0;
  for (const [type, table] of await getDirtyTables(executor)) {
    const sentIds = sentRecords.filter((record) => record.type === type).map((record) => record.id);
    const rows = await table.select(
      executor,
      `WHERE isDirty = 1 AND (id, changeId) NOT IN (SELECT id, changeId FROM rejectedChanges WHERE type = ?)
         AND id NOT IN (SELECT value FROM json_each(?))
       LIMIT ?`,
      [type, JSON.stringify(sentIds), MAX_PAGE_RECORD_COUNT - records.length],
    );
    for (const row of rows) {
      const record = convertRowToRecord(type, row);
      const serializedRecord = JSON.stringify(record);
      maxByteCount += serializedRecord.length * MAX_BYTES_PER_CODE_UNIT;
      if (maxByteCount > MAX_PAGE_BYTES && records.length > 0)
        return { records, serializedRecords, isFull: true };
      records.push(record);
      serializedRecords.push(serializedRecord);
    }
    if (records.length === MAX_PAGE_RECORD_COUNT) return { records, serializedRecords, isFull: true };
  }
  return { records, serializedRecords, isFull: false };
}
