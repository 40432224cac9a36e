import type { MemoryDetails } from '@/types/journal';

function joinNonEmpty(parts: (string | null | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Returns `memory` as plain text for sharing. It names the place but holds no coordinates. */
export function formatMemoryText(
  { title, note, place, song }: Pick<MemoryDetails, 'title' | 'note' | 'place' | 'song'>,
  formattedDate: string,
): string {
  const heading = joinNonEmpty([title, joinNonEmpty([formattedDate, place?.name], ' · ')], '\n');
  const songLine = song && `♪ ${joinNonEmpty([song.title, song.artist], ' · ')}`;
  return joinNonEmpty([heading, note === title ? '' : note.trim(), songLine], '\n\n');
}
