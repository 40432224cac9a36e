import { deleteMemory, saveMemory } from '@/services/database/memoryCommands';
import { getMemory } from '@/services/database/memoryQueries';
import { placeTable } from '@/services/database/tables';
import { writeJournal } from '@/store/journalWrites';
import { buildMemory, buildMemoryInput } from '@/test/factories';
import { buildDayOneJournal, buildZip, parseContent } from '@/test/support/importFixtures';
import { startStore } from '@/test/support/startStore';
import { buildCancellingControls, listMemories, runImport } from '@/test/support/transfer';
import { addDays } from '@/utils/dates';

import { previewImport } from './importJournal';

const sameDateJournal = buildDayOneJournal(
  { text: 'Short' },
  { text: 'The fullest entry' },
  { text: 'Medium' },
);

function buildZipWithPhotos(photoCount, entry = {}) {
  const names = Array.from({ length: photoCount }, (_, index) => `p${index}`);
  return buildZip({
    'Journal.json': buildDayOneJournal({ text: 'Trip', photos: names.map((md5) => ({ md5 })), ...entry }),
    ...Object.fromEntries(names.map((name) => [`photos/${name}.jpeg`, name])),
  });
}

async function listNotes(application) {
  return (await listMemories(application)).map(({ note }) => note).sort();
}

test('imports entries without text, photo type or video hash, and reports the video', async () => {
  const application = await startStore({ isPremium: true });
  const journal = buildDayOneJournal(
    { photos: [{ md5: 'a', type: 'jpeg' }] },
    { text: 'No type', photos: [{ md5: 'b' }] },
    { text: 'Run', userActivity: {}, videos: [{ identifier: 'V' }], photos: [{ md5: 'a', type: 'jpeg' }] },
  );

  const { summary } = await runImport(
    application,
    buildZip({ 'J.json': journal, 'photos/a.jpeg': 'a', 'photos/b.png': 'b' }),
  );

  expect((await listMemories(application)).map(({ photos }) => photos.length)).toEqual([1, 1, 1]);
  expect(summary.skippedItems).toEqual([{ reason: 'video', date: '2020-06-14' }]);
});

test('attaches the place and the song', async () => {
  const application = await startStore();
  const location = { latitude: 51.5, longitude: -0.12, placeName: 'The Lido' };

  await runImport(
    application,
    buildDayOneJournal({ location, music: { track: 'Thin Air', artist: 'Col Choir' } }),
  );

  const [{ id }] = await listMemories(application);
  expect(await getMemory(application.services.database, id)).toMatchObject({
    place: { name: 'The Lido' },
    song: { title: 'Thin Air' },
  });
});

test('stores one place for entries written at the same spot', async () => {
  const application = await startStore({ isPremium: true });
  const buildEntry = (latitude) => ({ location: { latitude, longitude: -0.12, placeName: 'Home' } });

  await runImport(application, buildDayOneJournal(buildEntry(51.50001), buildEntry(51.50002)));

  expect(await placeTable.select(application.services.database, '')).toHaveLength(1);
});

test('a preview writes nothing', async () => {
  const application = await startStore();

  const summary = await application.store.dispatch(previewImport(await parseContent(sameDateJournal)));

  expect(summary).toMatchObject({ entryDates: ['2020-06-14'], premiumOnlyCount: 2 });
  expect(await listMemories(application)).toEqual([]);
});

test('skips and lists an entry dated after today', async () => {
  const application = await startStore({ today: '2020-06-13' });

  const { summary } = await runImport(application, buildDayOneJournal({ text: 'Tomorrow' }));

  expect(summary).toMatchObject({
    entryDates: [],
    skippedItems: [{ reason: 'futureDate', date: '2020-06-14' }],
  });
});

test('lists an unreadable photo and keeps its entry', async () => {
  const application = await startStore();
  jest.spyOn(application.services.photos, 'importPhoto').mockRejectedValueOnce(new Error('Cannot decode'));

  const { summary } = await runImport(application, buildZipWithPhotos(2));

  expect(summary).toMatchObject({
    photoCount: 1,
    skippedItems: [{ reason: 'unreadablePhoto', date: '2020-06-14' }],
  });
});

