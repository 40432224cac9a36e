import categoryKeywords from '@/assets/world-events/category-keywords.json';

import { classifyEvent } from './classifyEvent';

test.each([
  ['a sports keyword', 'The first football match is played.', 'sports'],
  ['an art keyword', 'A painter is born.', 'art'],
  ['no keyword', 'A treaty is signed.', 'history'],
  ['keywords only inside other words', 'The party starts in Marseille.', 'history'],
  ['an upper-case keyword', 'JAZZ arrives.', 'music'],
  ['a plural keyword', 'Two astronauts return.', 'science'],
  ['a keyword of two words', 'Uruguay wins the World Cup.', 'sports'],
  ['more matches of a later category', 'A film shows a singer and her guitar.', 'music'],
  ['a tie', 'A song about the Moon.', 'music'],
])('classifies a sentence with %s', (_description, text, expectedCategory) => {
  expect(classifyEvent(text)).toBe(expectedCategory);
});

test('each keyword is lower-case words and belongs to one category', () => {
  const keywords = Object.values(categoryKeywords).flat();

  expect(keywords.filter((keyword) => !/^[a-z]+( [a-z]+)*$/.test(keyword))).toEqual([]);
  expect(new Set(keywords).size).toBe(keywords.length);
});
