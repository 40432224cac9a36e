import { getSeasonIndex } from './seasons';

test.each([
  ['GB', 0],
  ['NZ', 6],
])('January in %s has the season of northern month index %i', (countryCode, expected) => {
  expect(getSeasonIndex(0, countryCode)).toBe(expected);
});
