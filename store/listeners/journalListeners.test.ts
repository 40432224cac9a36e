import { waitFor } from '@testing-library/react-native';

import { memoryTable, placeTable } from '@/services/database/tables';
import { buildMemory, buildPhoto, buildPlace } from '@/test/factories';
import { prepareServices } from '@/test/support/prepareServices';
import { startStore } from '@/test/support/startStore';
import { getPhotoLocalUri } from '@/utils/photos';

import { applicationStopped } from '../actions';
import { journalApi } from '../api/journalApi';
import '../api/memoryEndpoints';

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

test('drops the cached queries when the app stops', async () => {
  const { store } = await startStore();
  await store.dispatch(journalApi.endpoints.getDateCounts.initiate());

  store.dispatch(applicationStopped());

  expect(store.getState().journalApi.queries).toEqual({});
});
