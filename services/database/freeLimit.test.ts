import fc from 'fast-check';

import { buildMemory, buildMemoryInput, buildWriteContext } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import { deleteMemory, restoreMemory, saveMemory } from './memoryCommands';
import { getDateCounts } from './memoryQueries';
import { memoryTable } from './tables';

const DATES = ['2023-03-10', '2024-03-10', '2024-02-29'];
const context = buildWriteContext({ hasUnlimitedMemories: false });

/** With few ids and dates, a save is often an edit, a date change or a collision. */
const operationArbitrary = fc.record({
  type: fc.constantFrom('save', 'save', 'delete', 'restore'),
  id: fc.constantFrom('a', 'b', 'c', 'd', 'world-event'),
  date: fc.constantFrom(...DATES),
});

function runOperation(database, { type, id, date }) {
  return database.runTransaction((transaction) => {
    if (type === 'delete') return deleteMemory(transaction, context, id);
    if (type === 'restore') return restoreMemory(transaction, context, id);
    return saveMemory(transaction, context, buildMemoryInput({ id, date }));
  });
}

test('no sequence of free saves, date changes, deletions and restores leaves two personal memories on a date', async () => {
  const database = await createTestDatabase();
  const concurrentBatches = fc.array(fc.array(operationArbitrary, { maxLength: 3 }), {
    maxLength: 15,
    size: 'max',
  });

  await fc.assert(
    fc.asyncProperty(concurrentBatches, async (batches) => {
      await database.execAsync('DELETE FROM memories');
      await memoryTable.upsert(database, [
        buildMemory({ id: 'world-event', kind: 'event', sourceEventId: '03-10:2024:a', date: DATES[1] }),
      ]);
      for (const batch of batches) {
        await Promise.all(batch.map((operation) => runOperation(database, operation)));
        for (const { personalCount } of await getDateCounts(database)) expect(personalCount).toBeLessThan(2);
      }
    }),
    { ...PROPERTY_OPTIONS, numRuns: 300 },
  );
});

test('of two simultaneous free saves on one date, exactly the first is stored', async () => {
  const database = await createTestDatabase();

  const outcomes = await Promise.all(
    ['a', 'b'].map((id) => runOperation(database, { type: 'save', id, date: DATES[0] })),
  );

  expect(outcomes).toEqual(['saved', 'limitReached']);
});

test('after a lapse, both memories of a date stay editable', async () => {
  const database = await createTestDatabase();
  await memoryTable.upsert(
    database,
    ['a', 'b'].map((id) => buildMemory({ id, date: DATES[0], title: 'Before' })),
  );

  expect(await runOperation(database, { type: 'save', id: 'b', date: DATES[0] })).toBe('saved');
});
