import type { Timestamp } from './dates';

export type Product = 'weekly' | 'yearly' | 'lifetime';

export interface Entitlement {
  premium: boolean;
  product: Product | null;
  expiresAt: Timestamp | null;
  willRenew: boolean;
  checkedAt: Timestamp;
}

export type PremiumFeature = 'unlimitedMemories' | 'calendarSync' | 'cloudSync' | 'widgets' | 'export';

export interface Offer {
  product: Product;
  /** Formatted by the store, in the user's currency. */
  price: string;
  /** The price divided over the weeks of the period, for comparison. Null where it says nothing new. */
  weeklyPrice: string | null;
}

/** `ending`: cancelled, and paid until `expiresAt`. `grace`: past `expiresAt`, with the renewal unconfirmed. */
export type SubscriptionStatus = 'free' | 'renewing' | 'ending' | 'grace' | 'lifetime' | 'lapsed';
