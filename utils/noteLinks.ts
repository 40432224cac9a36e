const URL_PATTERN = /\bhttps?:\/\/[^\s<>"“”«»。、，]+/giu;
const TRAILING_PUNCTUATION = /[.,;:!?'’…*\]}]/;

export interface NoteSegment {
  text: string;
  isLink: boolean;
}

/** Drops the sentence punctuation after a URL, keeping a closing parenthesis that the URL itself opened. */
function trimUrl(candidate: string): string {
  let unmatchedCount = candidate.split(')').length - candidate.split('(').length;
  let length = candidate.length;
  for (;;) {
    const character = candidate.charAt(length - 1);
    if (character === ')' && unmatchedCount > 0) unmatchedCount -= 1;
    else if (!TRAILING_PUNCTUATION.test(character)) return candidate.slice(0, length);
    length -= 1;
  }
}

/** Splits `note` into plain text and http(s) links. Joining the segments gives `note` back. */
export function splitNoteIntoSegments(note: string): NoteSegment[] {
  const segments: NoteSegment[] = [];
  let offset = 0;
  for (const match of note.matchAll(URL_PATTERN)) {
    const url = trimUrl(match[0]);
    if (url.endsWith('://')) continue;
    segments.push({ text: note.slice(offset, match.index), isLink: false }, { text: url, isLink: true });
    offset = match.index + url.length;
  }
  segments.push({ text: note.slice(offset), isLink: false });
  return segments.filter((segment) => segment.text !== '');
}
