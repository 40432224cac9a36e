import { waitFor } from '@testing-library/react-native';

import { searchMemories } from '@/services/database/searchQueries';
import { buildMemory } from '@/test/factories';
import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { startStore } from '@/test/support/startStore';
import { prepareSyncServices } from '@/test/support/sync/prepareSyncServices';
import { runExport, runImport } from '@/test/support/transfer';
import { parseSearchTerms } from '@/utils/search/matching';

const NO_FILTERS = { categoryId: null, year: null, hasPhoto: false, hasSong: false, hasPlace: false };
const NOTES_BY_QUERY = {
  北京: ['今天去了北京'],
  creme: ['Crème brûlée'.normalize('NFD'), 'Crème brûlée'.normalize('NFC')],
  москва: ['Москва'],
  '🎂': ['cake 🎂 after'],
};
const memories = Object.values(NOTES_BY_QUERY)
  .flat()
  .map((note) => buildMemory({ note, isDirty: true }));

async function findNotesByQuery({ services }) {
  const entries = Object.keys(NOTES_BY_QUERY).map(async (query) => {
    const { results } = await searchMemories(services.database, {
      ...NO_FILTERS,
      terms: parseSearchTerms(query),
    });
    return [query, results.map((result) => result.memory.excerpt).sort()];
  });
  return Object.fromEntries(await Promise.all(entries));
}

test('finds the unchanged notes on a phone that received them by sync', async () => {
  const server = createFakeSyncServer();
  await startStore({ services: await prepareSyncServices(server, { memories }) });

  const otherPhone = await startStore({ services: await prepareSyncServices(server) });

  await waitFor(async () => expect(await findNotesByQuery(otherPhone)).toEqual(NOTES_BY_QUERY));
});

test('finds the unchanged notes on a phone that restored them from an export', async () => {
  const { zips } = await runExport(await startStore({ isPremium: true, memories }));
  const otherPhone = await startStore();

  await runImport(otherPhone, zips[0]);

  expect(await findNotesByQuery(otherPhone)).toEqual(NOTES_BY_QUERY);
});
