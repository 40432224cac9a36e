import { createPhotoStore } from '@/services/photos/createPhotoStore';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { createFakeImageCodec } from '@/test/fakes/createFakeImageCodec';
import { createFakeSyncServer, type FakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { createSyncClient, TEST_EMAIL, type SyncClient } from '@/test/support/sync/createSyncClient';
import { getPhotoLocalUri } from '@/utils/photos';

import { resumeAllDownloads } from './photoQueues';
import { downloadNextPhotos } from './transferPhotos';

let server: FakeSyncServer;
let first: SyncClient;
let second: SyncClient;

beforeEach(async () => {
  server = createFakeSyncServer();
  first = await createSyncClient(server);
  second = await createSyncClient(server);
});

async function saveMemoryWithPhotos(count: number, memoryId = 'memory') {
  const photos = await Promise.all(
    Array.from({ length: count }, (_, index) => first.importPhoto(`${index}`)),
  );
  await first.saveMemory(memoryId, { photos });
  await first.syncRecords();
  return photos;
}

const getStoredPhotoIds = () => [...server.getAccount(TEST_EMAIL).photos.keys()];

test('uploads a photo after the document directory has moved', async () => {
  const [photo] = await saveMemoryWithPhotos(1);
  const movedDocuments = createFakeFileStore('file:///moved', first.documents.files);
  first.context.photos = createPhotoStore(movedDocuments, createFakeImageCodec());

  await first.transferPhotos();

  expect(getStoredPhotoIds()).toEqual([photo.id]);
});

test('does not upload a photo again when its memory is edited', async () => {
  await saveMemoryWithPhotos(1);
  await first.transferPhotos();
  await first.saveMemory('memory', { note: 'edited' });

  await first.syncAll();

  expect(first.transport.requestLog.filter((request) => request.startsWith('PUT'))).toHaveLength(1);
});

test('looks up the missing photos once for each batch of 20', async () => {
  for (const memoryId of ['first', 'second', 'third']) await saveMemoryWithPhotos(10, memoryId);

  await first.transferPhotos();

  const lookups = first.transport.requestLog.filter((request) => request === 'POST /media/missing');
  expect(lookups).toHaveLength(2);
});

test('keeps a photo queued when a captive portal answers for the server', async () => {
  await saveMemoryWithPhotos(1);
  first.transport.switches.interceptResponse = async () => new Response('<html>Log in</html>');

  await expect(first.transferPhotos()).rejects.toMatchObject({ code: 'invalid_response' });

  expect(await first.getSummary()).toMatchObject({ pendingUploadCount: 1 });
});

test('uploads the other photos when the server refuses one', async () => {
  const [refusedPhoto, photo] = await saveMemoryWithPhotos(2);
  first.documents.files.set(getPhotoLocalUri(refusedPhoto.id), Uint8Array.of(1, 2, 3));

  await first.transferPhotos();

  expect(getStoredPhotoIds()).toEqual([photo.id]);
  expect(await first.getSummary()).toMatchObject({ pendingUploadCount: 1, rejectedCount: 1 });
});

test('uploads a photo again that a restore lost before the cursor covered it', async () => {
  const [photo] = await saveMemoryWithPhotos(1);
  const backup = server.createBackup();
  first.transport.switches.interceptResponse = async (request) => {
    first.transport.switches.isOffline = request.method === 'PUT';
  };
  await expect(first.transferPhotos()).rejects.toMatchObject({ code: 'unreachable' });
  Object.assign(first.transport.switches, { isOffline: false, interceptResponse: async () => undefined });
  server.restoreBackup(backup);

  await first.syncAll();

  expect(getStoredPhotoIds()).toEqual([photo.id]);
});

test('downloads a priority photo in the first batch', async () => {
  const lastPhoto = (await saveMemoryWithPhotos(10)).at(-1);
  await first.transferPhotos();
  await second.syncRecords();

  await downloadNextPhotos(second.context, [lastPhoto.id]);

  expect(second.context.photos.getPhotoUri(lastPhoto.id)).not.toBeNull();
  expect((await second.getSummary()).pendingDownloadCount).toBeGreaterThan(0);
});

test('stores no download that does not match its hash', async () => {
  const [photo] = await saveMemoryWithPhotos(1);
  server.getAccount(TEST_EMAIL).photos.set(photo.id, Uint8Array.of(0xff, 0xd8, 0xff));

  await second.syncAll();

  expect(second.documents.files.size).toBe(0);
  expect(await second.getSummary()).toMatchObject({ pendingDownloadCount: 1 });
});

test('stops waiting for a photo that no memory uses any more', async () => {
  await saveMemoryWithPhotos(1);
  await second.syncAll();
  await second.saveMemory('memory', { photos: [] });

  await resumeAllDownloads(second.database);

  expect(await second.getSummary()).toMatchObject({ pendingDownloadCount: 0 });
});
