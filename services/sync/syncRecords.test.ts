import { BUILT_IN_CATEGORY_IDS } from '@/constants/builtInCategories';
import { categoryTable, memoryTable, placeTable } from '@/services/database/tables';
import { writeEntity } from '@/services/database/writeEntity';
import { buildMemory, buildPlace } from '@/test/factories';
import { createFakeSyncServer, type FakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { createSyncClient, TEST_EMAIL, type SyncClient } from '@/test/support/sync/createSyncClient';

import { getCursor } from './syncState';

let server: FakeSyncServer;
let first: SyncClient;
let second: SyncClient;

beforeEach(async () => {
  server = createFakeSyncServer({ pageSize: 2 });
  first = await createSyncClient(server);
  second = await createSyncClient(server);
  await first.saveMemory('memory', { note: 'base' });
  await syncClients(first, second);
});

async function syncClients(...clients: SyncClient[]) {
  for (const client of clients) await client.syncAll();
}

function interceptNextResponse({ transport: { switches } }: SyncClient, intercept) {
  switches.interceptResponse = async () => {
    switches.interceptResponse = async () => undefined;
    return intercept();
  };
}

test('keeps a row dirty that is edited while its request is in flight', async () => {
  await first.saveMemory('memory', { note: 'sent' });
  interceptNextResponse(first, () => first.saveMemory('memory', { note: 'typed meanwhile' }));

  await first.syncRecords();

  expect(await first.getMemoryRow('memory')).toMatchObject({ note: 'typed meanwhile', isDirty: true });
});

test('creates no conflict when it resends a change whose response was lost', async () => {
  await first.saveMemory('memory', { note: 'edited' });
  interceptNextResponse(first, () => Promise.reject(new TypeError('Network request failed')));
  await expect(first.syncRecords()).rejects.toMatchObject({ code: 'unreachable' });

  await syncClients(first, second);

  expect(await second.getLiveMemories()).toMatchObject([{ note: 'edited' }]);
  expect(await second.getLiveConflicts()).toEqual([]);
});

test('lets a later edit win although its clock is behind', async () => {
  second.context.clock.setTime('2001-01-01T00:00:00Z');
  await second.saveMemory('memory', { note: 'from the slow clock' });

  await syncClients(second, first);

  expect((await first.getMemoryRow('memory')).note).toBe('from the slow clock');
});

test.each([
  { name: "a captive portal's HTML", body: '<html>Log in</html>', status: 200, code: 'invalid_response' },
  { name: "another service's JSON", body: '{"ok":true}', status: 200, code: 'invalid_response' },
  { name: 'an empty body', body: '', status: 200, code: 'invalid_response' },
  { name: "a proxy's 401", body: 'Unauthorized', status: 401, code: 'invalid_response' },
  { name: 'a 502', body: 'Bad Gateway', status: 502, code: 'unavailable' },
])('changes nothing locally on $name', async ({ body, status, code }) => {
  await first.saveMemory('memory', { note: 'edited' });
  const cursor = await getCursor(first.database);
  interceptNextResponse(first, () => new Response(body, { status }));

  await expect(first.syncRecords()).rejects.toMatchObject({ code });

  expect(await first.getMemoryRow('memory')).toMatchObject({ note: 'edited', isDirty: true });
  expect(await getCursor(first.database)).toBe(cursor);
});

test('applies no response that arrives after the job was stopped', async () => {
  await first.saveMemory('memory', { note: 'edited' });
  await first.syncRecords();
  interceptNextResponse(second, () => second.controller.abort());

  await expect(second.syncRecords()).rejects.toThrow('aborted');

  expect((await second.getMemoryRow('memory')).note).toBe('base');
});

test('moves a memory that another phone deleted to Recently Deleted, with its text', async () => {
  await first.deleteMemory('memory');

  await syncClients(first, second);

  expect(await second.getMemoryRow('memory')).toMatchObject({
    note: 'base',
    deletedAt: expect.any(Number),
    retainedUntil: Date.parse('2027-07-14T12:00:00Z'),
  });
});

test('sends no text in a tombstone', async () => {
  await first.deleteMemory('memory');

  await first.syncRecords();

  expect(server.getAccount(TEST_EMAIL).rows.get('memory/memory').record.data).toBeNull();
});

test('erases the coordinates of a place that another phone deleted', async () => {
  const place = buildPlace({ source: 'current' });
  await placeTable.upsert(first.database, [place]);
  await syncClients(first, second);
  await placeTable.upsert(first.database, [
    { ...place, updatedAt: place.updatedAt + 1, deletedAt: 1, changeId: 'x' },
  ]);

  await syncClients(first, second);

  expect(await placeTable.getById(second.database, place.id)).toMatchObject({ name: '', lat: 0, lng: 0 });
});

test('resumes an interrupted download after cursor_expired', async () => {
  await memoryTable.upsert(first.database, [buildMemory(), buildMemory(), buildMemory()]);
  await syncClients(first, second);
  await first.deleteMemory('memory');
  await first.syncRecords();
  await server.runPurge();
  const failingRequestCount = second.transport.requestLog.length + 3;
  second.transport.switches.interceptResponse = async () => {
    if (second.transport.requestLog.length === failingRequestCount)
      throw new TypeError('Network request failed');
  };
  await expect(second.syncRecords()).rejects.toMatchObject({ code: 'unreachable' });
  expect(await second.getLiveMemories()).toHaveLength(4);

  await second.syncRecords();

  expect(await second.getLiveMemories()).toEqual(await first.getLiveMemories());
});

test('uploads memories and photos again after the server is restored from a backup', async () => {
  const backup = server.createBackup();
  const photo = await first.importPhoto();
  await first.saveMemory('later', { photos: [photo] });
  await first.syncAll();
  server.restoreBackup(backup);

  await syncClients(first, second);

  expect(await second.getLiveMemories()).toMatchObject([{ id: 'later' }, { id: 'memory' }]);
  expect(second.context.photos.getPhotoUri(photo.id)).not.toBeNull();
});

test('gives up on a server that refuses every cursor', async () => {
  const body = JSON.stringify({ code: 'history_diverged', message: '' });
  first.transport.switches.interceptResponse = async () => new Response(body, { status: 409 });

  await expect(first.syncRecords()).rejects.toMatchObject({ code: 'history_diverged' });
});

test.each([true, false])(
  "takes the account's category choices on a new phone (canUpload: %s)",
  async (canUpload) => {
    const art = await categoryTable.getById(first.database, BUILT_IN_CATEGORY_IDS.art);
    await first.runCommand((transaction, context) =>
      writeEntity(transaction, context, categoryTable, { ...art, enabled: false }),
    );
    await first.syncRecords();
    const newPhone = await createSyncClient(server);
    newPhone.context.canUpload = canUpload;

    await newPhone.syncRecords();

    expect(await categoryTable.getById(newPhone.database, art.id)).toMatchObject({ enabled: false });
  },
);

test('keeps a local edit while it only downloads', async () => {
  second.context.canUpload = false;
  await second.saveMemory('memory', { note: 'local' });
  await first.saveMemory('memory', { note: 'remote' });

  await syncClients(first, second, first);

  expect((await first.getMemoryRow('memory')).note).toBe('remote');
  expect((await second.getMemoryRow('memory')).note).toBe('local');
});
