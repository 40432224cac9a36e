import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncBinding } from '@/types/sync';

/** The token itself stays in the token store. */
interface SessionState {
  isLoaded: boolean;
  /** Null while signed out. */
  account: SyncBinding | null;
}

const initialState: SessionState = { isLoaded: false, account: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (_state, action: PayloadAction<SyncBinding | null>) => ({
      isLoaded: true,
      account: action.payload,
    }),
  },
  selectors: { selectAccount: (state) => state.account },
});

export const { sessionChanged } = sessionSlice.actions;
export const { selectAccount } = sessionSlice.selectors;
