import { buildCategory, buildMemory } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';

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
