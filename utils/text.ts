/** With the `u` flag, the range matches only surrogates that are not part of a pair. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;
const COMBINING_ACCENTS = /[\u0300-\u036F]/g;

/** Letters that Unicode decomposition leaves whole, and typographic quotes. */
const SEARCH_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
};
const SEARCH_REPLACEMENT_PATTERN = new RegExp(`[${Object.keys(SEARCH_REPLACEMENTS).join('')}]`, 'g');

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Drops NUL and replaces lone surrogates, neither of which PostgreSQL can store. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').replace(LONE_SURROGATES, '\uFFFD');
}

/** Returns `text` in a form that compares equal regardless of case and accents. */
export function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .replace(SEARCH_REPLACEMENT_PATTERN, (character) => SEARCH_REPLACEMENTS[character]!);
}

/** Returns `text` within `maxLength` code points, ending in an ellipsis if it was longer. */
export function truncateText(text: string, maxLength: number): string {
  const codePoints = Array.from(sanitizeText(text).trim());
  return (codePoints.length > maxLength ? [...codePoints.slice(0, maxLength - 1), '…'] : codePoints).join('');
}

export function joinNonBlank(parts: (string | null | undefined | false)[], separator: string): string {
  return parts.filter((part) => part && part.trim() !== '').join(separator);
}
