import { buildDayOneJournal, buildZip, parseContent } from '@/test/support/importFixtures';

async function parseEntry(entry) {
  return (await parseContent(buildDayOneJournal(entry))).entries[0];
}

function parseWithPhotos(journal, ...photoNames) {
  const photos = Object.fromEntries(photoNames.map((name) => [`photos/${name}`, name]));
  return parseContent(buildZip({ 'Journal.json': journal, ...photos }));
}

test.each([
  ['2024-04-16T23:00:00Z', 'Europe/Dublin', '2024-04-17'],
  ['2026-01-02T03:04:05Z', 'America/Chicago', '2026-01-01'],
  ['2025-12-31T23:30:00Z', 'Not/AZone', '2025-12-31'],
  ['2025-12-31T23:30:00-08:00', undefined, '2025-12-31'],
])('dates %s in zone %s on %s', async (creationDate, timeZone, expectedDate) => {
  expect((await parseEntry({ creationDate, timeZone })).date).toBe(expectedDate);
});

test('removes a photo reference from the text and attaches the photo', async () => {
  const journal = buildDayOneJournal({
    text: 'Lake\\!\n\n![](dayone-moment://AB12)',
    photos: [{ identifier: 'AB12', md5: 'aa', type: 'jpeg' }],
  });

  const { entries } = await parseWithPhotos(journal, 'aa.jpeg');

  expect(entries).toMatchObject([{ title: '', note: 'Lake!', photos: [{ name: 'photos/aa.jpeg' }] }]);
});

test('orders photos by orderInEntry', async () => {
  const journal = buildDayOneJournal({
    photos: [
      { md5: 'bb', orderInEntry: 1 },
      { md5: 'aa', orderInEntry: 0 },
    ],
  });

  const { entries } = await parseWithPhotos(journal, 'bb.png', 'aa.jpeg');

  expect(entries[0].photos.map(({ name }) => name)).toEqual(['photos/aa.jpeg', 'photos/bb.png']);
});

test('lists missing photos, videos, audio and PDFs with the date of their entry', async () => {
  const journal = buildDayOneJournal({
    photos: [{ md5: 'aa' }],
    videos: [{}],
    audios: [{}],
    pdfAttachments: [{}],
  });

  const { skippedItems } = await parseContent(journal);

  expect(skippedItems).toEqual(
    ['missingPhoto', 'video', 'audio', 'attachment'].map((reason) => ({ reason, date: '2020-06-14' })),
  );
});

test('takes the heading after a leading photo as the title', async () => {
  expect(await parseEntry({ text: '![](dayone-moment://A)\n\n# Lake\nCold' })).toMatchObject({
    title: 'Lake',
    note: 'Cold',
  });
});

test('keeps a heading of more than 120 characters in the note', async () => {
  const heading = 'a'.repeat(121);

  expect(await parseEntry({ text: `# ${heading}\nCold` })).toMatchObject({
    title: '',
    note: `${heading}\n\nCold`,
  });
});

test('reads richText when text is empty', async () => {
  const richText = JSON.stringify({ contents: [{ text: 'Only here' }] });

  expect((await parseEntry({ text: '', richText })).note).toBe('Only here');
});

test('ends the note with the tags', async () => {
  expect((await parseEntry({ text: 'Cold', tags: ['swim', ' ', 'lake day'] })).note).toBe(
    'Cold\n\nTags: swim, lake day',
  );
});

test('carries over the place and the song', async () => {
  const entry = await parseEntry({
    location: {
      latitude: 51.5,
      longitude: -0.12,
      placeName: 'The Lido',
      localityName: 'London',
      country: 'UK',
    },
    music: { track: 'Thin Air', artist: 'Col Choir' },
  });

  expect(entry).toMatchObject({
    place: { name: 'The Lido', region: 'London, UK', lat: 51.5, lng: -0.12 },
    song: { title: 'Thin Air', artist: 'Col Choir' },
  });
});

test('names a place without coordinates in the note', async () => {
  expect(await parseEntry({ location: { placeName: 'The Lido' } })).toMatchObject({
    place: null,
    note: 'Place: The Lido',
  });
});

test('lists a broken entry and reads the next one', async () => {
  const journal = buildDayOneJournal({ creationDate: 'yesterday' }, { text: 'Fine' });

  expect(await parseContent(journal, 'Journal.json')).toMatchObject({
    entries: [{ note: 'Fine' }],
    skippedItems: [{ reason: 'brokenEntry', source: 'Journal.json #1' }],
  });
});

test('derives the same id from a uuid after the text changed', async () => {
  expect((await parseEntry({ text: 'Before' })).id).toBe((await parseEntry({ text: 'After' })).id);
});

test('derives different ids for equal entries without a uuid', async () => {
  const entry = { uuid: undefined, text: 'Same' };

  const { entries } = await parseContent(buildDayOneJournal(entry, entry));

  expect(entries[0].id).not.toBe(entries[1].id);
});

test('reads every journal inside an enclosing directory', async () => {
  const zip = buildZip({
    'Export/Home.json': buildDayOneJournal({ uuid: 'A', photos: [{ md5: 'aa' }] }),
    'Export/Work.json': buildDayOneJournal({ uuid: 'B' }),
    'Export/photos/aa.jpeg': 'photo',
    '__MACOSX/Export/._Home.json': 'resource fork',
  });

  const { entries, skippedItems } = await parseContent(zip);

  expect([entries.map(({ photos }) => photos.length), skippedItems]).toEqual([[1, 0], []]);
});
