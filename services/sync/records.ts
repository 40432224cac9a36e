import type { Table } from '@/services/database/defineTable';
import { getRetentionEnd } from '@/services/database/memoryCommands';
import { categoryTable, conflictTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import type { Timestamp } from '@/types/dates';
import type { Conflict, Photo, SyncFields } from '@/types/journal';
import type { RecordType, SyncRecord } from '@/types/sync';

export type SyncedRow = SyncFields & { id: string; retainedUntil?: Timestamp | null };

/** In upload order: what a memory refers to precedes it, and a conflict's tombstone follows its resolution. */
export const SYNCED_TABLES = Object.entries({
  category: categoryTable,
  place: placeTable,
  song: songTable,
  memory: memoryTable,
  conflict: conflictTable,
}) as [RecordType, Table<SyncedRow>][];

/** Returns the SQL condition for rows with an unsent edit. Other dirty rows are defaults that lose every merge. */
export function getEditedCondition(type: RecordType): string {
  return type === 'memory' || type === 'conflict' ? 'isDirty = 1' : 'isDirty = 1 AND updatedAt > 0';
}

export function convertRowToRecord(type: RecordType, row: SyncedRow): SyncRecord {
  const { id, updatedAt, deletedAt, changeId, ancestorIds, isDirty, retainedUntil, ...fields } = row;
  const data = deletedAt === null ? fields : null;
  return { type, id, updatedAt, changeId, ancestorIds, deletedAt, data } as SyncRecord;
}

/** Returns the clean row of a live `record`. */
export function convertRecordToRow({ id, updatedAt, changeId, ancestorIds, data }: SyncRecord): SyncedRow {
  return {
    id,
    updatedAt,
    changeId,
    ancestorIds,
    deletedAt: null,
    isDirty: false,
    retainedUntil: null,
    ...data,
  };
}

/** Returns `row` as the tombstone `version`. A memory moves to Recently Deleted; places and conflicts are blanked. */
export function convertRowToTombstone<Row extends SyncedRow>(
  type: RecordType,
  row: Row,
  version: SyncFields,
  now: Timestamp,
): Row {
  const tombstone = { ...row, ...version };
  if (type === 'memory' && row.deletedAt === null)
    return { ...tombstone, retainedUntil: getRetentionEnd(now) };
  if (type === 'place') return { ...tombstone, name: '', region: '', lat: 0, lng: 0 };
  if (type === 'conflict') {
    const { memory } = row as Row & Conflict;
    return { ...tombstone, memory: { ...memory, title: '', note: '', photos: [] } };
  }
  return tombstone;
}

export function getRecordPhotos(record: SyncRecord): Photo[] {
  if (record.type === 'memory') return record.data?.photos ?? [];
  return record.type === 'conflict' ? (record.data?.memory.photos ?? []) : [];
}
