import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { cacheStatements } from '@/services/database/cacheStatements';
import { createDatabase } from '@/services/database/createDatabase';
import type { SqlConnection, SqlExecutor, SqlStatement } from '@/services/database/types';

let sqlJsModule;

/** Like expo-sqlite's statement, it has one cursor, and `executeAsync` takes the first step. */
function prepareStatement(connection, sql: string): SqlStatement {
  const statement = connection.prepare(sql);

  function readRemainingRows() {
    const columnNames = statement.getColumnNames();
    const rows = [];
    do {
      const values = statement.get();
      const row = {};
      columnNames.forEach((name, index) => (row[name] = values[index]));
      rows.push(row);
    } while (statement.step());
    return rows;
  }

  return {
    async executeAsync(parameters) {
      statement.bind(parameters);
      const hasRow = statement.step();
      return {
        changes: connection.getRowsModified(),
        getAllAsync: async () => (hasRow ? readRemainingRows() : []),
      };
    },
    finalizeAsync: async () => void statement.free(),
  };
}

/** Returns an in-memory stand-in for the connection that expo-sqlite opens. */
export async function openRawTestConnection(): Promise<SqlConnection> {
  sqlJsModule ??= initSqlJs();
  const connection = new (await sqlJsModule).Database();
  // The default journal is a file, which sql.js emulates slowly.
  connection.exec('PRAGMA journal_mode = MEMORY');
  return {
    execAsync: async (sql) => void connection.exec(sql),
    prepareAsync: async (sql) => prepareStatement(connection, sql),
  };
}

/** Returns an unmigrated in-memory SQLite connection. */
export async function openTestConnection(): Promise<SqlExecutor> {
  return cacheStatements(await openRawTestConnection());
}

export async function createTestDatabase() {
  return createDatabase(await openTestConnection());
}
