import i18next from 'i18next';

import type { AuthenticationResult } from '@/services/deviceAuthentication/types';

import type { AppThunk } from '../../types';
import { settingsChanged } from '../settings/settingsSlice';
import { authenticationFinished, authenticationStarted } from './appLockSlice';

/** Shows the phone's prompt, and unlocks the app if it succeeds. A call during an open prompt is cancelled. */
export function authenticate(
  purpose: 'unlock' | 'enable' | 'disable',
): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch, getState, { deviceAuthentication }) => {
    if (getState().appLock.isAuthenticating) return 'cancelled';
    dispatch(authenticationStarted());
    const result = await deviceAuthentication.authenticate(i18next.t(`appLock:prompt.${purpose}`));
    dispatch(authenticationFinished(result));
    return result;
  };
}

/** Changes the setting after authentication. Without a passcode the lock can only be turned off. */
export function setAppLockEnabled(isEnabled: boolean): AppThunk<Promise<AuthenticationResult>> {
  return async (dispatch) => {
    const result = await dispatch(authenticate(isEnabled ? 'enable' : 'disable'));
    const isAllowed = result === 'succeeded' || (result === 'unavailable' && !isEnabled);
    if (!isAllowed) return result;
    dispatch(settingsChanged({ appLockEnabled: isEnabled }));
    return 'succeeded';
  };
}
