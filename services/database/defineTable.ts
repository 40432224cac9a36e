import type { SyncFields } from '@/types/journal';
import { splitIntoChunks } from '@/utils/collections';

import type { SqlExecutor, SqlValue } from './types';

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const UPSERT_ROW_COUNT = 500;

type ColumnType = 'scalar' | 'boolean' | 'json';

export type SqlRow = Record<string, SqlValue>;

const SYNC_COLUMN_TYPES: Record<keyof SyncFields, ColumnType> = {
  updatedAt: 'scalar',
  deletedAt: 'scalar',
  changeId: 'scalar',
  ancestorIds: 'json',
  isDirty: 'boolean',
};

export interface Table<Entity> {
  name: string;
  /** Converts the table's columns that `row` has, and ignores any others. */
  parseRow(row: SqlRow): Entity;
  /** `clause` follows `FROM <table>`: WHERE, ORDER BY and LIMIT. Deleted rows are not filtered out. */
  select(executor: SqlExecutor, clause: string, parameters?: SqlValue[]): Promise<Entity[]>;
  getById(executor: SqlExecutor, id: string): Promise<Entity | null>;
  getByIds(executor: SqlExecutor, ids: string[]): Promise<Entity[]>;
  /** Writes `entities` as given, sync fields included. */
  upsert(executor: SqlExecutor, entities: Entity[]): Promise<void>;
}

function encodeValue(value: unknown, type: ColumnType): SqlValue {
  if (type === 'json') return JSON.stringify(value);
  return type === 'boolean' ? Number(value) : (value as SqlValue);
}

function decodeValue(value: SqlValue, type: ColumnType): unknown {
  if (type === 'json') return JSON.parse(value as string);
  return type === 'boolean' ? value === 1 : value;
}

/** Maps the rows of a synced table to entities whose field names are its column names. */
export function defineTable<Entity extends SyncFields & { id: string }>(
  name: string,
  dataColumnTypes: Record<Exclude<keyof Entity, keyof SyncFields>, ColumnType>,
): Table<Entity> {
  const columns = Object.entries<ColumnType>({ ...dataColumnTypes, ...SYNC_COLUMN_TYPES });
  const columnNames = columns.map(([column]) => column);
  const rowPlaceholders = `(${columnNames.map(() => '?').join()})`;
  const assignments = columnNames
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);

  function parseRow(row: SqlRow): Entity {
    const entity: Record<string, unknown> = {};
    for (const [column, type] of columns) {
      const value = row[column];
      if (value !== undefined) entity[column] = decodeValue(value, type);
    }
    return entity as Entity;
  }

  async function select(
    executor: SqlExecutor,
    clause: string,
    parameters: SqlValue[] = [],
  ): Promise<Entity[]> {
    const rows = await executor.getAllAsync<SqlRow>(`SELECT * FROM ${name} ${clause}`, parameters);
    return rows.map(parseRow);
  }

  async function upsert(executor: SqlExecutor, entities: Entity[]): Promise<void> {
    for (const chunk of splitIntoChunks(entities, UPSERT_ROW_COUNT)) {
      await executor.runAsync(
        `INSERT INTO ${name} (${columnNames.join()}) VALUES ${chunk.map(() => rowPlaceholders).join()}
         ON CONFLICT (id) DO UPDATE SET ${assignments.join()}`,
        chunk.flatMap((entity) =>
          columns.map(([column, type]) => encodeValue(entity[column as keyof Entity], type)),
        ),
      );
    }
  }

  return {
    name,
    parseRow,
    select,
    upsert,
    getById: async (executor, id) => (await select(executor, 'WHERE id = ?', [id]))[0] ?? null,
    getByIds: (executor, ids) =>
      select(executor, 'WHERE id IN (SELECT value FROM json_each(?))', [JSON.stringify(ids)]),
  };
}
