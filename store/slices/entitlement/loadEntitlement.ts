// OWNER: premium
import { hasPremiumAccess } from '@/utils/premiumAccess';

import type { AppThunk } from '../../types';
import { entitlementChanged } from './entitlementSlice';

export function loadEntitlement(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { entitlements, clock }) => {
    const entitlement = await entitlements.current();
    dispatch(entitlementChanged({ entitlement, isPremium: hasPremiumAccess(entitlement, clock.now()) }));
  };
}
