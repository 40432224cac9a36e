// OWNER: transfer
import type { ReactNode } from 'react';

export function ImportRow(): ReactNode {
  return null;
}
