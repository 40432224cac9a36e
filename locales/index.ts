import * as de from './de';
import * as en from './en';
import * as es from './es';
import * as fr from './fr';

export const resources = { en, es, fr, de };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}
