import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_LANGUAGE } from '@/constants/languages';
import type { Settings } from '@/types/settings';

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  appearance: 'system',
  countryCode: 'US',
  language: DEFAULT_LANGUAGE,
  remindersEnabled: false,
  reminderTime: '09:00',
  appLockEnabled: false,
  appLockTimeoutSeconds: 0,
  calendarSync: false,
  calendarId: null,
  cloudSync: false,
  lastExportAt: null,
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsLoaded: (_state, action: PayloadAction<Settings>) => action.payload,
    /** A listener persists the result. */
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged, settingsLoaded } = settingsSlice.actions;
