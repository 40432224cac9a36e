import { strToU8, zipSync } from 'fflate';

import { parseJournal } from '@/utils/transfer/parseJournal';

const LABELS = {
  tags: 'Tags:',
  mood: 'Mood:',
  activities: 'Activities:',
  scales: 'Scales:',
  place: 'Place:',
};

export const DAYLIO_HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';

/** Bytes stay as they are, a string becomes UTF-8 and anything else becomes JSON. */
export function toBytes(content) {
  if (ArrayBuffer.isView(content)) return content;
  return strToU8(typeof content === 'string' ? content : JSON.stringify(content));
}

export function buildZip(contentsByName) {
  return zipSync(
    Object.fromEntries(Object.entries(contentsByName).map(([name, content]) => [name, toBytes(content)])),
  );
}

export function createByteSource(bytes) {
  return { size: bytes.length, read: async (offset, length) => bytes.slice(offset, offset + length) };
}

export function buildDayOneJournal(...entries) {
  return {
    metadata: { version: '1.0' },
    entries: entries.map((entry, index) => ({
      uuid: `ENTRY${index}`,
      creationDate: '2020-06-14T10:00:00Z',
      timeZone: 'Europe/London',
      ...entry,
    })),
  };
}

export function buildJourneyEntry(overrides = {}) {
  return {
    id: '1592128800000-a',
    date_journal: Date.parse('2020-06-14T10:00:00Z'),
    timezone: 'Europe/Vienna',
    type: 'html',
    text: '<p>Swim</p>',
    ...overrides,
  };
}

export function parseContent(content, fileName = 'export') {
  return parseJournal(createByteSource(toBytes(content)), fileName, { labels: LABELS });
}
