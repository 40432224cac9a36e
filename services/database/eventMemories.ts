import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';
import type { WorldEvent } from '@/types/worldEvents';
import { buildDate } from '@/utils/dates';
import { memorySchema } from '@/utils/schemas';
import { createVersion } from '@/utils/versions';
import { getEventMemoryId } from '@/utils/worldEvents/events';

import { restoreMemory, type JournalWriteContext } from './memoryCommands';
import { memoryTable } from './tables';
import type { SqlExecutor } from './types';

/** Returns the ids of the world events that are live memories. */
export async function getAddedEventIds(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAllAsync<{ sourceEventId: string }>(
    "SELECT sourceEventId FROM memories WHERE kind = 'event' AND deletedAt IS NULL",
    [],
  );
  return rows.map((row) => row.sourceEventId);
}

/** Makes `event` a live memory. One that is in Recently Deleted comes back with the user's edits. */
export async function addWorldEvent(
  transaction: SqlExecutor,
  context: JournalWriteContext,
  event: WorldEvent,
): Promise<void> {
  const id = getEventMemoryId(event.id);
  if ((await restoreMemory(transaction, context, id)) === 'restored') return;
  const stored = await memoryTable.getById(transaction, id);
  if (stored?.deletedAt === null) return;

  const memory = memorySchema.parse({
    id,
    date: buildDate(event.year, event.monthDay),
    title: event.text,
    note: '',
    categoryId: BUILT_IN_CATEGORY_IDS[event.category],
    kind: 'event',
    sourceEventId: event.id,
    songId: null,
    placeId: null,
    isMuted: false,
    continuationOfId: null,
    createdAt: context.now,
    photos: [],
  });
  if (memory.date > context.today)
    throw new RangeError(`date ${memory.date} is after today, ${context.today}`);
  await memoryTable.upsert(transaction, [
    { ...memory, ...createVersion(context, stored), retainedUntil: null },
  ]);
}
