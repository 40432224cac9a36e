import type { LocalDate } from '@/types/dates';
import type { Category, Memory } from '@/types/journal';
import { getYear } from '@/utils/dates';
import { getPlaceLabel } from '@/utils/places';

import { type ExportedRecords, getPhotoFileName } from './exportFormat';

export interface JournalHtmlOptions {
  language: string;
  title: string;
  formatDate(date: LocalDate): string;
  getCategoryName(category: Category): string;
}

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src 'self' file: content:; style-src 'unsafe-inline'";

const STYLE = `
:root { color: #2b2118; background: #efe6d2; font: 1.0625rem/1.55 Georgia, serif; }
body { max-width: 42rem; margin: 0 auto; padding: 3rem 1.25rem; }
h1 { margin: 0 0 .5rem; font-size: 2.4rem; line-height: 1.15; }
h2 { margin: 3rem 0 1rem; border-bottom: 2px solid #c9a24d; font-size: 1.7rem; break-after: avoid; }
h3 { margin: .25rem 0 0; font-size: 1.25rem; break-after: avoid; }
nav a { margin-right: .6rem; color: #a8341c; }
article { margin: 1rem 0; padding: 1.25rem; border: 1px solid #dccfb2; border-radius: 1rem; background: #fbf6ea; overflow-wrap: anywhere; }
time { display: block; color: #a8341c; font: bold .8rem "Courier New", monospace; text-transform: uppercase; break-after: avoid; }
p { margin: .5rem 0 0; white-space: pre-wrap; orphans: 3; widows: 3; }
img { box-sizing: border-box; width: auto; max-width: 100%; height: auto; max-height: 18rem; margin: .9rem .6rem 0 0; padding: .4rem; border: 1px solid #dccfb2; background: #fff; vertical-align: top; object-fit: contain; break-inside: avoid; }
footer { margin-top: .75rem; color: #6a5b49; font: .85rem system-ui, sans-serif; }
@page { margin: 2cm; }
@media print {
  :root { background: none; font-size: 11pt; }
  body { max-width: none; padding: 0; }
  nav { display: none; }
  article { padding: 0 0 1rem; border-width: 0 0 1px; border-radius: 0; background: none; }
}`;

const HTML_ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => HTML_ESCAPES[character]!);
}

function renderTextElement(tagName: string, text: string): string {
  return text ? `<${tagName} dir="auto">${escapeHtml(text)}</${tagName}>` : '';
}

/** Renders `records.memories`, which are in date order, with those of their photos that are in `photoIds`. */
export function renderJournalHtml(
  records: ExportedRecords,
  photoIds: ReadonlySet<string>,
  options: JournalHtmlOptions,
): string {
  const categoryNames = new Map(
    records.categories.map((category) => [category.id, options.getCategoryName(category)]),
  );
  const placeNames = new Map(records.places.map((place) => [place.id, getPlaceLabel(place)]));
  const songNames = new Map(
    records.songs.map(({ id, title, artist }) => [id, artist ? `♪ ${title} – ${artist}` : `♪ ${title}`]),
  );

  function renderMemory({ date, title, note, photos, categoryId, placeId, songId }: Memory): string {
    const images = photos
      .filter(({ id }) => photoIds.has(id))
      .map(
        ({ id, width, height }) =>
          `<img src="${escapeHtml(getPhotoFileName(id))}" width="${width}" height="${height}" alt="" loading="lazy">`,
      );
    const details = [
      categoryNames.get(categoryId ?? ''),
      placeNames.get(placeId ?? ''),
      songNames.get(songId ?? ''),
    ];
    return [
      `<article><time datetime="${date}">${escapeHtml(options.formatDate(date))}</time>`,
      renderTextElement('h3', title),
      renderTextElement('p', note),
      ...images,
      renderTextElement('footer', details.filter(Boolean).join(' · ')),
      '</article>',
    ].join('');
  }

  const years: number[] = [];
  const sections = records.memories.map((memory) => {
    const year = getYear(memory.date);
    if (years.at(-1) === year) return renderMemory(memory);
    years.push(year);
    return `<h2 id="year-${year}">${year}</h2>\n${renderMemory(memory)}`;
  });

  return `<!doctype html>
<html lang="${options.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<title>${escapeHtml(options.title)}</title>
<style>${STYLE}
</style>
</head>
<body>
${renderTextElement('h1', options.title)}
<nav>${years.map((year) => `<a href="#year-${year}">${year}</a>`).join(' ')}</nav>
${sections.join('\n')}
</body>
</html>
`;
}
