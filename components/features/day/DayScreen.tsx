// OWNER: design
import type { ReactNode } from 'react';

export function DayScreen(): ReactNode {
  return null;
}
