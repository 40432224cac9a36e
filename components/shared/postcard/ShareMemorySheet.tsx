// OWNER: resurface
import type { ReactNode } from 'react';

import type { MemoryDetails } from '@/types/journal';

export function ShareMemorySheet(_props: {
  memory: MemoryDetails;
  isVisible: boolean;
  onClose: () => void;
}): ReactNode {
  return null;
}
