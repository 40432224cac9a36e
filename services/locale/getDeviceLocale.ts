import { getLocales } from 'expo-localization';

import { DEFAULT_LANGUAGE, LANGUAGES } from '@/constants/languages';

import type { DeviceLocale } from './types';

export function getDeviceLocale(): DeviceLocale {
  const locales = getLocales();
  const [language] = locales.flatMap((locale) => LANGUAGES.filter((code) => code === locale.languageCode));
  return { language: language ?? DEFAULT_LANGUAGE, regionCode: locales[0].regionCode ?? 'US' };
}
