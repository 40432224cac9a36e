import { parseSharedText } from './sharedText';

const parse = (text, title = '') => parseSharedText({ title, text }, () => 'id');

test.each([
  'https://open.spotify.com/track/4uLU6hMCjMI75M1A2tKUQC?si=1',
  'https://open.spotify.com/intl-de/track/4uLU6hMCjMI75M1A2tKUQC',
  'https://music.apple.com/gb/album/harbour/1440857781?i=1440857795',
  'https://music.apple.com/us/song/harbour/1440857795',
  'https://music.youtube.com/watch?v=abc',
  'https://www.deezer.com/fr/track/3135556',
  'https://tidal.com/browse/track/1234',
  'https://soundcloud.com/lanterns/slow-harbour',
  'https://lanterns.bandcamp.com/track/slow-harbour',
])('finds the song link %s inside a sentence', (url) => {
  expect(parse(`Listen to this: ${url}.`).song.url).toBe(url);
});

test.each([
  'https://open.spotify.com/playlist/37i9dQ',
  'https://music.apple.com/gb/album/harbour/1440857781',
  'https://soundcloud.com/lanterns/sets/summer',
  'https://open.spotify.com.example.com/track/1',
  'https://example.com/track/1',
])('finds no song in %s', (url) => {
  expect(parse(url).song).toBeNull();
});

test('names a song without a title after its site', () => {
  expect(parse('https://open.spotify.com/track/1').song.title).toBe('Spotify');
});

test('moves a title over the limit into the note', () => {
  const title = 'a'.repeat(121);

  expect(parse('Text', title)).toMatchObject({ title: '', note: `${title}\n\nText` });
});

test('normalizes line endings', () => {
  expect(parse('One\r\nTwo\r\n', 'A\r\ntitle')).toMatchObject({ title: 'A title', note: 'One\nTwo' });
});
