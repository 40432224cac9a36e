import { deleteMemory, setMemoryMuted } from '@/services/database/memoryCommands';
import { memoryTable } from '@/services/database/tables';
import { buildMemory } from '@/test/factories';
import { startStore } from '@/test/support/startStore';

import { writeJournal } from '../../journalWrites';
import { loadShuffleCard } from './loadShuffleCard';
import { cardRequested } from './shuffleSlice';

const buildMemories = (count) =>
  Array.from({ length: count }, (_, index) => buildMemory({ id: `m${index}` }));

async function dealIds(store, count) {
  const ids = [];
  for (let index = 0; index < count; index += 1) {
    store.dispatch(cardRequested());
    ids.push((await store.dispatch(loadShuffleCard())).memory.id);
  }
  return ids;
}

const deleteById = (store, memoryId) =>
  store.dispatch(writeJournal((transaction, context) => deleteMemory(transaction, context, memoryId)));

test('deals every memory once in each round', async () => {
  const { store } = await startStore({ memories: buildMemories(50) });

  const ids = await dealIds(store, 100);

  expect([new Set(ids.slice(0, 50)).size, new Set(ids.slice(50)).size]).toEqual([50, 50]);
});

test('never starts a round with the memory that ended the previous one', async () => {
  const { store } = await startStore({ memories: buildMemories(3) });

  const ids = await dealIds(store, 150);

  expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
});

test('deals the only memory again under a new key', async () => {
  const { store } = await startStore({ memories: buildMemories(1) });
  const firstCard = await store.dispatch(loadShuffleCard());

  store.dispatch(cardRequested());
  const secondCard = await store.dispatch(loadShuffleCard());

  expect(secondCard).toMatchObject({ memory: { id: 'm0' }, seenCount: 1 });
  expect(secondCard.key).not.toBe(firstCard.key);
});

test('deals a memory added during a round before any repeat', async () => {
  const { store, services } = await startStore({ memories: buildMemories(3) });
  await dealIds(store, 3);

  await memoryTable.upsert(services.database, [buildMemory({ id: 'added' })]);

  expect(await dealIds(store, 1)).toEqual(['added']);
});

test('keeps the current card until another is requested', async () => {
  const { store } = await startStore({ memories: buildMemories(20) });
  const card = await store.dispatch(loadShuffleCard());

  expect(await store.dispatch(loadShuffleCard())).toEqual(card);
});

test('replaces the current card when its memory is muted', async () => {
  const { store } = await startStore({ memories: buildMemories(2) });
  const [mutedId] = await dealIds(store, 1);

  await store.dispatch(
    writeJournal((transaction, context) => setMemoryMuted(transaction, context, mutedId, true)),
  );

  expect((await store.dispatch(loadShuffleCard())).memory.id).not.toBe(mutedId);
});

test('leaves a deleted memory out of seenCount', async () => {
  const { store } = await startStore({ memories: buildMemories(3) });
  const [firstId] = await dealIds(store, 3);

  await deleteById(store, firstId);

  expect((await store.dispatch(loadShuffleCard())).seenCount).toBe(2);
});

test('returns null once the last memory is deleted', async () => {
  const { store } = await startStore({ memories: buildMemories(1) });
  await dealIds(store, 1);

  await deleteById(store, 'm0');

  expect(await store.dispatch(loadShuffleCard())).toBeNull();
});

test('counts two requests before a deal as one', async () => {
  const { store } = await startStore({ memories: buildMemories(3) });
  await dealIds(store, 1);

  store.dispatch(cardRequested());
  store.dispatch(cardRequested());

  expect(store.getState().shuffle.requestIndex).toBe(1);
});
