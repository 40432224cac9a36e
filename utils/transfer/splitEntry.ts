import { MAX_NOTE_LENGTH, MAX_PHOTO_COUNT } from '@/constants/limits';

/** A part ends at the last of these that lies in its second half. */
const BREAK_SEQUENCES = ['\n\n', '\n', '. ', '。', ' '];

/** Splits `note` into texts of at most MAX_NOTE_LENGTH code points, between paragraphs if possible. */
function splitNote(note: string): string[] {
  const parts: string[] = [];
  let remainder = note;
  while (remainder.length > MAX_NOTE_LENGTH) {
    // A code point takes at most two UTF-16 units.
    const longestPart = [...remainder.slice(0, 2 * MAX_NOTE_LENGTH)].slice(0, MAX_NOTE_LENGTH).join('');
    if (longestPart.length === remainder.length) break;
    const breakSequence = BREAK_SEQUENCES.find(
      (sequence) => longestPart.lastIndexOf(sequence) > longestPart.length / 2,
    );
    const partLength = breakSequence
      ? longestPart.lastIndexOf(breakSequence) + breakSequence.length
      : longestPart.length;
    parts.push(remainder.slice(0, partLength).trimEnd());
    remainder = remainder.slice(partLength);
  }
  return [...parts, remainder];
}

/** Spreads a note and photos over as few parts as the limits of a memory allow. */
export function splitEntry<Photo>(note: string, photos: Photo[]): { note: string; photos: Photo[] }[] {
  const notes = splitNote(note);
  const partCount = Math.max(notes.length, Math.ceil(photos.length / MAX_PHOTO_COUNT));
  return Array.from({ length: partCount }, (_, index) => ({
    note: notes[index] ?? '',
    photos: photos.slice(index * MAX_PHOTO_COUNT, (index + 1) * MAX_PHOTO_COUNT),
  }));
}
