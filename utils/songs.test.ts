import { buildSong } from '@/test/factories';

import { buildManualSong, formatPlaylistCsv, isOpenableSongUrl, validateSongForm } from './songs';

const values = { title: 'Café Noir', artist: 'Ferris', link: '' };

test.each(['https://music.example/1', 'http://music.example', 'spotify:track:1', 'music://song/1'])(
  'opens %s',
  (url) => {
    expect(isOpenableSongUrl(url)).toBe(true);
  },
);

test.each(['javascript:alert(1)', 'file:///etc/hosts', 'tel:123', 'intent://x', 'volvelle://paywall', null])(
  'does not open %s',
  (url) => {
    expect(isOpenableSongUrl(url)).toBe(false);
  },
);

test.each([
  [{ title: '  ' }, { title: 'required' }],
  [{ artist: 'x'.repeat(201) }, { artist: 'tooLong' }],
  [{ link: 'not a link' }, { link: 'invalidLink' }],
  [{ title: '🎂'.repeat(200), link: ' music.example/1 ' }, {}],
])('validates form case %#', (fields, expectedErrors) => {
  expect(validateSongForm({ ...values, ...fields })).toEqual(expectedErrors);
});

test('completes a link that has no scheme', () => {
  expect(buildManualSong({ ...values, link: 'music.example/1' }).url).toBe('https://music.example/1');
});

test('gives one id to a song typed with other case and accents', () => {
  expect(buildManualSong({ ...values, title: 'cafe noir ' }).id).toBe(buildManualSong(values).id);
});

test('writes a title as text that a spreadsheet does not run', () => {
  const csv = formatPlaylistCsv([
    { song: buildSong({ title: '=1+1', artist: 'A, "B"' }), firstDate: '2022-06-14' },
  ]);

  expect(csv).toBe('\uFEFFTitle,Artist,Date,Link\r\n"\'=1+1","A, ""B""",2022-06-14,');
});
