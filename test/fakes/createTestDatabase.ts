import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { createDatabase } from '@/services/database/createDatabase';
import type { SqlExecutor } from '@/services/database/types';

let sqlJsModule;

/** Returns an unmigrated in-memory SQLite connection. */
export async function openTestConnection(): Promise<SqlExecutor> {
  sqlJsModule ??= initSqlJs();
  const connection = new (await sqlJsModule).Database();
  // The default journal is a file, which sql.js emulates slowly.
  connection.exec('PRAGMA journal_mode = MEMORY');
  return {
    execAsync: async (sql) => void connection.exec(sql),
    async runAsync(sql, parameters) {
      connection.run(sql, parameters);
      return { changes: connection.getRowsModified() };
    },
    async getAllAsync(sql, parameters) {
      const statement = connection.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows = [];
        while (statement.step()) {
          const values = statement.get();
          const row = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}

export async function createTestDatabase() {
  return createDatabase(await openTestConnection());
}
