import type { MemoryDetails } from '@/types/journal';

import { joinNonBlank } from './text';

/** Returns `memory` as plain text for sharing. It names the place but holds no coordinates. */
export function formatMemoryText(
  { title, note, place, song }: Pick<MemoryDetails, 'title' | 'note' | 'place' | 'song'>,
  formattedDate: string,
): string {
  const heading = joinNonBlank([title, joinNonBlank([formattedDate, place?.name], ' · ')], '\n');
  const songLine = song && `♪ ${joinNonBlank([song.title, song.artist], ' · ')}`;
  return joinNonBlank([heading, note === title ? '' : note.trim(), songLine], '\n\n');
}
