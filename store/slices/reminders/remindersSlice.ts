import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/types/dates';

export interface RemindersState {
  /** `blocked`: the setting is on, but the system does not allow notifications. */
  status: 'off' | 'scheduled' | 'blocked' | 'failed';
  nextDate: LocalDate | null;
}

const initialState: RemindersState = { status: 'off', nextDate: null };

export const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    remindersReconciled: (_state, action: PayloadAction<RemindersState>) => action.payload,
  },
});

export const { remindersReconciled } = remindersSlice.actions;
