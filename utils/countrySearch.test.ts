import { getCountries } from './countries';
import { searchCountries } from './countrySearch';

test.each([
  ['ignores case and accents', 'de', 'osterr', 'AT'],
  ['ranks a code before a name', 'en', 'us', 'US'],
  ['ranks the start of a name before its middle', 'en', 'guinea', 'GN'],
])('searchCountries %s', (_description, language, query, expectedCode) => {
  expect(searchCountries(getCountries(language), query)[0].code).toBe(expectedCode);
});
