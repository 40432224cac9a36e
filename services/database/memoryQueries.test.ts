import fc from 'fast-check';

import { buildCategory, buildMemory } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import { getDateCounts, getDayMemories, getMemory } from './memoryQueries';
import { categoryTable, memoryTable } from './tables';

async function createJournal(memories) {
  const database = await createTestDatabase();
  await memoryTable.upsert(database, memories.map(buildMemory));
  return database;
}

test("lists a day's live memories, the newest year first", async () => {
  const database = await createJournal([
    { date: '2022-01-10' },
    { date: '2025-01-10' },
    { date: '2024-01-11' },
    { date: '2023-01-10', deletedAt: 1 },
  ]);

  const memories = await getDayMemories(database, '01-10', 2025);

  expect(memories.map((memory) => memory.date)).toEqual(['2025-01-10', '2022-01-10']);
});

test('reads a deleted category as none', async () => {
  const database = await createJournal([{ id: 'memory', categoryId: 'category' }]);
  await categoryTable.upsert(database, [buildCategory({ id: 'category', deletedAt: 1 })]);

  expect(await getMemory(database, 'memory')).toMatchObject({ category: null });
});

test('counts personal, event and resurfacing memories per date', async () => {
  const date = '2022-01-10';
  const database = await createJournal([
    { date },
    { date, isMuted: true },
    { date, kind: 'event' },
    { date, deletedAt: 1 },
  ]);

  expect(await getDateCounts(database)).toEqual([
    { date, personalCount: 2, eventCount: 1, resurfacingCount: 1 },
  ]);
});

test('returns the same date counts after an edit that changes none', async () => {
  const database = await createJournal([{ date: '2022-01-10' }]);
  const dateCounts = await getDateCounts(database);

  await database.execAsync("UPDATE memories SET note = 'Edited'");

  expect(await getDateCounts(database)).toBe(dateCounts);
});

test('the date counts equal a recount after any sequence of writes', async () => {
  const database = await createTestDatabase();
  const writeArbitrary = fc.record({
    id: fc.constantFrom('first', 'second', 'third'),
    date: fc.constantFrom('2022-01-10', '2023-01-10'),
    kind: fc.constantFrom('personal', 'event'),
    isMuted: fc.boolean(),
    deletedAt: fc.constantFrom(null, null, 1),
    removesRow: fc.boolean(),
  });
  const recountSql = `SELECT date, sum(kind = 'personal') AS personalCount, sum(kind = 'event') AS eventCount,
    sum(kind = 'personal' AND NOT isMuted) AS resurfacingCount FROM memories WHERE deletedAt IS NULL GROUP BY date`;

  await fc.assert(
    fc.asyncProperty(writeArbitrary, async ({ removesRow, ...fields }) => {
      await memoryTable.upsert(database, [buildMemory(fields)]);
      if (removesRow) await database.runAsync('DELETE FROM memories WHERE id = ?', [fields.id]);
      expect(await getDateCounts(database)).toEqual(await database.getAllAsync(recountSql, []));
    }),
    PROPERTY_OPTIONS,
  );
});
