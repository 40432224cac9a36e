import type { EventRecord } from '@/utils/worldEvents/events';

export function buildEventRecord(fields: Partial<EventRecord> = {}): EventRecord {
  const text = 'Viking 1 lands on Mars.';
  const sourceUrl = 'https://en.wikipedia.org/wiki/Viking_1';
  return {
    year: 1976,
    articleTitle: 'Viking 1',
    countries: ['US'],
    text,
    englishText: text,
    sourceUrl,
    ...fields,
  };
}

/** Answers with `recordsByMonthDay`, in any language. */
export function createFakeWorldEvents(recordsByMonthDay: Record<string, EventRecord[]> = {}) {
  return {
    getEvents: jest.fn(async (monthDay: string, _language: string) => recordsByMonthDay[monthDay] ?? []),
  };
}
