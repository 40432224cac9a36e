import { buildSnippet, parseSearchTerms, splitByMatches } from './matching';

function getMatches(text, query) {
  return splitByMatches(text, parseSearchTerms(query))
    .filter((segment) => segment.isMatch)
    .map((segment) => segment.text);
}

test('parses a query into distinct normalized terms', () => {
  expect(parseSearchTerms('  Crème\u3000SNOW snow\0 ')).toEqual(['creme', 'snow']);
});

test.each([
  ['Snow on snow', 'snow', ['Snow', 'snow']],
  ['Le cafe\u0301 d’Ame\u0301lie', 'cafe amelie', ['cafe\u0301', 'Ame\u0301lie']],
  ['Große Straße', 'strasse', ['Straße']],
  ['Große Straße', 'gros', ['Groß']],
  ['今天去了北京', '北京', ['北京']],
  ['오늘 서울에 갔다', '서울', ['서울']],
  ['🎈 cake 🎂 after', '🎂 after', ['🎂', 'after']],
  ['I ❤️ you', '❤', ['❤️']],
  ['snowman', 'snow own', ['snow']],
  ['snowman', 'snow owma', ['snowma']],
])('marks the original characters of "%s" that match "%s"', (text, query, expectedMatches) => {
  expect(getMatches(text, query)).toEqual(expectedMatches);
});

test('segments join to the original text', () => {
  const text = 'Æsir 🎂 cre\u0300me İstanbul';

  const segments = splitByMatches(text, parseSearchTerms('e i'));

  expect(segments.map((segment) => segment.text).join('')).toBe(text);
});

test('a snippet starts at a word shortly before a late match', () => {
  const note = `${'cre\u0300me '.repeat(500)}and then\n\nit began to snow.`;

  expect(buildSnippet(note, ['snow'])).toBe('…and then it began to snow.');
});

test('a snippet is the start of a note without a match', () => {
  expect(buildSnippet('a'.repeat(200), ['snow'])).toBe(`${'a'.repeat(160)}…`);
});

test('a snippet splits no surrogate pair', () => {
  expect(buildSnippet(`${'🎂'.repeat(50)}-snow${'🎂'.repeat(200)}`, ['snow']).isWellFormed()).toBe(true);
});
