// OWNER: places
import type { ReactNode } from 'react';

import type { Place } from '@/types/journal';

/** One row of the Editor's inset group, with its picker sheet and favourite toggle. */
export function PlaceField(_props: {
  place: Place | null;
  onChange: (place: Place | null) => void;
}): ReactNode {
  return null;
}
