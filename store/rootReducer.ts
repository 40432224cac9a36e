import { combineSlices } from '@reduxjs/toolkit';

import { journalApi } from './api/journalApi';
import { appLockSlice } from './slices/appLock/appLockSlice';
import { calendarSyncSlice } from './slices/calendarSync/calendarSyncSlice';
import { entitlementSlice } from './slices/entitlement/entitlementSlice';
import { remindersSlice } from './slices/reminders/remindersSlice';
import { sessionSlice } from './slices/session/sessionSlice';
import { settingsSlice } from './slices/settings/settingsSlice';
import { shuffleSlice } from './slices/shuffle/shuffleSlice';
import { syncSlice } from './slices/sync/syncSlice';
import { todaySlice } from './slices/today/todaySlice';

export const rootReducer = combineSlices(
  journalApi,
  appLockSlice,
  calendarSyncSlice,
  entitlementSlice,
  remindersSlice,
  sessionSlice,
  settingsSlice,
  shuffleSlice,
  syncSlice,
  todaySlice,
);
