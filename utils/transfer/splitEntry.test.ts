import { splitEntry } from './splitEntry';

test('keeps a note of 10,000 code points in one part', () => {
  const note = '🎂'.repeat(10_000);

  expect(splitEntry(note, [])).toEqual([{ note, photos: [] }]);
});

test('splits a long note between paragraphs', () => {
  const paragraphs = ['a '.repeat(3_500).trim(), 'b '.repeat(3_500).trim()];

  expect(splitEntry(paragraphs.join('\n\n'), []).map(({ note }) => note)).toEqual(paragraphs);
});

test('splits text without spaces between code points', () => {
  expect(splitEntry('🎂'.repeat(10_001), []).map(({ note }) => note)).toEqual(['🎂'.repeat(10_000), '🎂']);
});

test('continues photos beyond the tenth in further parts', () => {
  const photos = Array.from({ length: 21 }, (_, index) => index);

  expect(splitEntry('Trip', photos)).toEqual([
    { note: 'Trip', photos: photos.slice(0, 10) },
    { note: '', photos: photos.slice(10, 20) },
    { note: '', photos: [20] },
  ]);
});
