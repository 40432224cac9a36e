import { normalizeForSearch, sanitizeText } from '@/utils/text';

const EMOJI_VARIATION_SELECTOR = '\uFE0F';
const SNIPPET_LENGTH = 160;
/** The code units that a snippet keeps before its match. Two lines of CJK text hold about 40. */
const SNIPPET_CONTEXT_LENGTH = 24;
const SPLIT_SURROGATES = /^[\uDC00-\uDFFF]|[\uD800-\uDBFF]$/g;

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

function normalizeSearchText(text: string): string {
  return normalizeForSearch(text).replaceAll(EMOJI_VARIATION_SELECTOR, '');
}

/** Returns the distinct normalized words. The index stores these, so a change needs a migration that marks it stale. */
export function parseSearchTerms(text: string): string[] {
  return [...new Set(normalizeSearchText(sanitizeText(text)).split(/\s+/))].filter(Boolean);
}

export function containsAnyTerm(text: string, terms: string[]): boolean {
  const normalizedText = normalizeSearchText(text);
  return terms.some((term) => normalizedText.includes(term));
}

function getNormalizedLength(text: string, endIndex: number): number {
  return normalizeSearchText(text.slice(0, endIndex)).length;
}

/** Returns the index in `text` of the character that supplies `normalizedIndex`, by binary search. */
function getSourceIndex(text: string, normalizedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (getNormalizedLength(text, middle) <= normalizedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Includes the whole last character (ß normalizes to two) and the combining marks after it. */
function getSourceEndIndex(text: string, normalizedEndIndex: number): number {
  const lastIndex = getSourceIndex(text, normalizedEndIndex - 1);
  return getSourceIndex(text, getNormalizedLength(text, lastIndex + 1));
}

/** Splits `text` into alternating segments that do and do not match `terms`. Joined, they equal `text`. */
export function splitByMatches(text: string, terms: string[]): TextSegment[] {
  const normalizedText = normalizeSearchText(text);
  const matchFlags = new Array<boolean>(text.length).fill(false);
  for (const term of terms) {
    let index = normalizedText.indexOf(term);
    while (index >= 0) {
      matchFlags.fill(true, getSourceIndex(text, index), getSourceEndIndex(text, index + term.length));
      index = normalizedText.indexOf(term, index + term.length);
    }
  }

  const segments: TextSegment[] = [];
  matchFlags.forEach((isMatch, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text[index];
    else segments.push({ text: text[index]!, isMatch });
  });
  return segments;
}

/** Returns one line of `note` that starts shortly before the first match of `terms`, or else at its start. */
export function buildSnippet(note: string, terms: string[]): string {
  const normalizedNote = normalizeSearchText(note);
  const matchIndexes = terms.map((term) => normalizedNote.indexOf(term)).filter((index) => index >= 0);
  const matchIndex = matchIndexes.length > 0 ? getSourceIndex(note, Math.min(...matchIndexes)) : 0;

  let startIndex = Math.max(matchIndex - SNIPPET_CONTEXT_LENGTH, 0);
  // Starts at a word, if the context has a word boundary.
  if (startIndex > 0) startIndex += note.slice(startIndex, matchIndex).search(/\s/) + 1;
  const endIndex = startIndex + SNIPPET_LENGTH;
  const line = note.slice(startIndex, endIndex).replace(SPLIT_SURROGATES, '').replace(/\s+/g, ' ').trim();
  return `${startIndex > 0 ? '…' : ''}${line}${endIndex < note.length ? '…' : ''}`;
}
