import type { EXPORT_PART_LIMITS } from '@/constants/transfer';
import {
  getExportedMemories,
  getExportedOrphanedConflicts,
  getMemoryIdsByDate,
} from '@/services/database/transferQueries';
import type { Services } from '@/services/types';
import type { LocalDate } from '@/types/dates';
import { splitIntoChunks } from '@/utils/collections';
import { getPhotoLocalUri } from '@/utils/photos';
import { yieldToEventLoop } from '@/utils/transfer/checkpoint';
import type { ExportedRecords } from '@/utils/transfer/exportFormat';

const PAGE_MEMORY_COUNT = 500;

export type PartLimits = typeof EXPORT_PART_LIMITS;

type PartRecords = Pick<ExportedRecords, 'memories' | 'conflicts'>;

interface PartContent extends PartRecords {
  photoIds: Set<string>;
  /** One date for each photo whose file is not on the phone. */
  missingPhotoDates: LocalDate[];
  photoBytes: number;
  textLength: number;
}

function createEmptyPart(): PartContent {
  return {
    memories: [],
    conflicts: [],
    photoIds: new Set(),
    missingPhotoDates: [],
    photoBytes: 0,
    textLength: 0,
  };
}

function isPartFull(part: PartContent, limits: PartLimits): boolean {
  return (
    part.photoBytes >= limits.photoBytes ||
    part.photoIds.size >= limits.photoCount ||
    part.textLength >= limits.textLength
  );
}

/** Reads the journal in date order and calls `writePart` for each part, so that one part's text is in memory. */
export async function collectExportParts(
  { database, documents }: Services,
  limits: PartLimits,
  signal: AbortSignal,
  writePart: (part: PartContent, isLastPart: boolean) => Promise<void>,
): Promise<void> {
  let part = createEmptyPart();

  /** Adds records that belong in one part. A missing photo is reported under `date`. */
  async function addRecords({ memories, conflicts }: PartRecords, date: LocalDate): Promise<void> {
    if (isPartFull(part, limits)) {
      await writePart(part, false);
      part = createEmptyPart();
    }
    part.memories.push(...memories);
    part.conflicts.push(...conflicts);
    part.textLength += JSON.stringify([...memories, conflicts]).length;

    const photos = [...memories, ...conflicts.map(({ memory }) => memory)].flatMap((memory) => memory.photos);
    for (const photoId of new Set(photos.map(({ id }) => id))) {
      const byteCount = documents.getFileSize(getPhotoLocalUri(photoId));
      if (byteCount > 0) part.photoIds.add(photoId);
      else part.missingPhotoDates.push(date);
      part.photoBytes += byteCount;
    }
  }

  for (const memoryIds of splitIntoChunks(await getMemoryIdsByDate(database), PAGE_MEMORY_COUNT)) {
    await yieldToEventLoop(signal);
    const page = await getExportedMemories(database, memoryIds);
    for (const memory of page.memories) {
      const conflicts = page.conflicts.filter(({ memoryId }) => memoryId === memory.id);
      await addRecords({ memories: [memory], conflicts }, memory.date);
    }
  }
  for (const conflict of await getExportedOrphanedConflicts(database)) {
    await addRecords({ memories: [], conflicts: [conflict] }, conflict.memory.date);
  }
  await writePart(part, true);
}
