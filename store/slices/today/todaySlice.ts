import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/types/dates';

interface TodayState {
  date: LocalDate;
  timeZone: string;
}

/** `refreshToday` replaces this before anything renders. */
const initialState: TodayState = { date: '1970-01-01', timeZone: 'UTC' };

export const todaySlice = createSlice({
  name: 'today',
  initialState,
  reducers: {
    /** The local date or the time zone changed. */
    todayChanged: (_state, action: PayloadAction<TodayState>) => action.payload,
  },
});

export const { todayChanged } = todaySlice.actions;
