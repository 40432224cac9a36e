import { memoryTable } from '@/services/database/tables';
import { updateSearchIndex } from '@/services/database/searchIndex';
import { buildCategory, buildMemory, buildPlace, buildSong } from '@/test/factories';
import { createTestDatabase } from '@/test/fakes/createTestDatabase';
import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { flushBackgroundWork } from '@/test/support/backgroundWork';
import { startStore } from '@/test/support/startStore';
import { prepareSyncServices } from '@/test/support/sync/prepareSyncServices';
import { waitFor } from '@testing-library/react-native';

import { eraseJournal } from './eraseJournal';

const FERRY = buildMemory({ title: 'Ferry', songId: 'song', placeId: 'place', isDirty: true });

async function dumpTables(database) {
  const tables = await database.getAllAsync("SELECT name FROM sqlite_schema WHERE type = 'table'", []);
  const entries = tables.map(async ({ name }) => [
    name,
    await database.getAllAsync(`SELECT * FROM ${name}`, []),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

async function startJournal() {
  const { store, services } = await startStore({
    isPremium: true,
    settings: { remindersEnabled: true, calendarSync: true, appearance: 'dark' },
    memories: [FERRY],
    categories: [buildCategory()],
    songs: [buildSong({ id: 'song' })],
    places: [buildPlace({ id: 'place' })],
  });
  await flushBackgroundWork();
  async function erase() {
    const outcome = await store.dispatch(eraseJournal());
    await flushBackgroundWork();
    return outcome;
  }
  return { store, services, erase };
}

test('leaves every table as a fresh install has it', async () => {
  const { services, erase } = await startJournal();
  await services.database.execAsync(
    "INSERT INTO drafts VALUES ('draft', '{}', 0); UPDATE categories SET enabled = 0",
  );
  await updateSearchIndex(services.database);

  await erase();

  expect(await dumpTables(services.database)).toEqual(await dumpTables(await createTestDatabase()));
});

test('deletes photos, cached shares and exports', async () => {
  const { services, erase } = await startJournal();
  await services.photos.importPhoto('file:///photo.jpg', 'photo');
  for (const path of ['postcards/a.jpg', 'playlist/a.csv', 'import/a']) {
    await services.cache.writeBytes(path, new Uint8Array(1));
  }
  services.transferFiles.createExportFile('journal.zip');

  await erase();

  expect([...services.documents.files.keys(), ...services.cache.files.keys()]).toEqual([]);
  expect(services.transferFiles.getExportedFiles()).toEqual([]);
});

test.each([
  [
    'widgets',
    ({ widgets }) => widgets.getEntries().filter((entry) => JSON.stringify(entry).includes('Ferry')),
  ],
  ['reminders', ({ notifications }) => notifications.getScheduled()],
  ['calendar events', ({ deviceCalendar }) => deviceCalendar.getEvents()],
])('clears the %s', async (_name, getContent) => {
  const { services, erase } = await startJournal();
  expect(getContent(services)).not.toEqual([]);

  await erase();

  expect(getContent(services)).toEqual([]);
});

test('keeps Premium and the display settings', async () => {
  const { store, erase } = await startJournal();

  await erase();

  expect(store.getState()).toMatchObject({
    entitlement: { isPremium: true },
    settings: { appearance: 'dark' },
  });
});

test('reports a calendar that could not be deleted, and still erases the journal', async () => {
  const { services, erase } = await startJournal();
  services.deviceCalendar.findCalendar = () => Promise.reject(new Error('permission revoked'));

  expect(await erase()).toEqual({ isCalendarRemoved: false });
  expect(await memoryTable.select(services.database, '')).toEqual([]);
});

test('erases the journal although the session token is unreadable', async () => {
  const { services, erase } = await startJournal();
  services.tokenStore.getSession = () => Promise.reject(new Error('keychain entry cannot be decrypted'));

  await erase();

  expect(await memoryTable.select(services.database, '')).toEqual([]);
});

test('signs out, and the account keeps its data', async () => {
  const server = createFakeSyncServer();
  const { store, services } = await startStore({
    services: await prepareSyncServices(server, { memories: [FERRY] }),
  });
  await waitFor(async () =>
    expect((await memoryTable.getById(services.database, FERRY.id)).isDirty).toBe(false),
  );

  await store.dispatch(eraseJournal());
  const { services: otherPhone } = await startStore({ services: await prepareSyncServices(server) });

  expect(await services.tokenStore.getSession()).toBeNull();
  await waitFor(async () =>
    expect(await memoryTable.getById(otherPhone.database, FERRY.id)).toMatchObject({
      title: 'Ferry',
      deletedAt: null,
    }),
  );
});
