import { v5 as createUuidV5 } from 'uuid';

import {
  MAX_PLACE_NAME_LENGTH,
  MAX_PLACE_REGION_LENGTH,
  MAX_SONG_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from '@/constants/limits';
import { isLocalDate } from '@/utils/dates';
import { countCodePoints, sanitizeText, truncateText } from '@/utils/text';

import type { ArchiveFile } from '../archive/zipReader';
import { forEachCancellable } from '../checkpoint';
import type { PlainText } from '../markup/plainText';
import { assertEntryCount } from '../textContent';
import type {
  DetailLabels,
  ForeignFormat,
  ForeignJournal,
  ImportedEntry,
  ParseOptions,
  SkippedItem,
} from '../types';

/** Changing this namespace, or a key hashed in it, makes a repeated import add every entry again. */
const IMPORT_ID_NAMESPACE = '7c0f4f6e-5b1d-4c0a-9a57-3e1d2b8f6a90';

/** What a parser reads from one entry. */
export interface SourceEntry {
  sourceId?: string | null;
  date: string;
  createdAt: number;
  text: PlainText;
  details: Partial<Record<keyof DetailLabels, string[]>>;
  location?: { name: string; region: string; lat?: number | null; lng?: number | null };
  song?: { title?: string | null; artist?: string | null } | null;
  photos: ArchiveFile[];
  skippedAttachments: Omit<SkippedItem, 'date'>[];
}

export function deriveImportId(key: string): string {
  return createUuidV5(sanitizeText(key), IMPORT_ID_NAMESPACE);
}

/** Turns what a parser reads into `ImportedEntry` values, and records what it cannot read. */
export class EntryCollector {
  readonly journal: ForeignJournal;
  private readonly occurrenceCounts = new Map<string, number>();

  constructor(
    format: ForeignFormat,
    private readonly options: ParseOptions,
  ) {
    this.journal = { format, entries: [], skippedItems: [] };
  }

  skipItem(item: SkippedItem): void {
    this.journal.skippedItems.push(item);
  }

  /** Parses each item. One for which `parseItem` throws is listed under `getSource` as broken. */
  async collectEntries<Item>(
    items: Item[],
    parseItem: (item: Item) => SourceEntry,
    getSource: (item: Item, index: number) => string,
  ): Promise<void> {
    assertEntryCount(this.journal.entries.length + items.length);
    await forEachCancellable(items, this.options.signal, (item, index) => {
      try {
        this.addEntry(parseItem(item));
      } catch {
        this.skipItem({ reason: 'brokenEntry', source: getSource(item, index) });
      }
    });
  }

  private addEntry(entry: SourceEntry): void {
    const { date, createdAt, text, photos, location } = entry;
    if (!isLocalDate(date)) throw new RangeError(`date ${date} is out of range`);
    const id = this.deriveEntryId(entry);
    const place = toPlace(location);
    const details = location?.name && !place ? { place: [location.name], ...entry.details } : entry.details;
    const fitsTitle = countCodePoints(text.heading) <= MAX_TITLE_LENGTH && !text.heading.includes('\n');
    const paragraphs = [
      fitsTitle ? '' : text.heading,
      text.body,
      formatDetails(details, this.options.labels),
    ];
    const title = sanitizeText(fitsTitle ? text.heading : '');
    const note = sanitizeText(paragraphs.filter(Boolean).join('\n\n'));
    this.journal.entries.push({ id, date, createdAt, title, note, place, song: toSong(entry.song), photos });
    for (const attachment of entry.skippedAttachments) this.skipItem({ ...attachment, date });
  }

  private deriveEntryId({ sourceId, date, text, details, photos }: SourceEntry): string {
    const key = sourceId
      ? `id:${sourceId}`
      : `content:${JSON.stringify([date, text.heading, text.body, details, photos.map(({ size }) => size)])}`;
    const occurrenceIndex = this.occurrenceCounts.get(key) ?? 0;
    this.occurrenceCounts.set(key, occurrenceIndex + 1);
    return deriveImportId(`${this.journal.format}:${occurrenceIndex}:${key}`);
  }
}

function formatDetails(details: SourceEntry['details'], labels: DetailLabels): string {
  return Object.entries(details)
    .flatMap(([kind, values]) => {
      const uniqueValues = [...new Set(values.map((value) => value.trim()).filter(Boolean))];
      return uniqueValues.length > 0
        ? [`${labels[kind as keyof DetailLabels]} ${uniqueValues.join(', ')}`]
        : [];
    })
    .join('\n');
}

function toPlace(location: SourceEntry['location']): ImportedEntry['place'] {
  const { name = '', region = '', lat, lng } = location ?? {};
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  if (!isOnEarth || (lat === 0 && lng === 0)) return null;
  return {
    name: truncateText(name, MAX_PLACE_NAME_LENGTH) || `${lat.toFixed(3)}, ${lng.toFixed(3)}`,
    region: truncateText(region, MAX_PLACE_REGION_LENGTH),
    lat,
    lng,
  };
}

function toSong(song: SourceEntry['song']): ImportedEntry['song'] {
  const title = truncateText(song?.title ?? '', MAX_SONG_TEXT_LENGTH);
  const artist = truncateText(song?.artist ?? '', MAX_SONG_TEXT_LENGTH);
  if (title) return { title, artist };
  return artist ? { title: artist, artist: '' } : null;
}
