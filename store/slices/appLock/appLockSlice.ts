import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { AuthenticationResult } from '@/services/deviceAuthentication/types';

import { settingsLoaded } from '../settings/settingsSlice';

/** What is in front of the app: system UI that it opened, or the app switcher or another app. */
type Interruption = 'none' | 'systemUi' | 'away';

interface AppLockState {
  isLocked: boolean;
  interruption: Interruption;
  isAuthenticating: boolean;
  lastResult: AuthenticationResult | null;
}

const initialState: AppLockState = {
  isLocked: false,
  interruption: 'none',
  isAuthenticating: false,
  lastResult: null,
};

export const appLockSlice = createSlice({
  name: 'appLock',
  initialState,
  reducers: {
    interruptionStarted(state, action: PayloadAction<Exclude<Interruption, 'none'>>) {
      state.interruption = action.payload;
    },
    /** One action removes the cover and locks, so that no render shows the journal in between. */
    interruptionEnded(state, action: PayloadAction<{ hasTimedOut: boolean }>) {
      state.interruption = 'none';
      state.isLocked ||= action.payload.hasTimedOut;
    },
    authenticationStarted(state) {
      state.isAuthenticating = true;
    },
    /** Without a passcode nobody could authenticate, so `unavailable` unlocks too. */
    authenticationFinished(state, { payload: result }: PayloadAction<AuthenticationResult>) {
      state.isAuthenticating = false;
      state.lastResult = result;
      if (result === 'succeeded' || result === 'unavailable') state.isLocked = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(settingsLoaded, (state, action) => {
      state.isLocked = action.payload.appLockEnabled;
    }),
  selectors: {
    selectIsCovered: (state) => state.isLocked || state.interruption !== 'none',
    /** False under system UI, so that the sheet that opened it stays mounted. */
    selectIsContentHidden: (state) => state.isLocked || state.interruption === 'away',
  },
});

export const { authenticationFinished, authenticationStarted, interruptionEnded, interruptionStarted } =
  appLockSlice.actions;
export const { selectIsContentHidden, selectIsCovered } = appLockSlice.selectors;
