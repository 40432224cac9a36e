import type { StoredMemory, SyncFields } from '@/types/journal';

const SEED_TIMESTAMP = Date.UTC(2016, 0, 1);

export function buildSyncFields(changeId: string): SyncFields {
  return { updatedAt: SEED_TIMESTAMP, deletedAt: null, changeId, ancestorIds: [], isDirty: true };
}

/** Returns a live personal memory that has never been synced. */
export function buildStoredMemory(
  fields: Pick<StoredMemory, 'id' | 'date'> & Partial<StoredMemory>,
): StoredMemory {
  return {
    title: '',
    note: '',
    categoryId: null,
    kind: 'personal',
    sourceEventId: null,
    songId: null,
    placeId: null,
    isMuted: false,
    continuationOfId: null,
    createdAt: SEED_TIMESTAMP,
    photos: [],
    retainedUntil: null,
    ...buildSyncFields(fields.id),
    ...fields,
  };
}
