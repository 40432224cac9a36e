import { buildJourneyEntry, buildZip, parseContent } from '@/test/support/importFixtures';

async function parseEntry(overrides) {
  return (await parseContent(buildZip({ 'a.json': buildJourneyEntry(overrides) }))).entries[0];
}

test('dates an entry in its own time zone', async () => {
  expect((await parseEntry({ date_journal: Date.parse('2020-06-14T22:30:00Z') })).date).toBe('2020-06-15');
});

test('gives no place for the out-of-range coordinates that mean no location', async () => {
  expect((await parseEntry({ lat: Number.MAX_VALUE, lon: Number.MAX_VALUE })).place).toBeNull();
});

test('carries over the address and the song', async () => {
  const entry = await parseEntry({
    lat: 48.2,
    lon: 16.4,
    address: 'Prater ',
    music_title: 'Waltz',
    music_artist: 'Strauss',
  });

  expect(entry).toMatchObject({
    place: { name: 'Prater', lat: 48.2, lng: 16.4 },
    song: { title: 'Waltz', artist: 'Strauss' },
  });
});

test('reads text as Markdown unless its type is html', async () => {
  expect(await parseEntry({ type: 'markdown', text: '# Lake\n**Cold**' })).toMatchObject({
    title: 'Lake',
    note: 'Cold',
  });
});

test('attaches photos and lists the other attachments', async () => {
  const entry = buildJourneyEntry({ photos: ['a.jpg', 'b.mp4', 'c.mp3', 'd.jpg'] });

  const { entries, skippedItems } = await parseContent(
    buildZip({ 'a.json': entry, 'a.jpg': 'photo', 'b.mp4': 'video' }),
  );

  expect(entries[0].photos.map(({ name }) => name)).toEqual(['a.jpg']);
  expect(skippedItems.map(({ reason }) => reason)).toEqual(['video', 'audio', 'missingPhoto']);
});

test('reads the nested layout of a cloud backup', async () => {
  const entry = {
    id: 'x1',
    dateOfJournal: '2020-06-14T10:00:00Z',
    text: '<p>Swim</p>',
    location: { lat: 48.2, lng: 16.4 },
  };

  const { entries } = await parseContent(buildZip({ 'x1/x1.json': entry, 'x1/photo.jpg': 'photo' }));

  expect(entries).toMatchObject([
    { date: '2020-06-14', note: 'Swim', place: { lat: 48.2 }, photos: [{ name: 'x1/photo.jpg' }] },
  ]);
});

test('lists encrypted and damaged entries and reads the rest', async () => {
  const zip = buildZip({
    'a.json': buildJourneyEntry({ encrypted: true }),
    'b.json': '{"id":',
    'c.json': buildJourneyEntry(),
  });

  expect(await parseContent(zip)).toMatchObject({
    entries: [{ note: 'Swim' }],
    skippedItems: [
      { reason: 'encryptedEntry', source: 'a.json' },
      { reason: 'unreadableFile', source: 'b.json' },
    ],
  });
});
