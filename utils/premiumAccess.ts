import { DAY_MS } from '@/constants/time';
import type { Timestamp } from '@/types/dates';
import type { Entitlement, SubscriptionStatus } from '@/types/premium';

/** Keeps an offline subscriber from being locked out at each renewal. */
const RENEWAL_GRACE_MS = 7 * DAY_MS;

export const FREE_ENTITLEMENT: Entitlement = {
  premium: false,
  product: null,
  expiresAt: null,
  willRenew: false,
  checkedAt: 0,
};

/** Returns when access ends unless a check extends it, or null if `entitlement` has no expiry. */
export function getAccessEnd(entitlement: Entitlement): Timestamp | null {
  if (entitlement.expiresAt === null) return null;
  return entitlement.expiresAt + (entitlement.willRenew ? RENEWAL_GRACE_MS : 0);
}

/** The one rule for access to every premium feature. */
export function hasPremiumAccess(entitlement: Entitlement, now: Timestamp): boolean {
  const accessEnd = getAccessEnd(entitlement);
  return entitlement.premium && (accessEnd === null || now < accessEnd);
}

export function getSubscriptionStatus(entitlement: Entitlement, now: Timestamp): SubscriptionStatus {
  if (!hasPremiumAccess(entitlement, now)) return entitlement.product === null ? 'free' : 'lapsed';
  if (entitlement.expiresAt === null) return 'lifetime';
  if (now >= entitlement.expiresAt) return 'grace';
  return entitlement.willRenew ? 'renewing' : 'ending';
}

/** Returns the next time at which the status changes without a check, or null if there is none. */
export function getNextStatusChange(entitlement: Entitlement, now: Timestamp): Timestamp | null {
  if (!hasPremiumAccess(entitlement, now) || entitlement.expiresAt === null) return null;
  return now < entitlement.expiresAt ? entitlement.expiresAt : getAccessEnd(entitlement);
}
