import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';

import { useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/slices/entitlement/entitlementSlice';
import type { RootState } from '@/store/types';
import type { LocalDate } from '@/types/dates';
import type { PremiumFeature } from '@/types/premium';

interface PaywallReason {
  feature: PremiumFeature;
  date?: LocalDate;
}

interface Paywall {
  isPremium: boolean;
  /** Opens the Paywall. `onPurchased` runs when the calling screen is shown again with Premium active. */
  openPaywall(reason: PaywallReason, onPurchased?: () => void): void;
  /** Runs `action` at once with Premium, and otherwise after a purchase. */
  runWithPremium(feature: PremiumFeature, action: () => void): void;
}

export function usePaywall(): Paywall {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const isPremium = useAppSelector(selectIsPremium);
  const pendingAction = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (selectIsPremium(store.getState())) action?.();
    }, [store]),
  );

  function openPaywall(reason: PaywallReason, onPurchased?: () => void): void {
    pendingAction.current = onPurchased;
    navigation.navigate('Paywall', reason);
  }

  return {
    isPremium,
    openPaywall,
    runWithPremium: (feature, action) => (isPremium ? action() : openPaywall({ feature }, action)),
  };
}
