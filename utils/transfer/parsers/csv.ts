import Papa from 'papaparse';

interface CsvRow {
  /** One-based, as a spreadsheet numbers it. */
  rowNumber: number;
  /** Null if an unbalanced quote makes the row unreadable. */
  fields: string[] | null;
}

interface CsvTable {
  /** Lower case, with underscores between words. */
  columnNames: string[];
  rows: CsvRow[];
}

const MAX_HEADER_ROW_NUMBER = 50;

/**
 * Parses the table whose header row has one of `knownColumnNames`, or returns null without such a
 * row. Rows above the header, empty rows and repeats of the header are left out.
 */
export function parseCsvTable(text: string, knownColumnNames: string[]): CsvTable | null {
  const normalizedText = text.replace(/\r\n?/g, '\n');
  let offset = 0;
  for (const [index, line] of normalizedText.split('\n', MAX_HEADER_ROW_NUMBER).entries()) {
    offset += line.length + 1;
    const { data, meta } = Papa.parse<string[]>(line);
    const columnNames = (data[0] ?? []).map(normalizeColumnName);
    if (!columnNames.some((name) => knownColumnNames.includes(name))) continue;
    const isDataRow = ({ fields }: CsvRow): boolean =>
      !fields ||
      fields.some(
        (field, column) => field.trim() !== '' && normalizeColumnName(field) !== columnNames[column],
      );
    return {
      columnNames,
      rows: parseRows(normalizedText.slice(offset), meta.delimiter, index + 2).filter(isDataRow),
    };
  }
  return null;
}

function normalizeColumnName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** An unbalanced quote would swallow the rows after it, so parsing restarts on the next line. */
function parseRows(text: string, delimiter: string, firstRowNumber: number): CsvRow[] {
  const rows: CsvRow[] = [];
  let remainingText = text;
  while (remainingText) {
    const parsedText = remainingText;
    let rowOffset = 0;
    remainingText = '';
    Papa.parse<string[]>(parsedText, {
      delimiter,
      newline: '\n',
      step: ({ data, errors, meta }, parser) => {
        const nextLineOffset = parsedText.indexOf('\n', rowOffset) + 1;
        const isBroken = errors.length > 0 && nextLineOffset > 0 && nextLineOffset < meta.cursor;
        rows.push({ rowNumber: firstRowNumber + rows.length, fields: isBroken ? null : data });
        rowOffset = meta.cursor;
        if (isBroken) {
          remainingText = parsedText.slice(nextLineOffset);
          parser.abort();
        }
      },
    });
  }
  return rows;
}
