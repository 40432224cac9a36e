import { ImportRefusedError } from '../errors';
import { convertHtmlToPlainText, escapeLiteralLessThan } from '../markup/html';
import { normalizeWhitespace } from '../markup/plainText';
import { assertEntryCount } from '../textContent';
import type { ForeignJournal, ParseOptions } from '../types';
import { parseCsvTable } from './csv';
import { parseDateColumn } from './dateColumn';
import { EntryCollector, type SourceEntry } from './entryCollector';

const REQUIRED_COLUMNS = ['full_date', 'mood', 'note'];
const IDENTIFYING_COLUMNS = ['full_date', 'note_title', 'activities'];

/** Returns null if `text` is not a Daylio table. */
export async function parseDaylioJournal(
  text: string,
  fileName: string,
  options: ParseOptions,
): Promise<ForeignJournal | null> {
  const table = parseCsvTable(text, IDENTIFYING_COLUMNS);
  if (!table) return null;
  const { columnNames, rows } = table;
  assertEntryCount(rows.length);
  const missingColumn = REQUIRED_COLUMNS.find((name) => !columnNames.includes(name));
  if (missingColumn) {
    throw new ImportRefusedError('missingColumn', `The CSV has no ${missingColumn} column`, missingColumn);
  }

  const dates = parseDateColumn(rows.map(({ fields }) => fields?.[columnNames.indexOf('full_date')] ?? ''));
  const collector = new EntryCollector('daylio', options);
  await collector.collectEntries(
    rows.map((row, index) => ({ ...row, date: dates[index] })),
    ({ fields, date, rowNumber }) => {
      if (!fields || !date) throw new RangeError(`row ${rowNumber} has no readable full_date`);
      return parseRow(fields, columnNames, date);
    },
    ({ rowNumber }) => `${fileName} #${rowNumber}`,
  );
  return collector.journal;
}

function parseRow(fields: string[], columnNames: string[], date: string): SourceEntry {
  const getField = (name: string): string => fields[columnNames.indexOf(name)]?.trim() ?? '';
  // A field without a column name is text that a stray delimiter cut from the note.
  const surplusFields = fields.filter(
    (_, index) => index > columnNames.indexOf('note') && !columnNames[index],
  );
  const noteHtml = escapeLiteralLessThan([getField('note'), ...surplusFields].join('\n\n')).replace(
    /\n/g,
    '<br>',
  );
  const note = convertHtmlToPlainText(noteHtml);
  return {
    date,
    createdAt: getCreationTime(date, getField('time')),
    text: {
      heading: normalizeWhitespace(getField('note_title')),
      body: [note.heading, note.body].filter(Boolean).join('\n\n'),
    },
    details: {
      mood: [getField('mood')],
      activities: splitList(getField('activities')),
      scales: splitList(getField('scales')),
    },
    photos: [],
    skippedAttachments: [],
  };
}

/** The time only orders the entries of a date, so an unreadable one counts as midnight. */
function getCreationTime(date: string, time: string): number {
  const [, hour = '0', minute = '0', meridiem] =
    /^(\d{1,2})[:.](\d{2})(?::\d{2})?\s*([ap])?/i.exec(time) ?? [];
  const hourOfDay = meridiem ? (Number(hour) % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hour);
  return new Date(`${date}T12:00:00`).setHours(hourOfDay, Number(minute));
}

function splitList(field: string): string[] {
  return field.split('|').map((item) => item.trim());
}
