// OWNER: songs
import type { ReactNode } from 'react';

import type { Song } from '@/types/journal';

/** One row of the Editor's inset group, with its picker sheet and favourite toggle. */
export function SongField(_props: { song: Song | null; onChange: (song: Song | null) => void }): ReactNode {
  return null;
}
