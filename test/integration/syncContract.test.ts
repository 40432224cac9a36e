import { randomUUID } from 'node:crypto';

import { restoreMemory } from '@/services/database/memoryCommands';
import { categoryTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import { resolveConflict } from '@/services/sync/conflicts';
import { createApiClient } from '@/services/sync/createApiClient';
import { resumeAllDownloads } from '@/services/sync/photoQueues';
import { subscribeToNotices } from '@/services/sync/subscribeToNotices';
import { buildCategory, buildMemory, buildPlace, buildSong } from '@/test/factories';
import { createFakeSyncTransport, FAKE_SERVER_URL } from '@/test/fakes/createFakeSyncTransport';
import { createFakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { createNodeTransport } from '@/test/support/sync/createNodeTransport';
import { createSyncClient, type SyncClient } from '@/test/support/sync/createSyncClient';
import { startApiServer } from '@/test/support/sync/startApiServer';

const startFakeServer = async () => ({ ...createFakeSyncServer(), serverUrl: FAKE_SERVER_URL, stop() {} });

describe.each([
  { name: 'fake', startServer: startFakeServer, createTransport: createFakeSyncTransport },
  { name: 'real', startServer: startApiServer, createTransport: createNodeTransport },
])('the $name server', ({ startServer, createTransport }) => {
  let server;
  let first: SyncClient;
  let second: SyncClient;

  const createEmail = () => `${randomUUID()}@example.com`;
  const createClient = (email: string) =>
    createSyncClient(server, { transport: createTransport(server), email });
  const createAnonymousApi = () => createApiClient(createTransport(server), { serverUrl: server.serverUrl });

  async function syncClients(...clients: SyncClient[]) {
    for (const client of clients) await client.syncAll();
  }

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.stop());
  beforeEach(async () => {
    const email = createEmail();
    first = await createClient(email);
    second = await createClient(email);
  });

  describe('sign-in', () => {
    test('identifies itself with the supported protocol version', async () => {
      await expect(createAnonymousApi().checkServer()).resolves.toBeUndefined();
    });

    test('refuses a malformed email address', async () => {
      await expect(createAnonymousApi().requestCode('mira')).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });

    test('refuses a second code request within the resend interval', async () => {
      const email = createEmail();
      await createAnonymousApi().requestCode(email);

      await expect(createAnonymousApi().requestCode(email)).rejects.toMatchObject({
        code: 'rate_limited',
        details: { retryAfterSeconds: expect.any(Number) },
      });
    });

    test('expires a code after five wrong attempts', async () => {
      const [api, email] = [createAnonymousApi(), createEmail()];
      await api.requestCode(email);
      const code = await server.getCode(email);
      const wrongCode = code === '000000' ? '000001' : '000000';

      for (let attempt = 0; attempt < 5; attempt += 1) {
        await expect(api.verifyCode(email, wrongCode)).rejects.toMatchObject({ code: 'invalid_code' });
      }

      await expect(api.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
    });

    test('renews a token for the same account', async () => {
      Object.assign(first.session, await first.context.api.renewSession());

      expect(first.session.accountId).toBe(second.session.accountId);
      await expect(first.syncRecords()).resolves.toBeUndefined();
    });

    test('revokes only the session that signs out', async () => {
      await first.context.api.revokeSession();

      await expect(first.syncRecords()).rejects.toMatchObject({ code: 'unauthorized' });
      await expect(second.syncRecords()).resolves.toBeUndefined();
    });

    test('revokes every session of a deleted account', async () => {
      await first.context.api.deleteAccount();

      await expect(second.syncRecords()).rejects.toMatchObject({ code: 'unauthorized' });
    });
  });

  describe('records', () => {
    test.each([
      { table: memoryTable, row: buildMemory({ note: 'Peaches', isMuted: true }) },
      { table: categoryTable, row: buildCategory() },
      { table: placeTable, row: buildPlace({ favourite: true }) },
      { table: songTable, row: buildSong({ url: 'https://example.com/song' }) },
    ])('copies every field of $table.name', async ({ table, row }) => {
      await table.upsert(first.database, [row]);

      await syncClients(first, second);

      expect(await table.getById(second.database, row.id)).toEqual({ ...row, isDirty: false });
    });

    test.each([
      '今天去了北京',
      'Crème brûlée',
      'Crème brûlée'.normalize('NFD'),
      'Москва',
      'cake 🎂 after',
      '100% "\\\n',
    ])('leaves the note %j unchanged', async (note) => {
      await first.saveMemory('memory', { note });

      await syncClients(first, second);

      expect((await second.getMemoryRow('memory')).note).toBe(note);
    });

    test('pages through more than 500 records in both directions', async () => {
      await memoryTable.upsert(
        first.database,
        Array.from({ length: 1_100 }, () => buildMemory()),
      );

      await syncClients(first, second);

      expect(await second.getLiveMemories()).toHaveLength(1_100);
    });

    test('splits an upload that would exceed 4 MiB', async () => {
      const note = '🎂'.repeat(10_000);
      await memoryTable.upsert(
        first.database,
        Array.from({ length: 120 }, () => buildMemory({ note })),
      );

      await syncClients(first, second);

      expect(await second.getLiveMemories()).toHaveLength(120);
    });

    test('keeps the earlier of two offline edits as a version that can be restored', async () => {
      await first.saveMemory('memory', { note: 'base' });
      await syncClients(first, second);
      first.context.clock.setTime('2027-06-15T10:00:00Z');
      await first.saveMemory('memory', { note: 'base A' });
      second.context.clock.setTime('2027-06-15T10:05:00Z');
      await second.saveMemory('memory', { note: 'base B' });

      await syncClients(first, second, first);

      expect((await first.getMemoryRow('memory')).note).toBe('base B');
      expect((await second.getMemoryRow('memory')).note).toBe('base B');
      const [conflict] = await second.getLiveConflicts();
      await second.runCommand(resolveConflict, { conflictId: conflict.id, choice: 'restore' });
      await syncClients(second, first);
      expect((await first.getMemoryRow('memory')).note).toBe('base A');
      expect(await first.getLiveConflicts()).toEqual([]);
    });

    test('deletes a memory on a phone that returns after the purge, and uploads its new one', async () => {
      await first.saveMemory('deleted');
      await syncClients(first, second);
      await first.deleteMemory('deleted');
      await first.syncAll();
      await server.runPurge();
      await second.saveMemory('new');

      await syncClients(second, first);

      expect(await first.getLiveMemories()).toMatchObject([{ id: 'new' }]);
      expect(await second.getLiveMemories()).toMatchObject([{ id: 'new' }]);
      expect((await second.getMemoryRow('deleted')).retainedUntil).not.toBeNull();
    });

    test('rejects an invalid record without blocking the others', async () => {
      await memoryTable.upsert(first.database, [
        buildMemory({ date: '2022-13-40' }),
        buildMemory({ id: 'valid' }),
      ]);

      await syncClients(first, second);

      expect(await second.getLiveMemories()).toMatchObject([{ id: 'valid' }]);
      expect(await first.getSummary()).toMatchObject({ pendingChangeCount: 1, rejectedCount: 1 });
    });

    test("refuses another account's cursor", async () => {
      const { cursor } = await (await createClient(createEmail())).context.api.exchangeChanges(null, []);

      await expect(first.context.api.exchangeChanges(cursor, [])).rejects.toMatchObject({
        code: 'history_diverged',
      });
    });
  });

  describe('photos', () => {
    test('downloads a photo that is uploaded after its record', async () => {
      const photo = await first.importPhoto();
      await first.saveMemory('memory', { photos: [photo] });
      await first.syncRecords();
      await second.syncAll();
      expect(second.context.photos.getPhotoUri(photo.id)).toBeNull();

      await first.transferPhotos();
      await resumeAllDownloads(second.database);
      await second.transferPhotos();

      expect(await second.context.photos.readPhoto(photo.id)).toEqual(
        await first.context.photos.readPhoto(photo.id),
      );
    });

    test('serves the photo of a memory that is restored after the purge', async () => {
      const photo = await first.importPhoto();
      await first.saveMemory('memory', { photos: [photo] });
      await first.syncAll();
      await first.deleteMemory('memory');
      await first.syncAll();
      await server.runPurge();

      await first.runCommand(restoreMemory, 'memory');
      await syncClients(first, second);

      expect(second.context.photos.getPhotoUri(photo.id)).not.toBeNull();
    });

    test('refuses other bytes for a stored photo', async () => {
      const photoId = randomUUID();
      await first.context.api.uploadPhoto(photoId, Uint8Array.of(0xff, 0xd8, 0xff, 1));

      await expect(
        first.context.api.uploadPhoto(photoId, Uint8Array.of(0xff, 0xd8, 0xff, 2)),
      ).rejects.toMatchObject({
        code: 'photo_mismatch',
      });
    });

    test('shows a photo to its own account only', async () => {
      const photoId = randomUUID();
      await first.context.api.uploadPhoto(photoId, Uint8Array.of(0xff, 0xd8, 0xff, 1));
      const otherAccount = await createClient(createEmail());

      expect(await second.context.api.findMissingPhotoIds([photoId])).toEqual([]);
      expect(await otherAccount.context.api.findMissingPhotoIds([photoId])).toEqual([photoId]);
    });

    test('lists missing photo ids in the letter case of the request', async () => {
      const [uploadedId, missingId] = [randomUUID().toUpperCase(), randomUUID().toUpperCase()];
      await first.context.api.uploadPhoto(uploadedId, Uint8Array.of(0xff, 0xd8, 0xff, 1));

      expect(await first.context.api.findMissingPhotoIds([uploadedId, missingId])).toEqual([missingId]);
    });

    test('refuses a lookup of more than 500 photo ids', async () => {
      const photoIds = Array.from({ length: 501 }, () => randomUUID());

      await expect(first.context.api.findMissingPhotoIds(photoIds)).rejects.toMatchObject({
        code: 'invalid_request',
      });
    });
  });

  test('sends a notice for each change of records and photos', async () => {
    let resolveNotice;
    const waitForNotice = () => new Promise((resolve) => (resolveNotice = resolve));
    const { serverUrl, token } = second.session;
    const { signal, random } = second.context;
    const onNotice = (notice) => resolveNotice(notice);
    subscribeToNotices(second.transport, { serverUrl, getToken: () => token, onNotice, signal, random });
    const notices = [await waitForNotice()];

    await first.saveMemory('memory', { photos: [await first.importPhoto()] });
    for (const runStep of [first.syncRecords, first.transferPhotos]) {
      notices.push((await Promise.all([waitForNotice(), runStep()]))[0]);
    }
    second.controller.abort();

    expect(notices).toEqual(['ready', 'recordsChanged', 'mediaChanged']);
  });
});
