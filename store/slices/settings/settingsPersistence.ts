import type { AppThunk, StartListening } from '../../types';
import { DEFAULT_SETTINGS, settingsChanged, settingsLoaded } from './settingsSlice';

export const SETTINGS_KEY = 'settings';

/** A field that is not stored takes its default, so a release can add settings without a migration. */
export function loadSettings(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore, locale }) => {
    const storedSettings = JSON.parse((await keyValueStore.getItem(SETTINGS_KEY)) ?? '{}');
    const deviceDefaults = { countryCode: locale.regionCode, language: locale.language };
    dispatch(settingsLoaded({ ...DEFAULT_SETTINGS, ...deviceDefaults, ...storedSettings }));
  };
}

export function registerSettingsListeners(startListening: StartListening): void {
  startListening({
    actionCreator: settingsChanged,
    effect: (_action, { extra, getState }) =>
      extra.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(getState().settings)),
  });
}
