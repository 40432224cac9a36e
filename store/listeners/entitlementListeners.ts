import { isAnyOf } from '@reduxjs/toolkit';

import { DAY_MS } from '@/constants/time';
import { getNextStatusChange } from '@/utils/premiumAccess';

import { applicationResumed, applicationStarted, applicationStopped } from '../actions';
import { checkEntitlement } from '../slices/entitlement/checkEntitlement';
import {
  entitlementChanged,
  entitlementCheckSettled,
  lapseAcknowledged,
} from '../slices/entitlement/entitlementSlice';
import { cacheEntitlement } from '../slices/entitlement/loadEntitlement';
import type { StartListening } from '../types';

export function registerEntitlementListeners(startListening: StartListening): void {
  startListening({
    actionCreator: applicationResumed,
    effect: (_action, { dispatch }) => dispatch(checkEntitlement()),
  });

  // `applicationStarted` covers a first check that answered before the listeners were registered.
  startListening({
    matcher: isAnyOf(applicationStarted, entitlementChanged, lapseAcknowledged),
    effect: (_action, { dispatch }) => dispatch(cacheEntitlement()),
  });

  // Checks again at the moment of expiry, while the app is open.
  startListening({
    actionCreator: applicationStarted,
    async effect(_action, { dispatch, getState, extra, take }) {
      const isScheduleTrigger = isAnyOf(entitlementChanged, entitlementCheckSettled, applicationStopped);
      for (;;) {
        const now = extra.clock.now();
        const changeTime = getNextStatusChange(getState().entitlement.entitlement, now) ?? Infinity;
        // setTimeout overflows above 24.8 days.
        const timer = setTimeout(() => dispatch(checkEntitlement()), Math.min(changeTime - now, DAY_MS));
        const [action] = await take(isScheduleTrigger);
        clearTimeout(timer);
        if (applicationStopped.match(action)) return;
      }
    },
  });
}
