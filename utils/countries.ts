import countryNames from '@/assets/places/countries.json';
import type { Language } from '@/constants/languages';

export interface Country {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
}

const COUNTRY_NAMES: Record<Language, Record<string, string>> = countryNames;

/** Returns `countryCode` itself if the code is unknown. */
export function getCountryName(countryCode: string, language: Language): string {
  return COUNTRY_NAMES[language][countryCode] ?? countryCode;
}

/** Returns every inhabited country and territory, in the alphabetical order of `language`. */
export function getCountries(language: Language): Country[] {
  return Object.entries(COUNTRY_NAMES[language]).map(([code, name]) => ({ code, name }));
}
