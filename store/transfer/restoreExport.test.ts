import fc from 'fast-check';

import { EXPORT_PART_LIMITS } from '@/constants/transfer';
import { categoryTable, conflictTable, memoryTable, placeTable, songTable } from '@/services/database/tables';
import { getNextDownloads } from '@/services/sync/photoQueues';
import { buildCategory, buildMemory, buildPlace, buildSong } from '@/test/factories';
import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';
import { buildZip, parseContent } from '@/test/support/importFixtures';
import { startStore } from '@/test/support/startStore';
import { buildPhotoFile, listMemories, readZip, runExport, runImport } from '@/test/support/transfer';
import { addDays } from '@/utils/dates';
import { memorySchema } from '@/utils/schemas';
import { sanitizeText } from '@/utils/text';

import { previewImport } from './importJournal';

async function exportZip(options, photoFiles = []) {
  const application = await startStore({ isPremium: true, ...options });
  for (const { photo, bytes } of photoFiles) await application.services.photos.writePhoto(photo, bytes);
  return (await runExport(application)).zips[0];
}

function replaceFiles(zip, contentsByName) {
  return buildZip({ ...readZip(zip).files, ...contentsByName });
}

/** Returns every row, apart from whether it still has to sync, and every photo file. */
async function readJournal({ services }) {
  const tables = [memoryTable, categoryTable, songTable, placeTable, conflictTable];
  const rows = await Promise.all(tables.map((table) => table.select(services.database, 'ORDER BY id')));
  return {
    rows: rows.flat().map(({ isDirty, ...row }) => row),
    files: Object.fromEntries([...services.documents.files].map(([path, bytes]) => [path, [...bytes]])),
  };
}

test('export then restore reproduces every memory, song, place, category and photo', async () => {
  const text = (maxLength) => fc.string({ unit: 'binary', maxLength }).map(sanitizeText);
  const name = text(29).map((suffix) => `N${suffix}`);
  const updatedAt = fc.integer({ min: 0, max: 2e12 });
  const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((value) => value / 1e6);
  const list = (fields, buildRecord) =>
    fc.array(fc.record({ ...fields, updatedAt }).map(buildRecord), { maxLength: 5 });
  const journals = fc.record({
    songs: list({ title: name, artist: text(200), favourite: fc.boolean() }, buildSong),
    places: list(
      { name, region: text(200), lat: degrees(90), lng: degrees(180), favourite: fc.boolean() },
      buildPlace,
    ),
    categories: list({ name, enabled: fc.boolean() }, buildCategory),
    memories: list(
      {
        date: fc.integer({ min: -30_000, max: 0 }).map((dayCount) => addDays('2027-06-14', dayCount)),
        title: text(120),
        note: text(10_000),
        kind: fc.constantFrom('personal', 'event'),
        isMuted: fc.boolean(),
        photoFiles: fc.array(
          fc.uint8Array({ minLength: 1 }).map((bytes) => buildPhotoFile(bytes)),
          { maxLength: 10 },
        ),
      },
      (fields) => buildMemory({ ...fields, photos: fields.photoFiles.map(({ photo }) => photo) }),
    ),
  });

  await fc.assert(
    fc.asyncProperty(journals, fc.integer({ min: 1, max: 20 }), async (journal, photoCount) => {
      const { songs, places, categories } = journal;
      const memories = journal.memories.map((memory, index) => ({
        ...memory,
        songId: songs[index]?.id ?? null,
        placeId: places[index]?.id ?? null,
        categoryId: categories[index]?.id ?? null,
      }));
      const source = await startStore({ isPremium: true, ...journal, memories });
      for (const { photo, bytes } of memories.flatMap(({ photoFiles }) => photoFiles)) {
        await source.services.photos.writePhoto(photo, bytes);
      }
      const { zips } = await runExport(source, { limits: { ...EXPORT_PART_LIMITS, photoCount } });
      const target = await startStore();

      for (const zip of zips.reverse()) await runImport(target, zip);

      expect(await readJournal(target)).toEqual(await readJournal(source));
    }),
    { ...PROPERTY_OPTIONS, numRuns: 25 },
  );
});

test('ignores the free limit', async () => {
  const application = await startStore();

  await runImport(application, await exportZip({ memories: [buildMemory(), buildMemory()] }));

  expect(await listMemories(application)).toHaveLength(2);
});

test.each([
  ['a live', true],
  ['a deleted', false],
])('restores the conflict of %s memory with its photo and place', async (_state, isLive) => {
  const [memory, { photo, bytes }] = [buildMemory(), buildPhotoFile()];
  const place = buildPlace({ source: 'current' });
  const { id, ...version } = memorySchema.parse({ ...memory, photos: [photo], placeId: place.id });
  const source = await startStore({ isPremium: true, memories: isLive ? [memory] : [], places: [place] });
  await conflictTable.upsert(source.services.database, [
    { ...memory, id: 'conflict', memoryId: id, memory: version },
  ]);
  await source.services.photos.writePhoto(photo, bytes);
  const target = await startStore();

  await runImport(target, (await runExport(source)).zips[0]);

  expect(await readJournal(target)).toEqual(await readJournal(source));
});

