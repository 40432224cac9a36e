import { getBaseName, isJsonFileName } from './archive/fileNames';
import type { ByteSource } from './archive/byteSource';
import { type Archive, hasZipSignature, openArchive } from './archive/zipReader';
import { forEachCancellable } from './checkpoint';
import { ImportRefusedError } from './errors';
import { parseDaylioJournal } from './parsers/daylio';
import { isDayOneJournal, parseDayOneJournal } from './parsers/dayOne';
import { EntryCollector } from './parsers/entryCollector';
import { isJourneyEntry, type JourneyDocument, parseJourneyEntries } from './parsers/journey';
import { parseVolvelleJournal } from './parsers/volvelle';
import { assertTextSize, decodeText, parseJson, readJsonFile } from './textContent';
import type { ForeignJournal, ParsedJournal, ParseOptions, SkippedItem } from './types';

/** Detects the format of `source` from its content and parses it. Throws `ImportRefusedError`. */
export async function parseJournal(
  source: ByteSource,
  fileName: string,
  options: ParseOptions,
): Promise<ParsedJournal> {
  const journal = hasZipSignature(await source.read(0, 4))
    ? await parseArchive(await openArchive(source), options)
    : await parseTextFile(source, fileName, options);
  if (!journal) {
    throw new ImportRefusedError(
      'unknownFormat',
      'The file is not a Volvelle, Day One, Journey or Daylio export',
    );
  }
  return journal;
}

async function parseTextFile(
  source: ByteSource,
  fileName: string,
  options: ParseOptions,
): Promise<ForeignJournal | null> {
  assertTextSize(source.size);
  const text = decodeText(await source.read(0, source.size));
  if (!/\S/.test(text)) throw new ImportRefusedError('emptyFile', 'The file is empty');
  if (!/^\s*[{[]/.test(text)) return parseDaylioJournal(text, fileName, options);

  const json = parseJson(text);
  if (!isDayOneJournal(json)) return null;
  const collector = new EntryCollector('dayOne', options);
  await parseDayOneJournal(json, fileName, new Map(), collector);
  return collector.journal;
}

async function parseArchive(archive: Archive, options: ParseOptions): Promise<ParsedJournal | null> {
  const jsonSize = [...archive.values()].reduce(
    (sum, { name, size }) => sum + (isJsonFileName(name) ? size : 0),
    0,
  );
  assertTextSize(jsonSize);
  return (await parseVolvelleJournal(archive, options)) ?? parseForeignArchive(archive, options);
}

async function parseForeignArchive(archive: Archive, options: ParseOptions): Promise<ForeignJournal | null> {
  const dayOneCollector = new EntryCollector('dayOne', options);
  const journeyDocuments: JourneyDocument[] = [];
  const unreadableFiles: SkippedItem[] = [];
  let hasDayOneJournal = false;
  let firstReadError: unknown;

  const jsonFiles = [...archive.values()].filter(({ name }) => isJsonFileName(name));
  await forEachCancellable(jsonFiles, options.signal, async (file) => {
    const json = await readJsonFile(file).catch((error: unknown) => {
      firstReadError ??= error;
    });
    if (isDayOneJournal(json)) {
      hasDayOneJournal = true;
      await parseDayOneJournal(json, file.name, archive, dayOneCollector);
    } else if (isJourneyEntry(json)) {
      journeyDocuments.push({ fileName: file.name, json });
    } else {
      unreadableFiles.push({ reason: 'unreadableFile', source: getBaseName(file.name) });
    }
  });

  if (!hasDayOneJournal && journeyDocuments.length === 0) {
    if (firstReadError) throw firstReadError;
    return null;
  }
  const collector = hasDayOneJournal ? dayOneCollector : new EntryCollector('journey', options);
  await parseJourneyEntries(journeyDocuments, archive, collector);
  for (const item of unreadableFiles) collector.skipItem(item);
  return collector.journal;
}
