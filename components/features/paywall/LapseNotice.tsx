// OWNER: premium
import type { ReactNode } from 'react';

/** Mounted beside the navigator once onboarding is complete. */
export function LapseNotice(): ReactNode {
  return null;
}
