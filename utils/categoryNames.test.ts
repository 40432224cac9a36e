import { validateCategoryName } from './categoryNames';

test.each([
  ['one character', 'A', null],
  ['30 emoji', '🌲'.repeat(30), null],
  ['only spaces', '   ', 'empty'],
  ['31 characters', 'a'.repeat(31), 'tooLong'],
  ['another case', 'ÉTÉ À PARIS', 'duplicate'],
  ['other spacing', ' Été  à Paris ', 'duplicate'],
  ['decomposed accents', 'Été à Paris'.normalize('NFD'), 'duplicate'],
])('validates a name with %s', (_description, name, expectedError) => {
  expect(validateCategoryName(name, ['Été à Paris'])).toBe(expectedError);
});