describe('a memory that is on the phone', () => {
  const exported = buildMemory({
    note: 'Exported',
    updatedAt: 200,
    changeId: 'second',
    ancestorIds: ['first'],
  });

  async function restoreOver(localFields) {
    const application = await startStore({
      memories: [{ ...exported, note: 'Local', ancestorIds: [], ...localFields }],
    });
    await runImport(application, await exportZip({ memories: [exported] }));
    const conflicts = await conflictTable.select(application.services.database, '');
    return {
      notes: (await listMemories(application)).map(({ note }) => note),
      conflictNotes: conflicts.map(({ memory }) => memory.note),
    };
  }

  test('keeps a newer edit', async () => {
    expect(await restoreOver({ updatedAt: 300, changeId: 'third' })).toEqual({
      notes: ['Local'],
      conflictNotes: [],
    });
  });

  test('is replaced by a version that descends from it', async () => {
    expect(await restoreOver({ updatedAt: 100, changeId: 'first' })).toEqual({
      notes: ['Exported'],
      conflictNotes: [],
    });
  });

  test('keeps an older concurrent edit as a conflict', async () => {
    expect(await restoreOver({ updatedAt: 150, changeId: 'other' })).toEqual({
      notes: ['Exported'],
      conflictNotes: ['Local'],
    });
  });

  test('gets the photo file that it lacks', async () => {
    const file = buildPhotoFile();
    const memories = [buildMemory({ photos: [file.photo] })];
    const application = await startStore({ memories });

    await runImport(application, await exportZip({ memories }, [file]));

    expect(application.services.photos.getPhotoUri(file.photo.id)).not.toBeNull();
  });
});

test('takes no entitlement, calendarId or sync toggle from the file', async () => {
  const zip = await exportZip({ settings: { countryCode: 'FR' } });
  const settings = {
    ...readZip(zip).readJson('settings.json'),
    calendarId: 'x',
    calendarSync: true,
    cloudSync: true,
  };
  const application = await startStore();

  await runImport(
    application,
    replaceFiles(zip, { 'settings.json': settings, 'entitlement.json': { premium: true } }),
  );

  expect(application.store.getState()).toMatchObject({
    settings: { countryCode: 'FR', calendarId: null, calendarSync: false, cloudSync: false },
    entitlement: { isPremium: false },
  });
});

test('leaves the settings of a journal that is in use', async () => {
  const application = await startStore({ memories: [buildMemory()], settings: { countryCode: 'DE' } });

  await runImport(application, await exportZip({ settings: { countryCode: 'FR' } }));

  expect(application.store.getState().settings.countryCode).toBe('DE');
});

test('lists a photo whose bytes do not match its hash', async () => {
  const file = buildPhotoFile();
  const zip = await exportZip({ memories: [buildMemory({ photos: [file.photo] })] }, [file]);

  const { summary } = await runImport(
    await startStore(),
    replaceFiles(zip, { [`photos/${file.photo.id}.jpg`]: 'changed' }),
  );

  expect(summary.skippedItems).toEqual([{ reason: 'unreadablePhoto', date: '2022-06-14' }]);
});

test('lists a memory whose photo id is a path, and restores the rest', async () => {
  const zip = await exportZip({ memories: [buildMemory(), buildMemory()] });
  const memories = readZip(zip).readJson('memories.json');
  memories[0].photos = [{ ...buildPhotoFile().photo, id: '../journal' }];

  const { summary } = await runImport(await startStore(), replaceFiles(zip, { 'memories.json': memories }));

  expect(summary).toMatchObject({
    entryDates: ['2022-06-14'],
    skippedItems: [{ reason: 'brokenEntry', source: 'memories.json #1' }],
  });
});

test('queues the download of a photo that the export lacks', async () => {
  const { photo } = buildPhotoFile();
  const zip = await exportZip({ memories: [buildMemory({ photos: [photo] })] });
  const application = await startStore();

  await runImport(application, zip);

  expect(await getNextDownloads(application.services.database, [], 10)).toEqual([photo]);
});

test('previews the years of personal memories only', async () => {
  const zip = await exportZip({
    memories: [buildMemory(), buildMemory({ kind: 'event', date: '1054-07-04' })],
  });
  const { store } = await startStore();

  const preview = await store.dispatch(previewImport(await parseContent(zip)));

  expect(preview.countsByYear).toEqual(new Map([[2022, 1]]));
});
