import { MINUTE_MS } from '@/constants/time';
import type { LifecycleState } from '@/services/lifecycle/types';
import type { Timestamp } from '@/types/dates';

import { applicationResumed, applicationStarted, applicationStopped } from '../actions';
import { interruptionEnded, interruptionStarted } from '../slices/appLock/appLockSlice';
import { authenticate } from '../slices/appLock/authenticate';
import type { StartListening } from '../types';

/** Android does not report that the user went from a picker to another app, so the exemption has a limit. */
const SYSTEM_UI_TIMEOUT_MS = 5 * MINUTE_MS;

interface Absence {
  startedAt: Timestamp;
  isCausedBySystemUi: boolean;
}

function hasAbsenceTimedOut(absence: Absence, timeoutSeconds: number, now: Timestamp): boolean {
  const timeoutMs = Math.max(timeoutSeconds * 1000, absence.isCausedBySystemUi ? SYSTEM_UI_TIMEOUT_MS : 0);
  const durationMs = now - absence.startedAt;
  // A negative duration means that the clock was set back.
  return durationMs < 0 || durationMs >= timeoutMs;
}

export function registerAppLockListeners(startListening: StartListening): void {
  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { dispatch, getState, extra: { clock, lifecycle }, condition }) {
      let absence: Absence | null = null;

      function handleDeparture(state: LifecycleState, isCausedBySystemUi: boolean): void {
        if (!getState().settings.appLockEnabled) return;
        if (state === 'background') absence ??= { startedAt: clock.now(), isCausedBySystemUi };
        dispatch(interruptionStarted(isCausedBySystemUi ? 'systemUi' : 'away'));
      }

      function handleReturn(): void {
        const { appLockEnabled, appLockTimeoutSeconds } = getState().settings;
        const hasTimedOut =
          appLockEnabled &&
          absence !== null &&
          hasAbsenceTimedOut(absence, appLockTimeoutSeconds, clock.now());
        // The prompt itself interrupts the app, and its cancellation must not open another.
        const shouldPrompt = hasTimedOut || absence?.isCausedBySystemUi === false;
        absence = null;
        dispatch(interruptionEnded({ hasTimedOut }));
        if (shouldPrompt) promptIfLocked();
      }

      function promptIfLocked(): void {
        if (getState().appLock.isLocked) void dispatch(authenticate('unlock'));
      }

      const unsubscribe = lifecycle.subscribe((state, isCausedBySystemUi = false) =>
        state === 'active' ? handleReturn() : handleDeparture(state, isCausedBySystemUi),
      );
      promptIfLocked();
      await condition(applicationStopped.match);
      unsubscribe();
    },
  });

  // Also on resume: Android can have recreated the activity, which holds the setting.
  startListening({
    predicate: (action, { settings }, previousState) =>
      settings.appLockEnabled !== previousState.settings.appLockEnabled ||
      (settings.appLockEnabled && (applicationStarted.match(action) || applicationResumed.match(action))),
    effect: (_action, { extra, getState }) =>
      extra.screenPrivacy.setHiddenInAppSwitcher(getState().settings.appLockEnabled),
  });
}
