import { strToU8 } from 'fflate';

import { EXPORT_FORMAT_NAME, EXPORT_FORMAT_VERSION } from '@/constants/transfer';
import type { Timestamp } from '@/types/dates';

import type { ZipInput } from './archive/zipWriter';
import {
  type ExportedRecords,
  getPhotoFileName,
  MANIFEST_FILE_NAME,
  type PortableSettings,
  SETTINGS_FILE_NAME,
} from './exportFormat';
import { type JournalHtmlOptions, renderJournalHtml } from './journalHtml';

/** The content of one self-contained ZIP. */
interface ExportPart {
  records: ExportedRecords;
  settings: PortableSettings;
  /** The photos of `records` whose files are on the phone. */
  photoIds: ReadonlySet<string>;
  /** Null if the export has this part only. */
  partNumber: number | null;
  exportedAt: Timestamp;
}

function createTextInput(name: string, renderText: () => string): ZipInput {
  return { name, isCompressible: true, read: async () => strToU8(renderText()) };
}

function createJsonInput(name: string, value: unknown): ZipInput {
  return createTextInput(name, () => JSON.stringify(value, null, 2));
}

export function listPartFiles(
  part: ExportPart,
  htmlOptions: JournalHtmlOptions,
  readPhoto: (photoId: string) => Promise<Uint8Array>,
): ZipInput[] {
  const { records, photoIds } = part;
  const photoRecords = records.memories.flatMap((memory) =>
    memory.photos.map((photo, order) => ({
      ...photo,
      memoryId: memory.id,
      order,
      file: photoIds.has(photo.id) ? getPhotoFileName(photo.id) : null,
    })),
  );
  const recordLists = Object.entries(records) as [string, unknown[]][];
  const manifest = {
    format: EXPORT_FORMAT_NAME,
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: new Date(part.exportedAt).toISOString(),
    partNumber: part.partNumber,
    counts: {
      ...Object.fromEntries(recordLists.map(([key, list]) => [key, list.length])),
      photos: photoIds.size,
      missingPhotos: photoRecords.filter(({ file }) => file === null).length,
    },
  };
  return [
    createJsonInput(MANIFEST_FILE_NAME, manifest),
    ...recordLists.map(([key, list]) => createJsonInput(`${key}.json`, list)),
    createJsonInput('photos.json', photoRecords),
    createJsonInput(SETTINGS_FILE_NAME, part.settings),
    createTextInput('journal.html', () => renderJournalHtml(records, photoIds, htmlOptions)),
    ...[...photoIds].map((id) => ({
      name: getPhotoFileName(id),
      isCompressible: false,
      read: () => readPhoto(id),
    })),
  ];
}