test('stops at a full disk instead of importing an entry without its photo', async () => {
  const application = await startStore();
  jest.spyOn(application.services.photos, 'importPhoto').mockRejectedValue(new Error('Cannot write image'));
  application.services.transferFiles.freeByteCount = 0;

  const { interruption } = await runImport(application, buildZipWithPhotos(1));

  expect([interruption, await listMemories(application)]).toEqual(['storageFull', []]);
});

test('uses no archive name as a path', async () => {
  const application = await startStore();
  const writeBytes = jest.spyOn(application.services.cache, 'writeBytes');

  await runImport(
    application,
    buildZip({ '../J.json': buildDayOneJournal({ photos: [{ md5: 'evil' }] }), '../photos/evil.jpg': 'a' }),
  );

  expect(writeBytes.mock.calls.map(([path]) => path)).toEqual([
    expect.stringMatching(/^import\/[0-9a-f-]{36}$/),
  ]);
});

describe('the free limit', () => {
  test('admits the entry of a date with the most content', async () => {
    const application = await startStore();

    await runImport(application, sameDateJournal);

    expect(await listNotes(application)).toEqual(['The fullest entry']);
  });

  test('admits nothing on a date that has a memory', async () => {
    const application = await startStore({ memories: [buildMemory({ date: '2020-06-14' })] });

    expect((await runImport(application, sameDateJournal)).summary).toMatchObject({
      entryDates: [],
      premiumOnlyCount: 3,
    });
  });

  test('counts the parts of a long entry as one', async () => {
    const application = await startStore();

    await runImport(application, buildZipWithPhotos(11, { text: `# Trip\n${'a'.repeat(20_001)}` }));

    const memories = await listMemories(application);
    expect(
      memories.map(({ title, note, photos, continuationOfId }) => [
        title,
        note.length,
        photos.length,
        continuationOfId,
      ]),
    ).toEqual([
      ['Trip', 10_000, 10, null],
      ['Trip (2/3)', 10_000, 1, memories[0].id],
      ['Trip (3/3)', 1, 0, memories[0].id],
    ]);
  });

  test('the same file adds exactly the rest with Premium', async () => {
    const free = await startStore();
    await runImport(free, sameDateJournal);
    const premium = await startStore({ isPremium: true, services: { database: free.services.database } });

    await runImport(premium, sameDateJournal);

    expect(await listNotes(premium)).toEqual(['Medium', 'Short', 'The fullest entry']);
  });
});

describe('a second import', () => {
  const journal = buildDayOneJournal({ text: 'Original' });

  async function startWithImport() {
    const application = await startStore({ isPremium: true });
    await runImport(application, journal);
    const [memory] = await listMemories(application);
    return { application, memory };
  }

  test('adds nothing twice', async () => {
    const { application, memory } = await startWithImport();

    const { summary } = await runImport(application, journal);

    expect([summary.existingCount, await listMemories(application)]).toEqual([1, [memory]]);
  });

  test('keeps an edit', async () => {
    const { application, memory } = await startWithImport();
    const input = buildMemoryInput({ id: memory.id, date: memory.date, note: 'Edited' });
    await application.store.dispatch(
      writeJournal((transaction, context) => saveMemory(transaction, context, input)),
    );

    await runImport(application, journal);

    expect(await listNotes(application)).toEqual(['Edited']);
  });

  test('keeps a deletion and lists it', async () => {
    const { application, memory } = await startWithImport();
    await application.store.dispatch(
      writeJournal((transaction, context) => deleteMemory(transaction, context, memory.id)),
    );

    const { summary } = await runImport(application, journal);

    expect([summary.skippedItems, await listMemories(application)]).toEqual([
      [{ reason: 'deletedMemory', date: memory.date }],
      [],
    ]);
  });

  test('adds the rest after Cancel', async () => {
    const application = await startStore();
    const entries = Array.from({ length: 600 }, (_, index) => ({
      creationDate: `${addDays('2020-01-01', index)}T12:00:00Z`,
    }));
    const cancelled = await runImport(application, buildDayOneJournal(...entries), buildCancellingControls());

    const resumed = await runImport(application, buildDayOneJournal(...entries));

    expect(
      [cancelled, resumed].map(({ interruption, summary }) => [interruption, summary.entryDates.length]),
    ).toEqual([
      ['cancelled', 500],
      [null, 100],
    ]);
  });
});
