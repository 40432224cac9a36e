import { createAction } from '@reduxjs/toolkit';

/** Settings and the entitlement are loaded, and the first screen is about to render. */
export const applicationStarted = createAction('application/started');

/** The root is unmounting: listeners release their timers and subscriptions. */
export const applicationStopped = createAction('application/stopped');

/** The app returned from the background. `today` is already up to date. */
export const applicationResumed = createAction('application/resumed');

export const applicationBackgrounded = createAction('application/backgrounded');

/** A synced record changed. Every mounted journal query runs again. */
export const journalChanged = createAction<{ origin: 'local' | 'remote' }>('journal/changed');
