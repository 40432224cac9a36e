import { JOURNAL_MIGRATION } from './migrations/001-journal';
import { WORLD_EVENTS_MIGRATION } from './migrations/002-world-events';
import { CALENDAR_MIGRATION } from './migrations/003-calendar';
import { SYNC_MIGRATION } from './migrations/004-sync';
import { SEARCH_MIGRATION } from './migrations/005-search';
import { LARGE_JOURNALS_MIGRATION } from './migrations/006-large-journals';
import type { Database } from './types';

/** `PRAGMA user_version` is the number of applied migrations. Append only: a released migration never changes. */
export const MIGRATIONS = [
  JOURNAL_MIGRATION,
  WORLD_EVENTS_MIGRATION,
  CALENDAR_MIGRATION,
  SYNC_MIGRATION,
  SEARCH_MIGRATION,
  LARGE_JOURNALS_MIGRATION,
];

export class DatabaseTooNewError extends Error {}

export async function migrateDatabase(database: Database, migrations: string[] = MIGRATIONS): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row!.user_version;
  if (storedVersion > migrations.length) {
    throw new DatabaseTooNewError(
      `user_version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) return;

  await database.runTransaction(async (transaction) => {
    for (const migration of migrations.slice(storedVersion)) await transaction.execAsync(migration);
    await transaction.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
