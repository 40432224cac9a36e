import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';
import { getAccessEnd } from '@/utils/premiumAccess';

import { useDateFormatter } from './useDateFormatter';

/** Returns the subscription in words, such as "Premium · Yearly" and "Renews March 2, 2028". */
export function useSubscriptionSummary(): { title: string; detail: string } {
  const { t } = useTranslation('premium');
  const { formatTimestamp } = useDateFormatter();
  const { entitlement, status } = useAppSelector((state) => state.entitlement);

  if (status === 'free' || status === 'lapsed') {
    return { title: t(`status.${status}Title`), detail: t(`status.${status}`) };
  }
  const timestamp = status === 'grace' ? getAccessEnd(entitlement) : entitlement.expiresAt;
  return {
    title: t('status.premiumTitle', { product: t(`products.${entitlement.product ?? 'lifetime'}.name`) }),
    detail: t(`status.${status}`, { date: timestamp === null ? '' : formatTimestamp(timestamp) }),
  };
}
