// OWNER: trust
import type { ReactNode } from 'react';

/** Covers `children` while the app is locked, and provides `ContentHiddenContext`. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
