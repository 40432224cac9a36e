import { combineSlices } from '@reduxjs/toolkit';

import { journalApi } from './api/journalApi';
import { appLockSlice } from './slices/appLock/appLockSlice';
import { backgroundFailuresSlice } from './slices/backgroundFailures/backgroundFailuresSlice';
import { calendarSyncSlice } from './slices/calendarSync/calendarSyncSlice';
import { entitlementSlice } from './slices/entitlement/entitlementSlice';
import { remindersSlice } from './slices/reminders/remindersSlice';
import { sessionSlice } from './slices/session/sessionSlice';
import { settingsSlice } from './slices/settings/settingsSlice';
import { sharesSlice } from './slices/shares/sharesSlice';
import { shuffleSlice } from './slices/shuffle/shuffleSlice';
import { syncSlice } from './slices/sync/syncSlice';
import { todaySlice } from './slices/today/todaySlice';

export const rootReducer = combineSlices(
  journalApi,
  appLockSlice,
  backgroundFailuresSlice,
  calendarSyncSlice,
  entitlementSlice,
  remindersSlice,
  sessionSlice,
  settingsSlice,
  sharesSlice,
  shuffleSlice,
  syncSlice,
  todaySlice,
);
