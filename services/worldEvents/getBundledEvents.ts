import type { Language } from '@/constants/languages';
import type { MonthDay } from '@/types/dates';
import type { WorldEvent } from '@/types/worldEvents';
import { buildWorldEvent, getWikipediaUrl, type EventRecord } from '@/utils/worldEvents/events';

interface BundledRecord extends Pick<EventRecord, 'year' | 'articleTitle' | 'countries'> {
  text: Record<Language, string>;
}

/** A month's module is evaluated on its first call, which keeps the bundle out of start-up. */
const MONTH_LOADERS: Record<string, () => Record<MonthDay, BundledRecord[]>> = {
  '01': () => require('@/assets/world-events/01.json'),
  '02': () => require('@/assets/world-events/02.json'),
  '03': () => require('@/assets/world-events/03.json'),
  '04': () => require('@/assets/world-events/04.json'),
  '05': () => require('@/assets/world-events/05.json'),
  '06': () => require('@/assets/world-events/06.json'),
  '07': () => require('@/assets/world-events/07.json'),
  '08': () => require('@/assets/world-events/08.json'),
  '09': () => require('@/assets/world-events/09.json'),
  '10': () => require('@/assets/world-events/10.json'),
  '11': () => require('@/assets/world-events/11.json'),
  '12': () => require('@/assets/world-events/12.json'),
};

export function getBundledEvents(monthDay: MonthDay, language: Language): WorldEvent[] {
  const loadMonth = MONTH_LOADERS[monthDay.slice(0, 2)]!;
  return loadMonth()[monthDay]!.map(({ text, ...fields }) => {
    const sourceUrl = getWikipediaUrl(fields.articleTitle);
    const record = { ...fields, text: text[language], englishText: text.en, sourceUrl };
    return buildWorldEvent(record, monthDay, language);
  });
}
