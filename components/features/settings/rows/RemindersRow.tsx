// OWNER: resurface
import type { ReactNode } from 'react';

export function RemindersRow(): ReactNode {
  return null;
}
