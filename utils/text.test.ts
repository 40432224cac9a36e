import { countCodePoints, normalizeForSearch, sanitizeText } from './text';

test('counts an emoji outside the basic plane as one code point', () => {
  expect(countCodePoints('a🎂')).toBe(2);
});

test('drops NUL and replaces only unpaired surrogates', () => {
  expect(sanitizeText('a\0b\uD83C 🎂')).toBe('ab\uFFFD 🎂');
});

test.each([
  ['Crème brûlée', 'creme brulee'],
  ['Cre\u0300me', 'creme'],
  ['Łódź', 'lodz'],
  ['Straße', 'strasse'],
  ['МОСКВА', 'москва'],
  ['Dad’s', "dad's"],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});
