import { EXPORT_PART_LIMITS } from '@/constants/transfer';
import { getExportedRelations, getJournalTotals } from '@/services/database/transferQueries';
import type { SharedFile } from '@/services/shareSheet/types';
import type { TransferFiles } from '@/services/transferFiles/types';
import type { LocalDate } from '@/types/dates';
import { writeZip, type ZipInput } from '@/utils/transfer/archive/zipWriter';
import { throwIfCancelled, waitUnlessCancelled, yieldToEventLoop } from '@/utils/transfer/checkpoint';
import { portableSettingsSchema } from '@/utils/transfer/exportFormat';
import { listPartFiles } from '@/utils/transfer/exportPart';
import type { JournalHtmlOptions } from '@/utils/transfer/journalHtml';
import type { TransferControls } from '@/utils/transfer/types';

import { getWriteContext } from '../journalWrites';
import { settingsChanged } from '../slices/settings/settingsSlice';
import { downloadMissingPhotos } from '../slices/sync/downloadMissingPhotos';
import type { AppThunk } from '../types';
import { collectExportParts, type PartLimits } from './collectExportParts';

export interface ExportedFile extends SharedFile {
  size: number;
}

export interface ExportResult {
  files: ExportedFile[];
  memoryCount: number;
  photoCount: number;
  /** One date for each photo that neither the phone nor the server could supply. */
  missingPhotoDates: LocalDate[];
}

/** Progress counts memories and photos, and starts after the download. Rejects without leaving a file. */
export function exportJournal(
  htmlOptions: JournalHtmlOptions,
  controls: TransferControls,
  limits: PartLimits = EXPORT_PART_LIMITS,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, _getState, { transferFiles, clock }) => {
    if (!dispatch(getWriteContext()).hasUnlimitedMemories) throw new Error('exportJournal requires Premium');
    await transferFiles.deleteExportFiles();
    // A failed download does not stop the export: the result lists the photos that are still missing.
    await waitUnlessCancelled(
      dispatch(downloadMissingPhotos()).catch(() => undefined),
      controls.signal,
    );
    try {
      const result = await dispatch(writeExportFiles(htmlOptions, controls, limits));
      dispatch(settingsChanged({ lastExportAt: clock.now() }));
      return result;
    } catch (error) {
      await transferFiles.deleteExportFiles();
      throw error;
    }
  };
}

function writeExportFiles(
  htmlOptions: JournalHtmlOptions,
  { signal, onProgress }: TransferControls,
  limits: PartLimits,
): AppThunk<Promise<ExportResult>> {
  return async (dispatch, getState, services) => {
    const { now: exportedAt, today } = dispatch(getWriteContext());
    const settings = portableSettingsSchema.parse(getState().settings);
    const relations = await getExportedRelations(services.database);
    const totals = await getJournalTotals(services.database);
    const result: ExportResult = { files: [], memoryCount: 0, photoCount: 0, missingPhotoDates: [] };

    const reportProgress = (): void =>
      onProgress({
        completedCount: result.memoryCount + result.photoCount,
        totalCount: totals.memoryCount + totals.photoCount,
      });

    async function readPhoto(photoId: string): Promise<Uint8Array> {
      await yieldToEventLoop(signal);
      result.photoCount += 1;
      reportProgress();
      return services.photos.readPhoto(photoId);
    }

    reportProgress();
    await collectExportParts(
      services,
      limits,
      signal,
      async ({ memories, conflicts, photoIds, missingPhotoDates }, isLastPart) => {
        const partNumber = isLastPart && result.files.length === 0 ? null : result.files.length + 1;
        const part = {
          records: { memories, ...relations, conflicts },
          settings,
          photoIds,
          partNumber,
          exportedAt,
        };
        const name = partNumber ? `Volvelle-${today}-part-${partNumber}.zip` : `Volvelle-${today}.zip`;
        const inputs = listPartFiles(part, htmlOptions, readPhoto);
        result.files.push(
          await writeZipFile(services.transferFiles, name, inputs, new Date(exportedAt), signal),
        );
        result.memoryCount += memories.length;
        result.missingPhotoDates = result.missingPhotoDates.concat(missingPhotoDates);
        reportProgress();
      },
    );
    return result;
  };
}

async function writeZipFile(
  transferFiles: TransferFiles,
  name: string,
  inputs: ZipInput[],
  modifiedAt: Date,
  signal: AbortSignal,
): Promise<ExportedFile> {
  const writer = transferFiles.createExportFile(name);
  let size = 0;
  try {
    await writeZip(inputs, modifiedAt, (chunk) => {
      throwIfCancelled(signal);
      writer.write(chunk);
      size += chunk.length;
    });
  } finally {
    writer.close();
  }
  return { uri: writer.getUri(), name, mimeType: 'application/zip', size };
}
