import { DAY_MS } from '@/constants/time';
import type { Timestamp } from '@/types/dates';
import type { Entitlement, Offer, Product } from '@/types/premium';
import { FREE_ENTITLEMENT } from '@/utils/premiumAccess';

export type SampleAccount = Product | 'none' | 'lapsed';

export const SAMPLE_OFFERS: Offer[] = [
  { product: 'weekly', price: '$0.99', weeklyPrice: null },
  { product: 'yearly', price: '$19.99', weeklyPrice: '$0.38' },
  { product: 'lifetime', price: '$49.99', weeklyPrice: null },
];

const PERIOD_DAY_COUNTS = { weekly: 7, yearly: 366 };

/** Returns what a store reports for `account`, whose subscription period began at `now`. */
export function buildSampleEntitlement(account: SampleAccount, now: Timestamp): Entitlement {
  const free = { ...FREE_ENTITLEMENT, checkedAt: now };
  if (account === 'none') return free;
  if (account === 'lapsed') return { ...free, product: 'yearly', expiresAt: now - 2 * DAY_MS };
  if (account === 'lifetime') return { ...free, premium: true, product: account };
  const expiresAt = now + PERIOD_DAY_COUNTS[account] * DAY_MS;
  return { ...free, premium: true, product: account, expiresAt, willRenew: true };
}
