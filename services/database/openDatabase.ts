import { openDatabaseAsync } from 'expo-sqlite';

import { cacheStatements } from './cacheStatements';
import { createDatabase } from './createDatabase';
import type { Database } from './types';

/** Opens and migrates the database file. A failure leaves the file untouched. */
export async function openDatabase(fileName: string): Promise<Database> {
  const connection = await openDatabaseAsync(fileName);
  try {
    // secure_delete overwrites erased text. busy_timeout waits for the connection that a reload leaves behind.
    await connection.execAsync(
      'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA secure_delete = ON',
    );
    return await createDatabase(cacheStatements(connection));
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
