import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import type { Language } from '@/constants/languages';
import { MAX_URL_LENGTH } from '@/constants/limits';
import type { MonthDay } from '@/types/dates';
import type { WorldEvent } from '@/types/worldEvents';
import { memorySchema } from '@/utils/schemas';

import { classifyEvent } from './classifyEvent';

/** Changing either value changes every event's id, so that users could add an event a second time. */
const EVENT_ID_NAMESPACE = '9c1f4e52-7a3d-4b68-8e20-d5b7a1c36f94';
const HASH_LENGTH = 8;

const FRENCH_PUNCTUATION_SPACE = /(«) | ([»:;!?])/g;

/** An event as a source gives it, in one language. */
export const eventRecordSchema = z.object({
  year: z.int().positive(),
  /** The subject's name, the same in every language. It is hashed into the id. */
  articleTitle: z.string().min(1),
  /** ISO 3166-1 alpha-2. */
  countries: z.array(z.string()),
  /** Becomes the title of the memory. */
  text: memorySchema.shape.title.min(1),
  englishText: z.string(),
  sourceUrl: z.string().startsWith('https://').max(MAX_URL_LENGTH),
});

export type EventRecord = z.infer<typeof eventRecordSchema>;

export function getWikipediaUrl(articleTitle: string): string {
  return `https://en.wikipedia.org/wiki/${encodeURIComponent(articleTitle.replaceAll(' ', '_'))}`;
}

export function buildWorldEvent(record: EventRecord, monthDay: MonthDay, language: Language): WorldEvent {
  const { year, articleTitle, countries, text, englishText, sourceUrl } = record;
  const hash = createNameBasedUuid(articleTitle, EVENT_ID_NAMESPACE).slice(0, HASH_LENGTH);
  return {
    id: `${monthDay}:${year}:${hash}`,
    monthDay,
    year,
    // No-break spaces keep French punctuation on the line of its word.
    text: language === 'fr' ? text.replace(FRENCH_PUNCTUATION_SPACE, '$1\u00A0$2') : text,
    category: classifyEvent(englishText),
    sourceUrl,
    countries,
  };
}

/** Returns the id of the memory that the event becomes, which is the same on every phone. */
export function getEventMemoryId(eventId: string): string {
  return createNameBasedUuid(eventId, EVENT_ID_NAMESPACE);
}

/** Drops each event whose id occurred earlier, then orders the events of `countryCode` first and the newest first. */
export function orderEvents(events: readonly WorldEvent[], countryCode: string): WorldEvent[] {
  const getCountryRank = (event: WorldEvent): number => Number(event.countries.includes(countryCode));
  return events
    .filter((event, index) => events.findIndex(({ id }) => id === event.id) === index)
    .sort((first, second) => getCountryRank(second) - getCountryRank(first) || second.year - first.year);
}
