// OWNER: transfer
import type { ReactNode } from 'react';

export function ExportRow(): ReactNode {
  return null;
}
