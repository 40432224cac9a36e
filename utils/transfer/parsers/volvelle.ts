import { z } from 'zod';

import { EXPORT_FORMAT_NAME, EXPORT_FORMAT_VERSION } from '@/constants/transfer';

import { getBaseName, getDirectoryName } from '../archive/fileNames';
import type { Archive, ArchiveFile } from '../archive/zipReader';
import { forEachCancellable } from '../checkpoint';
import { ImportRefusedError } from '../errors';
import {
  type ExportedRecords,
  getPhotoFileName,
  MANIFEST_FILE_NAME,
  portableSettingsSchema,
  recordSchemas,
  SETTINGS_FILE_NAME,
} from '../exportFormat';
import { assertEntryCount, readJsonFile } from '../textContent';
import type { ParseOptions, SkippedItem, VolvelleJournal } from '../types';

const manifestSchema = z.object({
  format: z.literal(EXPORT_FORMAT_NAME),
  formatVersion: z.number(),
  partNumber: z.int().nullable().catch(null),
});

/** Returns null if `archive` has no Volvelle manifest. */
export async function parseVolvelleJournal(
  archive: Archive,
  { signal }: ParseOptions,
): Promise<VolvelleJournal | null> {
  const manifestFile = [...archive.values()].find(({ name }) => getBaseName(name) === MANIFEST_FILE_NAME);
  const manifest = manifestFile && manifestSchema.safeParse(await readJsonFile(manifestFile)).data;
  if (!manifest) return null;
  if (manifest.formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ImportRefusedError(
      'newerVersion',
      `formatVersion is ${manifest.formatVersion}; this app reads up to ${EXPORT_FORMAT_VERSION}`,
    );
  }

  const directory = getDirectoryName(manifestFile.name);
  const skippedItems: SkippedItem[] = [];

  async function readRecords<Key extends keyof ExportedRecords>(
    key: Key,
  ): Promise<ExportedRecords[Key][number][]> {
    const file = archive.get(`${directory}${key}.json`);
    const items = file && (await readJsonFile(file));
    if (!Array.isArray(items)) {
      throw new ImportRefusedError('damagedArchive', `${key}.json is missing or is not an array`);
    }
    assertEntryCount(items.length);
    const recordsById = new Map<string, ExportedRecords[Key][number]>();
    await forEachCancellable(items, signal, (item, index) => {
      const record = recordSchemas[key].safeParse(item).data;
      if (record && !recordsById.has(record.id)) recordsById.set(record.id, record);
      else skippedItems.push({ reason: 'brokenEntry', source: `${key}.json #${index + 1}` });
    });
    return [...recordsById.values()];
  }

  const records: ExportedRecords = {
    memories: await readRecords('memories'),
    categories: await readRecords('categories'),
    songs: await readRecords('songs'),
    places: await readRecords('places'),
    conflicts: await readRecords('conflicts'),
  };

  const photosById = new Map<string, ArchiveFile>();
  for (const { date, photos } of [...records.memories, ...records.conflicts.map(({ memory }) => memory)]) {
    for (const { id } of photos) {
      const file = archive.get(directory + getPhotoFileName(id));
      if (file) photosById.set(id, file);
      else skippedItems.push({ reason: 'missingPhoto', date });
    }
  }

  const settingsFile = archive.get(directory + SETTINGS_FILE_NAME);
  const settingsJson = settingsFile && (await readJsonFile(settingsFile).catch(() => null));
  const settings = portableSettingsSchema.safeParse(settingsJson).data ?? null;
  return { format: 'volvelle', records, settings, photosById, partNumber: manifest.partNumber, skippedItems };
}
