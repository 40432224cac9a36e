import { DAY_MS } from '@/constants/time';
import type { Timestamp } from '@/types/dates';
import type { Entitlement } from '@/types/premium';

/** Keeps an offline subscriber from being locked out at each renewal. */
const RENEWAL_GRACE_MS = 7 * DAY_MS;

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
