import { categoryTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import type { Database } from '@/services/database/types';
import type { Category, Place, Song, StoredMemory } from '@/types/journal';

import { buildSyncFields } from './buildMemory';

export interface JournalRecords {
  categories: Category[];
  songs: Song[];
  places: Place[];
  memories: StoredMemory[];
}

function addSyncFields<Entity extends { id: string }>(entities: Entity[]) {
  return entities.map((entity) => ({ ...entity, ...buildSyncFields(entity.id) }));
}

export function writeJournalRecords(database: Database, records: JournalRecords): Promise<void> {
  return database.runTransaction(async (transaction) => {
    await categoryTable.upsert(transaction, addSyncFields(records.categories));
    await songTable.upsert(transaction, addSyncFields(records.songs));
    await placeTable.upsert(transaction, addSyncFields(records.places));
    await memoryTable.upsert(transaction, records.memories);
  });
}
