import type { Language } from '@/constants/languages';

import type { Timestamp } from './dates';

export interface Settings {
  hasCompletedOnboarding: boolean;
  appearance: 'system' | 'light' | 'dark';
  /** ISO 3166-1 alpha-2. Orders world events and city search, and picks the dial's hemisphere. */
  countryCode: string;
  /** The language of world events. The interface follows the device. */
  language: Language;
  remindersEnabled: boolean;
  /** Local `HH:mm`. */
  reminderTime: string;
  appLockEnabled: boolean;
  appLockTimeoutSeconds: number;
  calendarSync: boolean;
  calendarId: string | null;
  cloudSync: boolean;
  lastExportAt: Timestamp | null;
}
