import { SEED_CATEGORIES } from './migrations/001-journal';
import type { Database, SqlExecutor } from './types';

/** The write-ahead log keeps earlier versions of a page, which `secure_delete` does not overwrite. */
export function truncateWriteAheadLog(executor: SqlExecutor): Promise<void> {
  return executor.execAsync('PRAGMA wal_checkpoint(TRUNCATE)');
}

/** Returns every table to its state after a fresh install. It writes no tombstones. */
export async function eraseDatabase(database: Database): Promise<void> {
  await database.runTransaction(async (transaction) => {
    // In creation order, because a trigger writes only to a table that was created after its own.
    const tables = await transaction.getAllAsync<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*' ORDER BY rowid",
      [],
    );
    await transaction.execAsync(tables.map(({ name }) => `DELETE FROM ${name};`).join(''));
    await transaction.execAsync(SEED_CATEGORIES);
  });
  await truncateWriteAheadLog(database);
}
