import { buildMemory } from '@/test/factories';
import { createFakeRandomSource } from '@/test/fakes/createFakeRandomSource';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';

import { countShuffleMemories, pickRandomMemory } from './shuffleQueries';
import { memoryTable } from './tables';

const TODAY = '2027-06-14';
const ELIGIBLE_COUNT = 10;
const PICK_COUNT = 2000;
/** The chi-squared value that a uniform source exceeds with p = 0.001, at 9 degrees of freedom. */
const CRITICAL_CHI_SQUARED = 27.88;

async function createJournal(memories) {
  const database = await createTestDatabase();
  await memoryTable.upsert(database, memories);
  return database;
}

// Uneven gaps between eligible rows would bias a pick of the next rowid; 600 gap rows force the scan.
test.each([0, 40, 600])('picks uniformly with %i ineligible rows before the last memory', async (gapSize) => {
  const eligible = Array.from({ length: ELIGIBLE_COUNT }, (_, index) =>
    buildMemory({ id: `m${index}`, date: index < 7 ? '2020-01-01' : `202${index - 5}-05-05` }),
  );
  const gap = Array.from({ length: gapSize }, () => buildMemory({ isMuted: true }));
  const database = await createJournal([
    buildMemory({ id: 'seen' }),
    ...eligible.slice(0, -1),
    ...gap,
    eligible.at(-1),
  ]);
  const random = createFakeRandomSource(20270614);

  const pickCounts = new Map();
  for (let index = 0; index < PICK_COUNT; index += 1) {
    const { id } = await pickRandomMemory(database, random, TODAY, ['seen']);
    pickCounts.set(id, (pickCounts.get(id) ?? 0) + 1);
  }

  const expectedCount = PICK_COUNT / ELIGIBLE_COUNT;
  const chiSquared = [...pickCounts.values()].reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  expect([...pickCounts.keys()].sort()).toEqual(eligible.map(({ id }) => id));
  expect(chiSquared).toBeLessThan(CRITICAL_CHI_SQUARED);
});

test.each([
  ['dated today', { date: TODAY }],
  ['muted', { isMuted: true }],
  ['deleted', { deletedAt: 1 }],
])('excludes a memory that is %s', async (_, fields) => {
  const database = await createJournal([buildMemory(fields)]);

  expect(await pickRandomMemory(database, createFakeRandomSource(), TODAY, [])).toBeNull();
  expect(await countShuffleMemories(database, TODAY)).toBe(0);
});

test.each([
  ['from yesterday', { date: '2027-06-13' }],
  ['of kind event', { date: '1969-07-20', kind: 'event' }],
])('includes a memory %s', async (_, fields) => {
  const database = await createJournal([buildMemory(fields)]);

  expect(await pickRandomMemory(database, createFakeRandomSource(), TODAY, [])).toMatchObject(fields);
  expect(await countShuffleMemories(database, TODAY)).toBe(1);
});
