import type { Country } from './countries';
import { normalizeForSearch } from './text';

/** Returns the countries whose code is `query`, then those whose name starts with it, then those that contain it. */
export function searchCountries(countries: readonly Country[], query: string): Country[] {
  const term = normalizeForSearch(query.trim());
  const matches = [
    ...countries.filter(({ code }) => code.toLowerCase() === term),
    ...countries.filter(({ name }) => normalizeForSearch(name).startsWith(term)),
    ...countries.filter(({ name }) => normalizeForSearch(name).includes(term)),
  ];
  return [...new Set(matches)];
}
