import type { Language } from '@/constants/languages';

export interface DeviceLocale {
  /** The first of the user's preferred languages that the app has. */
  language: Language;
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
}
