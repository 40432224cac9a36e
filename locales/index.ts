import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';

export const resources = { en, es, fr, de };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
