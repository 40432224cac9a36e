import { z } from 'zod';

import { getBaseName, getDirectoryName, removeExtension } from '../archive/fileNames';
import type { Archive, ArchiveFile } from '../archive/zipReader';
import { convertRichTextToPlainText } from '../markup/dayOneRichText';
import { convertMarkdownToPlainText } from '../markup/markdown';
import type { PlainText } from '../markup/plainText';
import type { EntryCollector, SourceEntry } from './entryCollector';
import { lenient, optionalNumber, optionalString, tagsSchema } from './schemas';
import { resolveTimestamp } from './zonedDate';

const MEDIA_REFERENCE = /!?\[([^\][]*)\]\(dayone[\w-]*:[^()]*\)/g;

const attachmentsSchema = z
  .array(
    z.object({ identifier: optionalString, md5: optionalString, orderInEntry: optionalNumber }).catch({}),
  )
  .default([])
  .catch([]);

const entrySchema = z.object({
  uuid: optionalString,
  creationDate: z.string(),
  timeZone: optionalString,
  text: z.string().nullish(),
  richText: z.unknown().optional(),
  tags: tagsSchema,
  photos: attachmentsSchema,
  videos: attachmentsSchema,
  audios: attachmentsSchema,
  pdfAttachments: attachmentsSchema,
  music: lenient(z.object({ track: optionalString, artist: optionalString })),
  location: lenient(
    z.object({
      latitude: optionalNumber,
      longitude: optionalNumber,
      placeName: optionalString,
      localityName: optionalString,
      country: optionalString,
    }),
  ),
});

type DayOneEntry = z.infer<typeof entrySchema>;

export function isDayOneJournal(json: unknown): json is { entries: unknown[] } {
  return z.object({ entries: z.custom(Array.isArray) }).safeParse(json).success;
}

/** Parses the journal `fileName`, whose photos are in `photos/` beside it in `archive`. */
export async function parseDayOneJournal(
  journal: { entries: unknown[] },
  fileName: string,
  archive: Archive,
  collector: EntryCollector,
): Promise<void> {
  const photoDirectory = `${getDirectoryName(fileName)}photos/`;
  const photosByStem = new Map<string, ArchiveFile>();
  for (const [name, file] of archive) {
    if (name.startsWith(photoDirectory)) photosByStem.set(removeExtension(getBaseName(name)), file);
  }
  await collector.collectEntries(
    journal.entries,
    (item) => parseEntry(entrySchema.parse(item), photosByStem),
    (_, index) => `${getBaseName(fileName)} #${index + 1}`,
  );
}

function parseEntry(entry: DayOneEntry, photosByStem: Map<string, ArchiveFile>): SourceEntry {
  const photos = [...entry.photos]
    .sort((first, second) => (first.orderInEntry ?? 0) - (second.orderInEntry ?? 0))
    .map(({ md5 = '', identifier = '' }) => photosByStem.get(md5) ?? photosByStem.get(identifier));
  const { latitude, longitude, placeName, localityName, country } = entry.location ?? {};
  const [name = '', ...regions] = new Set(
    [placeName, localityName, country].map((part) => part?.trim()).filter(Boolean),
  );
  return {
    sourceId: entry.uuid,
    ...resolveTimestamp(entry.creationDate, entry.timeZone),
    text: parseText(entry),
    details: { tags: entry.tags },
    location: { name, region: regions.join(', '), lat: latitude, lng: longitude },
    song: { title: entry.music?.track, artist: entry.music?.artist },
    photos: photos.filter((photo) => photo !== undefined),
    skippedAttachments: [
      ...photos.filter((photo) => !photo).map(() => ({ reason: 'missingPhoto' as const })),
      ...entry.videos.map(() => ({ reason: 'video' as const })),
      ...entry.audios.map(() => ({ reason: 'audio' as const })),
      ...entry.pdfAttachments.map(() => ({ reason: 'attachment' as const })),
    ],
  };
}

function parseText({ text, richText }: DayOneEntry): PlainText {
  const plainText = convertMarkdownToPlainText((text ?? '').replace(MEDIA_REFERENCE, '$1'));
  const isEmpty = !plainText.heading && !plainText.body;
  return isEmpty && richText ? convertRichTextToPlainText(richText) : plainText;
}
