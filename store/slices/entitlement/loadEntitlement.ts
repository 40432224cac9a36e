import type { AppThunk } from '../../types';
import { checkEntitlement } from './checkEntitlement';
import { entitlementChanged, lapseAcknowledged } from './entitlementSlice';

const ENTITLEMENT_KEY = 'entitlement';

/** Loads the cached entitlement and starts a check. It does not wait for the check, since a store can hang. */
export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore, clock }) => {
    const cachedJson = await keyValueStore.getItem(ENTITLEMENT_KEY);
    if (cachedJson !== null) {
      const { entitlement, isLapseAcknowledged } = JSON.parse(cachedJson);
      dispatch(entitlementChanged({ entitlement, now: clock.now() }));
      if (isLapseAcknowledged) dispatch(lapseAcknowledged());
    }
    void dispatch(checkEntitlement());
  };
}

export function cacheEntitlement(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { keyValueStore }) => {
    const { entitlement, isLapseAcknowledged } = getState().entitlement;
    return keyValueStore.setItem(ENTITLEMENT_KEY, JSON.stringify({ entitlement, isLapseAcknowledged }));
  };
}
