import { getSubscriptionStatus } from '@/utils/premiumAccess';

import type { AppThunk } from '../../types';
import { entitlementChanged, entitlementCheckSettled } from './entitlementSlice';

/** Applies the clock to the last known entitlement, then asks the store. A failed check keeps the last known one. */
export function checkEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { entitlements, clock }) => {
    const { entitlement: lastKnown, status } = getState().entitlement;
    if (getSubscriptionStatus(lastKnown, clock.now()) !== status) {
      dispatch(entitlementChanged({ entitlement: lastKnown, now: clock.now() }));
    }

    const entitlement = await entitlements.current().catch(() => null);
    // A purchase that completed during the check is newer than the check's answer.
    const isSuperseded = getState().entitlement.entitlement !== lastKnown;
    if (entitlement && !isSuperseded) dispatch(entitlementChanged({ entitlement, now: clock.now() }));
    dispatch(entitlementCheckSettled());
  };
}
