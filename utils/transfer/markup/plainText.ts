/** Text without markup. `heading` is the heading that the text began with, or ''. */
export interface PlainText {
  heading: string;
  body: string;
}

/** Removes zero-width spaces, attachment placeholders, trailing spaces and runs of blank lines. */
export function normalizeWhitespace(text: string): string {
  return text
    .replace(/[\u200B\uFEFF\uFFFC]/g, '')
    .split(/\r\n|[\r\n\u2028\u2029]/)
    .map((line) => line.trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

export const BULLET_MARKER = '• ';

export function getCheckboxMarker(isChecked: boolean): string {
  return isChecked ? '☑ ' : '☐ ';
}

/** Returns the text to put after a link's `label` so that a web address survives without markup. */
export function getLinkSuffix(label: string, address: string): string {
  const isWebAddress = /^https?:\/\//i.test(address);
  const addressWithoutScheme = address.replace(/^https?:\/\//i, '').replace(/\/$/, '');
  return isWebAddress && !label.includes(addressWithoutScheme) ? ` (${address})` : '';
}
