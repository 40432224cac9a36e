// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { DEFAULT_LANGUAGE, type Language } from '@/constants/languages';
import { resources } from '@/locales';

/** Initializes the global i18next instance, synchronously. Code outside React uses `i18next.t`. */
export function setUpTranslations(language: Language): void {
  void i18next.use(initReactI18next).init({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    // Users' text is interpolated as it is: React Native renders no HTML.
    interpolation: { escapeValue: false },
  });
}
