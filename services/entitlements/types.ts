import type { Entitlement, Offer, Product } from '@/types/premium';

/** The app store. Every method rejects if the store cannot be reached or refuses. */
export interface Entitlements {
  /** Resolves to an empty list where purchases are unavailable. */
  getOffers(): Promise<Offer[]>;
  /** Resolves to null if the user cancels. While a payment awaits approval, `premium` is false. */
  purchase(product: Product): Promise<Entitlement | null>;
  /** Like `current`, after asking the store for the account's earlier purchases. May show a sign-in prompt. */
  restore(): Promise<Entitlement>;
  /** Shows no prompt. After an expiry or a refund, `premium` is false and `product` names what ended. */
  current(): Promise<Entitlement>;
}
