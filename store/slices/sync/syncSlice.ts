import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SyncFailure, SyncJobName } from '@/types/sync';

export interface JobState {
  isRunning: boolean;
  /** The pages or photos that the current run has transferred. */
  completedCount: number;
  /** Stays set during a retry, until a run succeeds. */
  failure: SyncFailure | null;
}

interface SyncState {
  isOnline: boolean;
  jobs: Record<SyncJobName, JobState>;
  /** One entry for each mounted photo whose file is missing. */
  awaitedPhotoIds: string[];
}

const IDLE_JOB: JobState = { isRunning: false, completedCount: 0, failure: null };
const IDLE_JOBS = { records: IDLE_JOB, uploads: IDLE_JOB, downloads: IDLE_JOB };

const initialState: SyncState = { isOnline: true, jobs: IDLE_JOBS, awaitedPhotoIds: [] };

/** Syncs now, without waiting for the backoff, and retries whatever the server refused. */
export const syncRequested = createAction('sync/requested');

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    engineStopped(state) {
      state.jobs = IDLE_JOBS;
    },
    jobStarted(state, { payload: jobName }: PayloadAction<SyncJobName>) {
      state.jobs[jobName].isRunning = true;
    },
    jobProgressed(state, { payload }: PayloadAction<{ jobName: SyncJobName; photoId?: string }>) {
      state.jobs[payload.jobName].completedCount += 1;
      state.awaitedPhotoIds = state.awaitedPhotoIds.filter((photoId) => photoId !== payload.photoId);
    },
    jobFinished(state, { payload }: PayloadAction<{ jobName: SyncJobName; failure: SyncFailure | null }>) {
      state.jobs[payload.jobName] = { ...IDLE_JOB, failure: payload.failure };
    },
    photoAwaited(state, action: PayloadAction<string>) {
      state.awaitedPhotoIds.push(action.payload);
    },
    photoReleased(state, action: PayloadAction<string>) {
      const index = state.awaitedPhotoIds.indexOf(action.payload);
      if (index >= 0) state.awaitedPhotoIds.splice(index, 1);
    },
  },
});

export const {
  connectivityChanged,
  engineStopped,
  jobFinished,
  jobProgressed,
  jobStarted,
  photoAwaited,
  photoReleased,
} = syncSlice.actions;
