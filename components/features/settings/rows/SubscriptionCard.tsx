// OWNER: premium
import type { ReactNode } from 'react';

export function SubscriptionCard(): ReactNode {
  return null;
}
