import { Directory, Paths } from 'expo-file-system';

import { openDatabase } from './database/openDatabase';
import { createFileStore } from './files/createFileStore';
import { createKeyValueStore } from './keyValueStore/createKeyValueStore';
import type { JournalStorage } from './types';

/** Opens the database, the files and the settings of the journal `name`. */
export async function openJournalStorage(name: string): Promise<JournalStorage> {
  return {
    database: await openDatabase(`${name}.db`),
    documents: createFileStore(new Directory(Paths.document, name)),
    keyValueStore: createKeyValueStore(name),
  };
}
