import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { settingsChanged } from '../settings/settingsSlice';

/** Writes that no screen awaits. */
export const BACKGROUND_TASKS = ['settings', 'widgets'] as const;

export type BackgroundTask = (typeof BACKGROUND_TASKS)[number];

interface BackgroundFailure {
  isAnnounced: boolean;
  /** False while a further failure would tell the user nothing new. */
  announcesNextFailure: boolean;
}

/** Has an entry for each task whose last run failed. */
const initialState: Partial<Record<BackgroundTask, BackgroundFailure>> = {};

export const backgroundRetryRequested = createAction<BackgroundTask>('backgroundFailures/retryRequested');

export const backgroundFailuresSlice = createSlice({
  name: 'backgroundFailures',
  initialState,
  reducers: {
    backgroundTaskFailed(state, { payload: task }: PayloadAction<BackgroundTask>) {
      if (state[task]?.announcesNextFailure === false) return;
      state[task] = { isAnnounced: false, announcesNextFailure: false };
    },
    backgroundTaskSucceeded(state, { payload: task }: PayloadAction<BackgroundTask>) {
      delete state[task];
    },
    backgroundFailureAnnounced(state, { payload: task }: PayloadAction<BackgroundTask>) {
      if (state[task]) state[task].isAnnounced = true;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(backgroundRetryRequested, (state, { payload: task }) => {
        if (state[task]) state[task].announcesNextFailure = true;
      })
      .addCase(settingsChanged, (state, { payload: changes }) => {
        if (state.settings) state.settings.announcesNextFailure = true;
        // The widgets would go on showing memories that the lock should hide.
        if (state.widgets && changes.appLockEnabled) state.widgets.announcesNextFailure = true;
      }),
});

export const { backgroundFailureAnnounced, backgroundTaskFailed, backgroundTaskSucceeded } =
  backgroundFailuresSlice.actions;
