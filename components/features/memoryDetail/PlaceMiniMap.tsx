// OWNER: places
import type { ReactNode } from 'react';

import type { Place } from '@/types/journal';

export function PlaceMiniMap(_props: { place: Place }): ReactNode {
  return null;
}
