import { EXPORT_PART_LIMITS } from '@/constants/transfer';
import { saveMemory } from '@/services/database/memoryCommands';
import { createPhotoStore } from '@/services/photos/createPhotoStore';
import { writeJournal } from '@/store/journalWrites';
import { downloadMissingPhotos } from '@/store/slices/sync/downloadMissingPhotos';
import { buildCategory, buildMemory, buildMemoryInput, buildPlace, buildSong } from '@/test/factories';
import { createFakeFileStore } from '@/test/fakes/createFakeFileStore';
import { createFakeImageCodec } from '@/test/fakes/createFakeImageCodec';
import { startStore } from '@/test/support/startStore';
import {
  buildCancellingControls,
  buildControls,
  buildPhotoFile,
  readZip,
  runExport,
} from '@/test/support/transfer';
import { TransferCancelledError } from '@/utils/transfer/errors';

jest.mock('@/store/slices/sync/downloadMissingPhotos');

beforeEach(() => downloadMissingPhotos.mockReturnValue(async () => {}));

/** Starts a premium journal with one memory for each of `photoCount` stored photos. */
async function startWithPhotos(photoCount, options = {}) {
  const files = Array.from({ length: photoCount }, () => buildPhotoFile());
  const memories = files.map(({ photo }, index) =>
    buildMemory({ date: `202${index}-06-14`, photos: [photo] }),
  );
  const application = await startStore({ isPremium: true, memories, ...options });
  for (const { photo, bytes } of files) await application.services.photos.writePhoto(photo, bytes);
  return { ...application, files };
}

async function exportAndRead(options) {
  return readZip((await runExport(await startStore({ isPremium: true, ...options }))).zips[0]);
}

test('writes a file for each entity, the manifest, the page and the photos', async () => {
  const application = await startWithPhotos(1);

  const { files } = readZip((await runExport(application)).zips[0]);

  expect(Object.keys(files).sort()).toEqual([
    'categories.json',
    'conflicts.json',
    'journal.html',
    'manifest.json',
    'memories.json',
    'photos.json',
    `photos/${application.files[0].photo.id}.jpg`,
    'places.json',
    'settings.json',
    'songs.json',
  ]);
});

test('refuses without Premium', async () => {
  await expect(runExport(await startStore())).rejects.toThrow('requires Premium');
});

test('keeps a date that was saved in Auckland and edited in Los Angeles', async () => {
  const application = await startStore({ isPremium: true });
  const input = buildMemoryInput({ date: '2023-01-01' });
  for (const timeZone of ['Pacific/Auckland', 'America/Los_Angeles']) {
    application.services.clock.setTimeZone(timeZone);
    await application.store.dispatch(
      writeJournal((transaction, context) => saveMemory(transaction, context, { ...input, note: timeZone })),
    );
  }

  const { readJson } = readZip((await runExport(application)).zips[0]);

  expect(readJson('memories.json')).toMatchObject([{ date: '2023-01-01', note: 'America/Los_Angeles' }]);
});

test('exports a photo after the document directory moved', async () => {
  const { services, files } = await startWithPhotos(1);
  const documents = createFakeFileStore('file:///moved', services.documents.files);
  const photos = createPhotoStore(documents, createFakeImageCodec());
  const moved = await startStore({ services: { ...services, documents, photos } });

  const zip = readZip((await runExport(moved)).zips[0]);

  expect([...zip.files[`photos/${files[0].photo.id}.jpg`]]).toEqual([...files[0].bytes]);
});

test('holds no deleted memory, its location, device path or local setting', async () => {
  const place = buildPlace({ name: 'SECRET', source: 'current' });
  const deleted = buildMemory({
    title: 'SECRET',
    placeId: place.id,
    deletedAt: 1,
    retainedUntil: Number.MAX_SAFE_INTEGER,
  });
  const application = await startWithPhotos(1, { places: [place], settings: { calendarId: 'SECRET' } });
  await startStore({ memories: [deleted], services: { database: application.services.database } });

  const { files, readText } = readZip((await runExport(application)).zips[0]);

  expect(Object.keys(files).map(readText).join()).not.toMatch(/SECRET|file:\/\/|cloudSync|isDirty/);
});

test('escapes the text in journal.html', async () => {
  const markup = '<script>"&';
  const [song, place, category] = [
    buildSong({ title: markup }),
    buildPlace({ name: markup }),
    buildCategory({ name: markup }),
  ];
  const memory = buildMemory({
    title: markup,
    note: markup,
    songId: song.id,
    placeId: place.id,
    categoryId: category.id,
  });

  const { readText } = await exportAndRead({
    memories: [memory],
    songs: [song],
    places: [place],
    categories: [category],
  });

  expect(readText('journal.html').match(/&lt;script&gt;&quot;&amp;/g)).toHaveLength(5);
  expect(readText('journal.html')).not.toContain('<script');
});

test('splits into parts that each hold their own memories, photos and categories', async () => {
  const application = await startWithPhotos(3);

  const { files, zips } = await runExport(application, { limits: { ...EXPORT_PART_LIMITS, photoBytes: 50 } });

  expect(files.map(({ name }) => name)).toEqual([
    'Volvelle-2027-06-14-part-1.zip',
    'Volvelle-2027-06-14-part-2.zip',
  ]);
  expect(zips.map((zip) => readZip(zip).readJson('manifest.json'))).toMatchObject([
    { partNumber: 1, counts: { memories: 2, photos: 2, categories: 5 } },
    { partNumber: 2, counts: { memories: 1, photos: 1, categories: 5 } },
  ]);
});

describe('a photo that is only on the server', () => {
  const { photo, bytes } = buildPhotoFile();
  const startWithRemotePhoto = () =>
    startStore({ isPremium: true, memories: [buildMemory({ photos: [photo] })] });

  test('is downloaded first', async () => {
    downloadMissingPhotos.mockReturnValue((_dispatch, _getState, { photos }) =>
      photos.writePhoto(photo, bytes),
    );

    expect(await runExport(await startWithRemotePhoto())).toMatchObject({
      photoCount: 1,
      missingPhotoDates: [],
    });
  });

  test('is listed if the download fails', async () => {
    downloadMissingPhotos.mockReturnValue(() => Promise.reject(new Error('Network request failed')));

    expect(await runExport(await startWithRemotePhoto())).toMatchObject({
      photoCount: 0,
      missingPhotoDates: ['2022-06-14'],
    });
  });

  test('does not hold up Cancel', async () => {
    const controller = new AbortController();
    downloadMissingPhotos.mockReturnValue(() => new Promise(() => controller.abort()));

    const exporting = runExport(await startWithRemotePhoto(), {
      controls: buildControls({ signal: controller.signal }),
    });

    await expect(exporting).rejects.toThrow(TransferCancelledError);
  });
});

test('sets lastExportAt on success', async () => {
  const application = await startWithPhotos(1);

  await runExport(application);

  expect(application.store.getState().settings.lastExportAt).toBe(application.services.clock.now());
});

test.each([
  ['a full disk', 1_000, buildControls],
  ['Cancel', Infinity, buildCancellingControls],
])('leaves no file and no lastExportAt after %s', async (_, freeByteCount, createControls) => {
  const application = await startWithPhotos(3);
  application.services.transferFiles.freeByteCount = freeByteCount;

  await expect(runExport(application, { controls: createControls() })).rejects.toThrow(/ENOSPC|cancelled/);

  expect(application.services.transferFiles.getExportedFiles()).toEqual([]);
  expect(application.store.getState().settings.lastExportAt).toBeNull();
});
