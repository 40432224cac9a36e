import { useState } from 'react';

import { usePurchaseProductMutation, useRestorePurchasesMutation } from '@/store/api/purchaseEndpoints';
import type { Product } from '@/types/premium';

export type PurchaseProblem = 'purchaseFailed' | 'pending' | 'restoreFailed' | 'nothingToRestore';

export interface PurchaseFlow {
  isPurchasing: boolean;
  isRestoring: boolean;
  /** True once a purchase or a restore on this screen has granted Premium. */
  isGranted: boolean;
  problem: PurchaseProblem | null;
  purchaseProduct(product: Product): Promise<void>;
  restorePurchases(): Promise<void>;
}

export function usePurchaseFlow(): PurchaseFlow {
  const [requestPurchase, { isLoading: isPurchasing }] = usePurchaseProductMutation();
  const [requestRestore, { isLoading: isRestoring }] = useRestorePurchasesMutation();
  const [outcome, setOutcome] = useState<PurchaseProblem | 'granted' | 'cancelled' | null>(null);

  return {
    isPurchasing,
    isRestoring,
    isGranted: outcome === 'granted',
    problem: outcome === 'granted' || outcome === 'cancelled' ? null : outcome,
    async purchaseProduct(product) {
      setOutcome(null);
      setOutcome((await requestPurchase(product)).data ?? 'purchaseFailed');
    },
    async restorePurchases() {
      setOutcome(null);
      setOutcome((await requestRestore()).data ?? 'restoreFailed');
    },
  };
}
