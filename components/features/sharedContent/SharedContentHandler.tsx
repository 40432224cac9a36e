// OWNER: editor
import type { ReactNode } from 'react';

/** Mounted beside the navigator once onboarding is complete. */
export function SharedContentHandler(): ReactNode {
  return null;
}
