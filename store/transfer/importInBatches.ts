import type { LocalDate } from '@/types/dates';
import type { Photo } from '@/types/journal';
import { throwIfCancelled, yieldToEventLoop } from '@/utils/transfer/checkpoint';
import { getInterruption, type Interruption } from '@/utils/transfer/errors';
import type { ImportPlan, ImportSummary } from '@/utils/transfer/planImport';
import type { TransferControls } from '@/utils/transfer/types';

/** A transaction closes at either count, which bounds the work that an interruption repeats. */
const BATCH_ENTRY_COUNT = 500;
const BATCH_PHOTO_COUNT = 10;

export interface ImportResult {
  /** What was committed. */
  summary: ImportSummary;
  interruption: Interruption | null;
}

interface PreparedEntry<Entry> {
  entry: Entry;
  photos: Photo[];
}

interface EntryWriter<Entry> {
  /** Returns one task for each photo file of `entry`. A task stores it, or returns null if it is unreadable. */
  listPhotoTasks(entry: Entry): (() => Promise<Photo | null>)[];
  commitBatch(batch: PreparedEntry<Entry>[]): Promise<void>;
  /** Runs after the last batch. */
  finishImport?(): Promise<void>;
}

/** Photo files that an interruption leaves without a memory are removed by `deleteUnreferencedPhotos`. */
export async function importInBatches<Entry extends { date: LocalDate }>(
  plan: ImportPlan<Entry>,
  writer: EntryWriter<Entry>,
  { signal, onProgress }: TransferControls,
): Promise<ImportResult> {
  const summary: ImportSummary = {
    ...plan.summary,
    entryDates: [],
    photoCount: 0,
    skippedItems: [...plan.summary.skippedItems],
  };
  const totalCount = plan.entries.length;
  let batch: PreparedEntry<Entry>[] = [];
  let batchPhotoCount = 0;

  function reportProgress(): void {
    onProgress({ completedCount: summary.entryDates.length + batch.length, totalCount });
  }

  async function storePhotos(entry: Entry): Promise<Photo[]> {
    const photos: Photo[] = [];
    for (const storePhoto of writer.listPhotoTasks(entry)) {
      await yieldToEventLoop(signal);
      const photo = await storePhoto();
      if (photo) photos.push(photo);
      else summary.skippedItems.push({ reason: 'unreadablePhoto', date: entry.date });
    }
    return photos;
  }

  async function commitBatch(): Promise<void> {
    throwIfCancelled(signal);
    await writer.commitBatch(batch);
    summary.entryDates.push(...batch.map(({ entry }) => entry.date));
    summary.photoCount += batchPhotoCount;
    batch = [];
    batchPhotoCount = 0;
    reportProgress();
  }

  try {
    for (const entry of plan.entries) {
      if (batch.length >= BATCH_ENTRY_COUNT || batchPhotoCount >= BATCH_PHOTO_COUNT) {
        await commitBatch();
        await yieldToEventLoop(signal);
      }
      const photos = await storePhotos(entry);
      batch.push({ entry, photos });
      batchPhotoCount += photos.length;
      if (photos.length > 0) reportProgress();
    }
    await commitBatch();
    await writer.finishImport?.();
    return { summary, interruption: null };
  } catch (error) {
    return { summary, interruption: getInterruption(error) };
  }
}
