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
