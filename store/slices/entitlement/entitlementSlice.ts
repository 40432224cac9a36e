// OWNER: premium
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Entitlement } from '@/types/premium';

interface EntitlementState {
  entitlement: Entitlement;
  /** The result of `hasPremiumAccess`, kept current as time passes. */
  isPremium: boolean;
}

const initialState: EntitlementState = {
  entitlement: { premium: false, product: null, expiresAt: null, willRenew: false, checkedAt: 0 },
  isPremium: false,
};

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState,
  reducers: {
    entitlementChanged: (state, action: PayloadAction<EntitlementState>) => ({ ...state, ...action.payload }),
  },
  selectors: { selectIsPremium: (state) => state.isPremium },
});

export const { entitlementChanged } = entitlementSlice.actions;
export const { selectIsPremium } = entitlementSlice.selectors;
