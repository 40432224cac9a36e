// OWNER: wheel
import type { ReactNode } from 'react';

export function WheelScreen(): ReactNode {
  return null;
}
