import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '@/constants/languages';

import { readGeoNamesCities } from './readGeoNames';

const OUTPUT_PATH = 'assets/places/countries.json';

const countryCodes = [...new Set(readGeoNamesCities().map((city) => city.countryCode))].sort();

/** Hermes has no `Intl.DisplayNames`, so the names and their collation order come from Node's CLDR data. */
function buildCountryNames(language: string): Record<string, string> {
  const displayNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'code' });
  const entries = countryCodes.map((code) => [code, displayNames.of(code)!] as const);
  return Object.fromEntries(entries.sort(([, first], [, second]) => first.localeCompare(second, language)));
}

const namesByLanguage = Object.fromEntries(
  LANGUAGES.map((language) => [language, buildCountryNames(language)]),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(namesByLanguage)}\n`);
console.log(`${OUTPUT_PATH}: ${countryCodes.length} countries`);
