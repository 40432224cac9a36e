import { waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/constants/time';
import { saveMemory } from '@/services/database/memoryCommands';
import { memoryTable } from '@/services/database/tables';
import { getBinding, getSyncSummary, replaceBinding } from '@/services/sync/syncState';
import { buildMemory, buildMemoryInput } from '@/test/factories';
import { createFakeSyncServer, type FakeSyncServer } from '@/test/fakes/syncServer/createFakeSyncServer';
import { startStore } from '@/test/support/startStore';
import { createSyncClient, TEST_EMAIL } from '@/test/support/sync/createSyncClient';
import { prepareSyncServices } from '@/test/support/sync/prepareSyncServices';

import { applicationStopped } from '../actions';
import { journalApi } from '../api/journalApi';
import '../api/memoryEndpoints';
import { writeJournal } from '../journalWrites';
import { deleteAccount, signOut } from '../slices/session/signOut';
import { downloadMissingPhotos } from '../slices/sync/downloadMissingPhotos';
import { selectSyncStatus } from '../slices/sync/syncStatus';

let server: FakeSyncServer;

beforeEach(() => {
  server = createFakeSyncServer();
});

async function startPhone(services) {
  const { store } = await startStore({ services });
  return {
    store,
    services,
    saveMemory: (fields = {}) =>
      store.dispatch(
        writeJournal((transaction, context) =>
          saveMemory(transaction, context, buildMemoryInput({ id: 'memory', ...fields })),
        ),
      ),
    waitForStatus: (status: string) =>
      waitFor(async () => {
        const summary = await getSyncSummary(services.database);
        expect(selectSyncStatus(store.getState(), summary)).toBe(status);
      }),
    resumeApplication() {
      services.lifecycle.emit('background');
      services.lifecycle.emit('active');
    },
  };
}

async function startSyncedPhone() {
  const phone = await startPhone(await prepareSyncServices(server));
  await phone.waitForStatus('upToDate');
  return phone;
}

const hasServerMemory = (id = 'memory') => server.getAccount(TEST_EMAIL).rows.has(`memory/${id}`);
const waitForServerMemory = () => waitFor(() => expect(hasServerMemory()).toBe(true));

test('uploads at launch', async () => {
  await startPhone(await prepareSyncServices(server, { memories: [buildMemory({ id: 'memory' })] }));

  await waitForServerMemory();
});

test("refreshes another phone's queries after a change", async () => {
  const [first, second] = [await startSyncedPhone(), await startSyncedPhone()];
  const { getMemory } = journalApi.endpoints;
  await second.store.dispatch(getMemory.initiate('memory'));

  await first.saveMemory({ title: 'Hydra' });

  await waitFor(() => expect(getMemory.select('memory')(second.store.getState()).data?.title).toBe('Hydra'));
});

test('downloads a photo that is uploaded after its record', async () => {
  const [first, second] = [await startSyncedPhone(), await startSyncedPhone()];
  const photo = await first.services.photos.importPhoto('file:///lake.jpg', first.services.random.createId());
  first.services.syncTransport.switches.delayMs = 20;

  await first.saveMemory({ photos: [photo] });

  await waitFor(() => expect(second.services.photos.getPhotoUri(photo.id)).not.toBeNull());
  expect(
    second.services.syncTransport.requestLog.filter((request) => request.startsWith('GET')),
  ).toHaveLength(2);
});

test('sends an offline change on reconnect', async () => {
  const phone = await startSyncedPhone();
  phone.services.connectivity.setOnline(false);
  await phone.saveMemory();
  await phone.waitForStatus('offline');
  expect(hasServerMemory()).toBe(false);

  phone.services.connectivity.setOnline(true);

  await waitForServerMemory();
});

test('syncs on foreground', async () => {
  const phone = await startSyncedPhone();
  await memoryTable.upsert(phone.services.database, [buildMemory({ id: 'memory' })]);

  phone.resumeApplication();

  await waitForServerMemory();
});

test('retries by itself after the server was unreachable', async () => {
  const phone = await startSyncedPhone();
  phone.services.syncTransport.switches.isOffline = true;
  await phone.saveMemory();
  await phone.waitForStatus('failed');

  phone.services.syncTransport.switches.isOffline = false;

  await waitForServerMemory();
});

test('resumes the upload queue after a relaunch', async () => {
  const phone = await startSyncedPhone();
  const photo = await phone.services.photos.importPhoto('file:///lake.jpg', phone.services.random.createId());
  server.limits.photoQuotaCount = 0;
  await phone.saveMemory({ photos: [photo] });
  await phone.waitForStatus('failed');
  phone.store.dispatch(applicationStopped());
  server.limits.photoQuotaCount = Infinity;

  await startPhone(phone.services);

  await waitFor(() => expect(server.getAccount(TEST_EMAIL).photos.has(photo.id)).toBe(true));
});

test('asks for sign-in after a 401 and keeps the queue', async () => {
  const phone = await startSyncedPhone();
  phone.services.syncTransport.switches.isUnauthorized = true;

  await phone.saveMemory();

  await phone.waitForStatus('signInRequired');
  expect(await getSyncSummary(phone.services.database)).toMatchObject({ pendingChangeCount: 1 });
});

test('only downloads without Premium', async () => {
  const otherPhone = await createSyncClient(server);
  await otherPhone.saveMemory('remote');
  await otherPhone.syncAll();

  const phone = await startPhone(
    await prepareSyncServices(server, { isPremium: false, memories: [buildMemory({ id: 'memory' })] }),
  );

  await phone.waitForStatus('downloadOnly');
  expect(await memoryTable.getById(phone.services.database, 'remote')).not.toBeNull();
  expect(hasServerMemory()).toBe(false);
});

test('pauses uploads while Premium has lapsed', async () => {
  const phone = await startSyncedPhone();
  phone.services.entitlements.setAccount('lapsed');
  phone.resumeApplication();
  await phone.waitForStatus('downloadOnly');
  await phone.saveMemory();
  phone.resumeApplication();
  await phone.waitForStatus('downloadOnly');
  expect(hasServerMemory()).toBe(false);

  phone.services.entitlements.setAccount('yearly');
  phone.resumeApplication();

  await waitForServerMemory();
});

test('renews a token long before it expires', async () => {
  const services = await prepareSyncServices(server);
  const { token } = await services.tokenStore.getSession();
  services.clock.advanceTime(30 * DAY_MS);

  await startPhone(services);

  await waitFor(async () => expect((await services.tokenStore.getSession()).token).not.toBe(token));
});

test('discards a token that has no binding', async () => {
  const services = await prepareSyncServices(server);
  await replaceBinding(services.database, null);

  await startPhone(services);

  await waitFor(async () => expect(await services.tokenStore.getSession()).toBeNull());
  expect(services.syncTransport.requestLog).toEqual([]);
});

test('signs out while the server does not answer, and erases nothing', async () => {
  const { services, store, saveMemory } = await startSyncedPhone();
  services.syncTransport.switches.delayMs = 60_000;
  await saveMemory();
  Object.assign(services.syncTransport.switches, { delayMs: 0, isOffline: true });

  await store.dispatch(signOut());

  expect(await services.tokenStore.getSession()).toBeNull();
  expect(await memoryTable.getById(services.database, 'memory')).not.toBeNull();
});

test('keeps the journal, unbound and marked for upload, after the account is deleted', async () => {
  const phone = await startSyncedPhone();
  await phone.saveMemory();
  await waitForServerMemory();

  await phone.store.dispatch(deleteAccount());

  expect(server.getAccount(TEST_EMAIL)).toBeUndefined();
  expect(await getBinding(phone.services.database)).toBeNull();
  expect(await memoryTable.getById(phone.services.database, 'memory')).toMatchObject({ isDirty: true });
});

test('downloadMissingPhotos resolves once a deferred photo is on the phone', async () => {
  const otherPhone = await createSyncClient(server);
  const photo = await otherPhone.importPhoto();
  await otherPhone.saveMemory('memory', { photos: [photo] });
  await otherPhone.syncRecords();
  const { store, services } = await startSyncedPhone();
  server.getAccount(TEST_EMAIL).photos.set(photo.id, await otherPhone.context.photos.readPhoto(photo.id));

  await store.dispatch(downloadMissingPhotos());

  expect(services.photos.getPhotoUri(photo.id)).not.toBeNull();
});
