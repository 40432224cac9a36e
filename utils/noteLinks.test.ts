import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/test/support/arbitraries';

import { splitNoteIntoSegments } from './noteLinks';

const getLinks = (note) =>
  splitNoteIntoSegments(note)
    .filter((segment) => segment.isLink)
    .map((segment) => segment.text);

test.each([
  ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
  ['(http://example.com/a)', ['http://example.com/a']],
  ['(https://example.com/Hydra_(island)).', ['https://example.com/Hydra_(island)']],
  ['https://a.example\nhttps://b.example', ['https://a.example', 'https://b.example']],
  ['https://example.com。今天', ['https://example.com']],
])('finds the links in %j', (note, expectedLinks) => {
  expect(getLinks(note)).toEqual(expectedLinks);
});

test.each(['javascript:alert(1)', 'file:///etc/hosts', 'tel:123', 'volvelle://paywall', 'https://...'])(
  'leaves %j as text',
  (note) => {
    expect(getLinks(note)).toEqual([]);
  },
);

test('keeps every character of the note', () => {
  const notes = fc.array(fc.oneof(fc.string(), fc.webUrl())).map((parts) => parts.join(''));

  fc.assert(
    fc.property(notes, (note) => {
      const segments = splitNoteIntoSegments(note);
      expect(segments.map((segment) => segment.text).join('')).toBe(note);
    }),
    PROPERTY_OPTIONS,
  );
});
