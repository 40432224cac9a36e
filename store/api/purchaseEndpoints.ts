import type { Entitlement, Offer, Product } from '@/types/premium';
import { hasPremiumAccess } from '@/utils/premiumAccess';

import { entitlementChanged } from '../slices/entitlement/entitlementSlice';
import type { AppThunk } from '../types';
import { createQueryFn } from './createQueryFn';
import { journalApi } from './journalApi';

/** Stores `entitlement` if it grants access, and returns whether it does. */
function applyPurchase(entitlement: Entitlement): AppThunk<boolean> {
  return (dispatch, _getState, { clock }) => {
    const now = clock.now();
    const isGranted = hasPremiumAccess(entitlement, now);
    if (isGranted) dispatch(entitlementChanged({ entitlement, now }));
    return isGranted;
  };
}

const purchaseApi = journalApi.injectEndpoints({
  endpoints: (build) => ({
    getOffers: build.query<Offer[], void>({
      queryFn: createQueryFn((_, { services }) => services.entitlements.getOffers()),
      keepUnusedDataFor: 0,
    }),
    purchaseProduct: build.mutation<'granted' | 'cancelled' | 'pending', Product>({
      queryFn: createQueryFn(async (product: Product, { services, dispatch }) => {
        const entitlement = await services.entitlements.purchase(product);
        if (entitlement === null) return 'cancelled';
        return dispatch(applyPurchase(entitlement)) ? 'granted' : 'pending';
      }),
    }),
    restorePurchases: build.mutation<'granted' | 'nothingToRestore', void>({
      queryFn: createQueryFn(async (_, { services, dispatch }) =>
        dispatch(applyPurchase(await services.entitlements.restore())) ? 'granted' : 'nothingToRestore',
      ),
    }),
  }),
});

export const { useGetOffersQuery, usePurchaseProductMutation, useRestorePurchasesMutation } = purchaseApi;
