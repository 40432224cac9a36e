// OWNER: songs
import type { ReactNode } from 'react';

import type { Song } from '@/types/journal';

/** A card with the song and its preview or open-in-player action. */
export function SongRow(_props: { song: Song }): ReactNode {
  return null;
}
