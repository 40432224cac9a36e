import { MAX_ANCESTOR_COUNT } from '@/constants/limits';
import type { Timestamp } from '@/types/dates';
import type { Conflict, Memory, Stored, SyncFields, VersionHistory } from '@/types/journal';

import { memorySchema } from './schemas';

/** The time and the id source of one local write. */
export interface WriteContext {
  now: Timestamp;
  createId(): string;
}

/**
 * Returns the sync fields of a local write that replaces `stored`. `updatedAt` increases even if the clock went
 * back. `base` is the version that the user edited, which differs from `stored` if a sync arrived meanwhile.
 */
export function createVersion(
  context: WriteContext,
  stored: SyncFields | null,
  base: VersionHistory | null = stored,
): SyncFields {
  return {
    updatedAt: stored ? Math.max(context.now, stored.updatedAt + 1) : context.now,
    deletedAt: null,
    changeId: context.createId(),
    ancestorIds: base ? [...base.ancestorIds, base.changeId].slice(-MAX_ANCESTOR_COUNT) : [],
    isDirty: true,
  };
}

export function createTombstoneVersion(context: WriteContext, stored: SyncFields): SyncFields {
  return { ...createVersion(context, stored), deletedAt: context.now };
}

/** Returns the record that keeps `replaced`. Its id is the one that the server would give it. */
export function createConflict(context: WriteContext, replaced: Stored<Memory>): Stored<Conflict> {
  const { id: memoryId, ...memory } = memorySchema.parse(replaced);
  return { id: replaced.changeId, memoryId, memory, ...createVersion(context, null) };
}
