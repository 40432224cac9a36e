import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocalDate } from '@/types/dates';

/** `permissionDenied` and `cloudOnly` also turn calendar sync off. */
export type CalendarProblem = 'permissionDenied' | 'cloudOnly' | 'hidden' | 'failed';

interface CalendarProgress {
  completedCount: number;
  totalCount: number;
}

/** `existingEvents` creates no event, so that what is muted, deleted or renamed after a lapse still leaves the calendar. */
export type CalendarSyncScope = 'none' | 'existingEvents' | 'allEvents';

interface CalendarAudit {
  date: LocalDate;
  scope: CalendarSyncScope;
}

interface CalendarSyncState {
  /** Set during a run with many writes. */
  progress: CalendarProgress | null;
  problem: CalendarProblem | null;
  /** The last comparison of whole years with the journal, since launch. */
  lastAudit: CalendarAudit | null;
  /** Calendar sync turned itself off, and the user has not been told yet. */
  isStopUnannounced: boolean;
}

const initialState: CalendarSyncState = {
  progress: null,
  problem: null,
  lastAudit: null,
  isStopUnannounced: false,
};

export const calendarSyncSlice = createSlice({
  name: 'calendarSync',
  initialState,
  reducers: {
    calendarSyncReset: () => initialState,
    calendarSyncStopped: (_state, action: PayloadAction<CalendarProblem>) => ({
      ...initialState,
      problem: action.payload,
      isStopUnannounced: true,
    }),
    calendarStopAnnounced(state) {
      state.isStopUnannounced = false;
    },
    calendarProgressChanged(state, action: PayloadAction<CalendarProgress>) {
      state.progress = action.payload;
      state.problem = null;
    },
    calendarSyncSucceeded: (_state, action: PayloadAction<CalendarAudit>) => ({
      ...initialState,
      lastAudit: action.payload,
    }),
    calendarSyncFailed: (_state, action: PayloadAction<CalendarProblem>) => ({
      ...initialState,
      problem: action.payload,
    }),
  },
});

export const {
  calendarProgressChanged,
  calendarStopAnnounced,
  calendarSyncFailed,
  calendarSyncReset,
  calendarSyncStopped,
  calendarSyncSucceeded,
} = calendarSyncSlice.actions;
