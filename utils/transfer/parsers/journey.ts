import { z } from 'zod';

import { getBaseName, getDirectoryName, isJsonFileName } from '../archive/fileNames';
import type { Archive, ArchiveFile } from '../archive/zipReader';
import { convertHtmlToPlainText } from '../markup/html';
import { convertMarkdownToPlainText } from '../markup/markdown';
import type { SkipReason } from '../types';
import type { EntryCollector, SourceEntry } from './entryCollector';
import { lenient, optionalNumber, optionalString, tagsSchema } from './schemas';
import { resolveTimestamp } from './zonedDate';

const timestampSchema = z.union([z.number(), z.string()]);

/** The phone app writes `date_journal`, `lat` and `lon`; the cloud backup `dateOfJournal` and `location`. */
const entrySchema = z.object({
  id: optionalString,
  date_journal: timestampSchema.optional(),
  dateOfJournal: timestampSchema.optional(),
  timezone: optionalString,
  text: z.string().nullish(),
  type: optionalString,
  tags: tagsSchema,
  photos: z.array(z.string()).default([]).catch([]),
  address: optionalString,
  lat: optionalNumber,
  lon: optionalNumber,
  location: lenient(z.object({ lat: optionalNumber, lng: optionalNumber })),
  music_title: optionalString,
  music_artist: optionalString,
});

export interface JourneyDocument {
  fileName: string;
  json: object;
}

export function isJourneyEntry(json: unknown): json is object {
  return (
    typeof json === 'object' &&
    json !== null &&
    ('date_journal' in json || 'dateOfJournal' in json || 'encrypted' in json)
  );
}

export async function parseJourneyEntries(
  documents: JourneyDocument[],
  archive: Archive,
  collector: EntryCollector,
): Promise<void> {
  const attachmentsByDirectory = new Map<string, string[]>();
  for (const name of [...archive.keys()].filter((fileName) => !isJsonFileName(fileName)).sort()) {
    const attachmentNames = attachmentsByDirectory.get(getDirectoryName(name)) ?? [];
    attachmentNames.push(getBaseName(name));
    attachmentsByDirectory.set(getDirectoryName(name), attachmentNames);
  }
  for (const { fileName } of documents.filter(isEncrypted)) {
    collector.skipItem({ reason: 'encryptedEntry', source: getBaseName(fileName) });
  }
  await collector.collectEntries(
    documents.filter((document) => !isEncrypted(document)),
    (document) => parseEntry(document, archive, attachmentsByDirectory),
    ({ fileName }) => getBaseName(fileName),
  );
}

function isEncrypted({ json }: JourneyDocument): boolean {
  return 'encrypted' in json && json.encrypted === true;
}

function parseEntry(
  { fileName, json }: JourneyDocument,
  archive: Archive,
  attachmentsByDirectory: Map<string, string[]>,
): SourceEntry {
  const entry = entrySchema.parse(json);
  const directory = getDirectoryName(fileName);
  const hasOwnDirectory = `/${directory}`.endsWith(`/${entry.id}/`);
  const siblingNames = hasOwnDirectory ? (attachmentsByDirectory.get(directory) ?? []) : [];

  const photos: ArchiveFile[] = [];
  const skippedAttachments: SourceEntry['skippedAttachments'] = [];
  for (const name of new Set([...entry.photos, ...siblingNames])) {
    const file = archive.get(directory + name);
    const unsupportedReason = getUnsupportedReason(name);
    if (file && !unsupportedReason) photos.push(file);
    else skippedAttachments.push({ reason: unsupportedReason ?? 'missingPhoto', source: name });
  }

  const text = entry.text ?? '';
  const isHtml = entry.type ? entry.type === 'html' : /^\s*<(p|div|h\d)[\s>]/.test(text);
  return {
    sourceId: entry.id,
    ...resolveTimestamp(entry.date_journal ?? entry.dateOfJournal ?? '', entry.timezone),
    text: isHtml ? convertHtmlToPlainText(text) : convertMarkdownToPlainText(text),
    details: { tags: entry.tags },
    location: {
      name: entry.address?.trim() ?? '',
      region: '',
      lat: entry.location?.lat ?? entry.lat,
      lng: entry.location?.lng ?? entry.lon,
    },
    song: { title: entry.music_title, artist: entry.music_artist },
    photos,
    skippedAttachments,
  };
}

function getUnsupportedReason(name: string): SkipReason | null {
  if (/\.(mp4|mov|m4v|3gp|webm|mkv|avi)$/i.test(name)) return 'video';
  if (/\.(mp3|m4a|aac|wav|ogg|opus|amr|caf)$/i.test(name)) return 'audio';
  return /\.pdf$/i.test(name) ? 'attachment' : null;
}
