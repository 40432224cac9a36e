import { MAX_IMPORT_ENTRY_COUNT, MAX_IMPORT_TEXT_BYTES } from '@/constants/transfer';
import {
  buildDayOneJournal,
  buildJourneyEntry,
  buildZip,
  DAYLIO_HEADER,
  parseContent,
} from '@/test/support/importFixtures';

import { parseJournal } from './parseJournal';

const dayOneZip = buildZip({ 'Journal.json': buildDayOneJournal({ text: 'Lake' }) });

/** Returns `dayOneZip` with a 32-bit field of its central directory header replaced. */
function patchCentralHeader(fieldOffset, value) {
  const zip = Buffer.from(dayOneZip);
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + fieldOffset);
  return zip;
}

test.each([
  ['dayOne', dayOneZip],
  ['dayOne', buildDayOneJournal({})],
  ['journey', buildZip({ 'a.json': buildJourneyEntry() })],
  ['daylio', `${DAYLIO_HEADER}\n2022-10-30,,,,good,,,`],
])('detects %s from the content, whatever the file name', async (expectedFormat, content) => {
  expect((await parseContent(content, 'journal.txt')).format).toBe(expectedFormat);
});

test.each([
  ['emptyFile', ' \n'],
  ['unknownFormat', 'Dear diary'],
  ['unknownFormat', { unrelated: true }],
  ['unknownFormat', buildZip({ 'backup.daylio': 'data' })],
  ['damagedJson', '{"entries": [{'],
  ['damagedJson', buildZip({ 'Journal.json': '{"entries": [{' })],
  ['damagedArchive', dayOneZip.slice(0, -30)],
  ['encryptedArchive', patchCentralHeader(8, 1)],
  ['notUtf8', Buffer.from(`\uFEFF${DAYLIO_HEADER}`, 'utf16le')],
  ['tooLarge', patchCentralHeader(24, MAX_IMPORT_TEXT_BYTES + 1)],
  ['tooManyEntries', { entries: Array(MAX_IMPORT_ENTRY_COUNT + 1).fill(0) }],
  ['newerVersion', buildZip({ 'manifest.json': { format: 'volvelle', formatVersion: 2 } })],
])('gives the refusal %s for input %#', async (expectedReason, content) => {
  await expect(parseContent(content)).rejects.toMatchObject({ reason: expectedReason });
});

test('refuses an oversized text file without reading it', async () => {
  const read = jest.fn(async () => new Uint8Array(4));

  await expect(parseJournal({ size: MAX_IMPORT_TEXT_BYTES + 1, read }, 'big.json', {})).rejects.toMatchObject(
    { reason: 'tooLarge' },
  );
  expect(read.mock.calls).toEqual([[0, 4]]);
});
