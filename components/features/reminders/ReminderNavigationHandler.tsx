// OWNER: resurface
import type { ReactNode } from 'react';

/** Mounted beside the navigator once onboarding is complete. */
export function ReminderNavigationHandler(): ReactNode {
  return null;
}
