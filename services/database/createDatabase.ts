import { migrateDatabase } from './migrateDatabase';
import type { Database, SqlExecutor } from './types';

/** Migrates `connection` and serializes all work on it, so that no caller sees another's open transaction. */
export async function createDatabase(connection: SqlExecutor): Promise<Database> {
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = queueTail.then(task);
    queueTail = result.catch(() => undefined);
    return result;
  }

  const database: Database = {
    execAsync: (sql) => enqueue(() => connection.execAsync(sql)),
    runAsync: (sql, parameters) => enqueue(() => connection.runAsync(sql, parameters)),
    getAllAsync: (sql, parameters) => enqueue(() => connection.getAllAsync(sql, parameters)),
    runTransaction: (task) =>
      enqueue(async () => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back; ROLLBACK's own error would hide the cause.
          await connection.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };

  await migrateDatabase(database);
  return database;
}
