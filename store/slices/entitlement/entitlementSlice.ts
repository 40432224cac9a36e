import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Timestamp } from '@/types/dates';
import type { Entitlement, SubscriptionStatus } from '@/types/premium';
import { FREE_ENTITLEMENT, getSubscriptionStatus, hasPremiumAccess } from '@/utils/premiumAccess';

interface EntitlementState {
  /** The store's last answer. */
  entitlement: Entitlement;
  /** The result of `hasPremiumAccess`, kept current as time passes. */
  isPremium: boolean;
  status: SubscriptionStatus;
  isLapseAcknowledged: boolean;
  /** False from launch until the first check succeeds or fails. */
  hasCheckSettled: boolean;
}

const initialState: EntitlementState = {
  entitlement: FREE_ENTITLEMENT,
  isPremium: false,
  status: 'free',
  isLapseAcknowledged: false,
  hasCheckSettled: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    /** The store answered, or the passage of time changed the status. */
    entitlementChanged(state, action: PayloadAction<{ entitlement: Entitlement; now: Timestamp }>) {
      const { entitlement, now } = action.payload;
      state.entitlement = entitlement;
      state.isPremium = hasPremiumAccess(entitlement, now);
      state.status = getSubscriptionStatus(entitlement, now);
      if (state.isPremium) state.isLapseAcknowledged = false;
    },
    entitlementCheckSettled(state) {
      state.hasCheckSettled = true;
    },
    lapseAcknowledged(state) {
      state.isLapseAcknowledged = true;
    },
  },
  selectors: {
    selectIsPremium: (state) => state.isPremium,
    // An expired cache often means a renewal that this phone has not seen yet, so the notice waits for the check.
    selectIsLapseNoticeDue: (state) =>
      state.status === 'lapsed' && state.hasCheckSettled && !state.isLapseAcknowledged,
  },
});

export const { entitlementChanged, entitlementCheckSettled, lapseAcknowledged } = entitlementSlice.actions;
export const { selectIsLapseNoticeDue, selectIsPremium } = entitlementSlice.selectors;
