import { isAnyOf } from '@reduxjs/toolkit';

import { applicationBackgrounded, applicationResumed } from '../../actions';
import type { AppThunk, StartListening } from '../../types';
import { backgroundRetryRequested } from '../backgroundFailures/backgroundFailuresSlice';
import { runBackgroundTask } from '../backgroundFailures/runBackgroundTask';
import { DEFAULT_SETTINGS, settingsChanged, settingsLoaded } from './settingsSlice';

export const SETTINGS_KEY = 'settings';

const isRetryTrigger = isAnyOf(applicationBackgrounded, applicationResumed, backgroundRetryRequested);

/** A field that is not stored takes its default, so a release can add settings without a migration. */
export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore, locale }) => {
    const storedSettings = JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}');
    const deviceDefaults = { countryCode: locale.regionCode, language: locale.language };
    dispatch(settingsLoaded({ ...DEFAULT_SETTINGS, ...deviceDefaults, ...storedSettings }));
  };
}

function saveSettings(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { keyValueStore }) =>
    keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(getState().settings));
}

export function registerSettingsListeners(startListening: StartListening): void {
  startListening({
    predicate: (action, { backgroundFailures }) =>
      settingsChanged.match(action) || (backgroundFailures.settings !== undefined && isRetryTrigger(action)),
    effect: (_action, { dispatch }) => dispatch(runBackgroundTask('settings', saveSettings())),
  });
}
