import { buildWriteContext } from '@/test/factories';
import { buildEventRecord } from '@/test/fakes/createFakeWorldEvents';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { buildWorldEvent, getEventMemoryId } from '@/utils/worldEvents/events';

import { addWorldEvent, getAddedEventIds } from './eventMemories';
import { deleteMemory } from './memoryCommands';
import { purgeMemories } from './memoryPurge';
import { memoryTable } from './tables';

const EVENT = buildWorldEvent(buildEventRecord(), '07-20', 'en');
const MEMORY_ID = getEventMemoryId(EVENT.id);
const context = buildWriteContext();

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  await addWorldEvent(database, context, EVENT);
});

test('adding an event again changes nothing', async () => {
  const memories = await memoryTable.select(database, '');

  await addWorldEvent(database, context, { ...EVENT, text: 'Other wording.' });

  expect(await memoryTable.select(database, '')).toEqual(memories);
});

test('a deleted event is no longer added', async () => {
  await deleteMemory(database, context, MEMORY_ID);

  expect(await getAddedEventIds(database)).toEqual([]);
});

test('adding an event that is in Recently Deleted keeps the note written on it', async () => {
  await database.runAsync('UPDATE memories SET note = ?', ['I watched it.']);
  await deleteMemory(database, context, MEMORY_ID);

  await addWorldEvent(database, context, EVENT);

  expect(await memoryTable.getById(database, MEMORY_ID)).toMatchObject({
    note: 'I watched it.',
    deletedAt: null,
  });
});

test('adding a purged event writes a version that descends from the tombstone', async () => {
  await deleteMemory(database, context, MEMORY_ID);
  await purgeMemories(database, context, [MEMORY_ID]);
  const tombstone = await memoryTable.getById(database, MEMORY_ID);

  await addWorldEvent(database, context, EVENT);

  expect(await memoryTable.getById(database, MEMORY_ID)).toMatchObject({
    title: EVENT.text,
    deletedAt: null,
    ancestorIds: expect.arrayContaining([tombstone.changeId]),
  });
});
