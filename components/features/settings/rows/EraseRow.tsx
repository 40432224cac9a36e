// OWNER: trust
import type { ReactNode } from 'react';

export function EraseRow(): ReactNode {
  return null;
}
