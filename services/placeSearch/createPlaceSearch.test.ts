import { getPlaceLabel } from '@/utils/places';

import { createPlaceSearch } from './createPlaceSearch';

const placeSearch = createPlaceSearch();

function search(query, options = {}) {
  return placeSearch.search(query, { countryCode: 'US', language: 'en', ...options });
}

test.each([
  ['sao paulo', 'São Paulo, Brazil'],
  ['ZURICH', 'Zürich, Switzerland'],
  ['krakow', 'Kraków, Poland'],
  ['lodz', 'Łódź, Poland'],
  ['münchen', 'Munich, Germany'],
  ['londres', 'London, United Kingdom'],
  ['saint louis', 'St. Louis, Missouri, United States'],
  ['new york', 'New York City, New York, United States'],
  ['london, canada', 'London, Ontario, Canada'],
  ['portland maine', 'Portland, Maine, United States'],
])('"%s" finds %s first', async (query, expectedLabel) => {
  expect(getPlaceLabel((await search(query))[0])).toBe(expectedLabel);
});

test('ranks the chosen country above a larger city of the same name', async () => {
  expect((await search('london', { countryCode: 'CA' }))[0].region).toBe('Ontario, Canada');
});

test('ranks an exact name above a prefix match in the chosen country', async () => {
  expect((await search('york'))[0].region).toBe('United Kingdom');
});

test.each(['', ' , ', '|', '.*', 'x'.repeat(500)])('finds nothing for query %#', async (query) => {
  expect(await search(query)).toEqual([]);
});

test('names the country in the given language', async () => {
  expect((await search('krakow', { language: 'de' }))[0].region).toBe('Polen');
});

test('gives a city a fixed id', async () => {
  expect((await search('krakow'))[0].id).toBe('b84456c0-dfb1-5b2a-bec9-e522a9e6b1eb');
});

test('finds the nearest city across the antimeridian', async () => {
  expect((await placeSearch.findNearest({ lat: -17.9, lng: -179.9 }, 'en')).city.region).toBe('Fiji');
});

test('finds the largest city of a country', async () => {
  expect((await placeSearch.findLargest({ countryCode: 'AT', language: 'en' })).name).toBe('Vienna');
});

test('does not load the cities before the first search', () => {
  const loadCities = jest.fn(() => []);

  createPlaceSearch(loadCities);

  expect(loadCities).not.toHaveBeenCalled();
});
