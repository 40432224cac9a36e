// OWNER: premium
import type { Entitlement } from '@/types/premium';

export interface Entitlements {
  current(): Promise<Entitlement>;
}
