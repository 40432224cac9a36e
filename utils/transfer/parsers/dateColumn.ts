import moment from 'moment';

import { isLocalDate } from '@/utils/dates';

import { ImportRefusedError } from '../errors';

/** ISO 8601, then what spreadsheets write in its place. Separators are normalized to spaces. */
const DATE_FORMATS = [
  'YYYY MM DD',
  'YYYYMMDD',
  'DD MM YYYY',
  'MM DD YYYY',
  'DD MM YY',
  'MM DD YY',
  'DD MMM YYYY',
  'DD MMM YY',
  'MMM DD YYYY',
  'DD MMMM YYYY',
  'MMMM DD YYYY',
];

function parseDate(value: string, format: string): string | null {
  const withoutTime = value.replace(/[T\s]\d{1,2}:\d{2}.*$/, '');
  const normalized = withoutTime
    .replace(/[\s,./-]+/g, ' ')
    .replace(/\b\d\b/g, '0$&')
    .trim();
  const date = moment.utc(normalized, format, 'en', true);
  return date.isValid() ? date.format('YYYY-MM-DD') : null;
}

/**
 * Converts a column of dates to YYYY-MM-DD, with null for a value that is no date. A value that
 * reads both day first and month first follows the order that the rest of the column proves.
 */
export function parseDateColumn(values: string[]): (string | null)[] {
  const readings = values.map(listReadings);
  const provenFormats = new Set(
    readings.flatMap((reading) => (reading.size === 1 ? [...reading.keys()] : [])),
  );
  const dates = readings.map((reading, index) => {
    const provenDates = new Set(
      [...reading].filter(([format]) => provenFormats.has(format)).map(([, date]) => date),
    );
    const candidates = provenDates.size > 0 ? provenDates : new Set(reading.values());
    if (candidates.size > 1) {
      throw new ImportRefusedError(
        'ambiguousDate',
        `The date ${values[index]} reads both day first and month first; write dates as YYYY-MM-DD`,
        values[index],
      );
    }
    return [...candidates][0] ?? null;
  });
  if (dates.length > 0 && dates.every((date) => date === null)) {
    throw new ImportRefusedError(
      'unreadableDate',
      `The date "${values[0]}" is unreadable; write dates as YYYY-MM-DD`,
      values[0],
    );
  }
  return dates;
}

/** Maps each format that fits `value` to the date that it gives. */
function listReadings(value: string): Map<string, string> {
  if (isLocalDate(value)) return new Map([['YYYY MM DD', value]]);
  const formats = /^\s*\d{4}/.test(value)
    ? DATE_FORMATS.filter((format) => format.startsWith('YYYY'))
    : DATE_FORMATS;
  const readings = new Map<string, string>();
  for (const format of formats) {
    const date = parseDate(value, format);
    if (date) readings.set(format, date);
  }
  return readings;
}
