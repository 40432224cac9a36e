import { waitFor } from '@testing-library/react-native';

import { memoryTable, placeTable } from '@/services/database/tables';
import { buildMemory, buildPhoto, buildPlace } from '@/test/factories';
import { prepareServices } from '@/test/support/prepareServices';
import { startStore } from '@/test/support/startStore';
import { getPhotoLocalUri } from '@/utils/photos';

import { applicationStopped, journalChanged } from '../actions';
import { journalApi } from '../api/journalApi';
import '../api/memoryEndpoints';
import '../api/placeEndpoints';

const NOW = Date.parse('2027-06-14T12:00:00Z');
const photo = buildPhoto();
const photoPath = getPhotoLocalUri(photo.id);

function buildDeletedMemory(retainedUntil, fields = {}) {
  return buildMemory({
    id: 'deleted',
    note: 'Private',
    photos: [photo],
    deletedAt: 1,
    retainedUntil,
    ...fields,
  });
}

async function startWithPhotoFile(options) {
  const services = await prepareServices(options);
  await services.documents.writeBytes(photoPath, new Uint8Array(1));
  return (await startStore({ services })).services;
}

/** Backgrounds the app, and waits until the cleanup has removed a file that nothing uses. */
async function runPhotoCleanup(services) {
  await services.documents.writeBytes('photos/unused.jpg', new Uint8Array(1));
  services.lifecycle.emit('background');
  await waitFor(() => expect(services.documents.hasFile('photos/unused.jpg')).toBe(false));
}

test('erases the text and the photo files of a memory after its 30 days', async () => {
  const { database, documents } = await startWithPhotoFile({ memories: [buildDeletedMemory(NOW)] });

  await waitFor(() => expect(documents.hasFile(photoPath)).toBe(false));
  expect(await memoryTable.getById(database, 'deleted')).toMatchObject({
    note: '',
    photos: [],
    retainedUntil: null,
  });
});

test('keeps a deleted memory and its photo during its 30 days', async () => {
  const services = await startWithPhotoFile({ memories: [buildDeletedMemory(NOW + 1)] });

  await runPhotoCleanup(services);

  expect(services.documents.hasFile(photoPath)).toBe(true);
  expect(await memoryTable.getById(services.database, 'deleted')).toMatchObject({ note: 'Private' });
});

test('erases a current-location place with its last memory', async () => {
  const { database } = await startWithPhotoFile({
    memories: [buildDeletedMemory(NOW, { placeId: 'place' })],
    places: [buildPlace({ id: 'place', source: 'current' })],
  });

  await waitFor(async () =>
    expect(await placeTable.getById(database, 'place')).toMatchObject({ lat: 0, deletedAt: NOW }),
  );
});

test("keeps a draft's photo", async () => {
  const services = await startWithPhotoFile({});
  await services.database.runAsync("INSERT INTO drafts VALUES ('draft', ?, 0)", [
    JSON.stringify({ photos: [photo] }),
  ]);

  await runPhotoCleanup(services);

  expect(services.documents.hasFile(photoPath)).toBe(true);
});

test('keeps a new photo whose record is not written yet', async () => {
  const { services } = await startStore();
  await services.photos.importPhoto('file:///picked.jpg', photo.id);

  await runPhotoCleanup(services);

  expect(services.documents.hasFile(photoPath)).toBe(true);
});

describe('after a write', () => {
  const { getDateCounts, getMapTiles } = journalApi.endpoints;

  async function addMemory({ store, services }) {
    await memoryTable.upsert(services.database, [buildMemory()]);
    store.dispatch(journalChanged({ origin: 'local' }));
  }

  const expectOneDate = ({ store }) =>
    waitFor(() => expect(getDateCounts.select()(store.getState()).data).toHaveLength(1));

  test('a query runs again while an unrelated one is pending', async () => {
    const application = await startStore();
    application.services.maps.readTileArchive.mockReturnValue(new Promise(() => {}));
    application.store.dispatch(getMapTiles.initiate('light'));
    await application.store.dispatch(getDateCounts.initiate());

    await addMemory(application);

    await expectOneDate(application);
  });

  test('a query that read before the write runs again', async () => {
    const application = await startStore();
    let finishRead;
    jest
      .spyOn(application.services.database, 'getAllAsync')
      .mockImplementationOnce(
        () => new Promise((resolve) => (finishRead = () => resolve([{ items: '[]' }]))),
      );
    application.store.dispatch(getDateCounts.initiate());
    await waitFor(() => expect(finishRead).toBeDefined());

    await addMemory(application);
    finishRead();

    await expectOneDate(application);
  });
});

test('drops the cached queries when the app stops', async () => {
  const { store } = await startStore();
  await store.dispatch(journalApi.endpoints.getDateCounts.initiate());

  store.dispatch(applicationStopped());

  expect(store.getState().journalApi.queries).toEqual({});
});
