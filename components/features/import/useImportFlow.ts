import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import type { PickedFile } from '@/services/transferFiles/types';
import { useAppDispatch } from '@/store/hooks';
import type { ImportResult } from '@/store/transfer/importInBatches';
import { importJournal, previewImport, type ImportPreview } from '@/store/transfer/importJournal';
import { throwIfCancelled, waitUnlessCancelled, yieldToEventLoop } from '@/utils/transfer/checkpoint';
import { getInterruption, type ImportRefusalReason, ImportRefusedError } from '@/utils/transfer/errors';
import { parseJournal } from '@/utils/transfer/parseJournal';
import type { ParsedJournal, TransferProgress } from '@/utils/transfer/types';

import { useCancellableTask } from '@/hooks/useCancellableTask';

export interface ImportFailure {
  reason: ImportRefusalReason | 'storageFull' | 'unknown';
  value?: string;
}

export type ImportState =
  | { step: 'choosing'; failure?: ImportFailure }
  | { step: 'reading' }
  | { step: 'previewing'; journal: ParsedJournal; summary: ImportPreview }
  | { step: 'importing'; progress: TransferProgress }
  | { step: 'finished'; journal: ParsedJournal; result: ImportResult };

interface ImportFlow {
  state: ImportState;
  chooseFile(): void;
  /** Plans the import of the chosen file again, after a purchase or an interruption. */
  refreshPreview(journal: ParsedJournal): void;
  startImport(journal: ParsedJournal, entryCount: number): void;
  cancelTask(): void;
}

function toFailure(error: unknown): ImportFailure | undefined {
  if (error instanceof ImportRefusedError) return { reason: error.reason, value: error.value };
  const interruption = getInterruption(error);
  return interruption === 'cancelled' ? undefined : { reason: interruption };
}

export function useImportFlow(): ImportFlow {
  const { t } = useTranslation('transfer');
  const { transferFiles } = useServices();
  const haptics = useHaptics();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ImportState>({ step: 'choosing' });
  const { startTask, cancelTask } = useCancellableTask(state.step === 'importing');
  const openFile = useRef<PickedFile | null>(null);

  useEffect(() => () => openFile.current?.close(), []);

  function runStep(step: () => Promise<void>): void {
    step().catch((error: unknown) => setState({ step: 'choosing', failure: toFailure(error) }));
  }

  async function showPreview(journal: ParsedJournal): Promise<void> {
    setState({ step: 'previewing', journal, summary: await dispatch(previewImport(journal)) });
  }

  async function pickFile(signal: AbortSignal): Promise<PickedFile | null> {
    const file = await transferFiles.pickFile();
    if (signal.aborted) file?.close();
    return file;
  }

  async function pickAndParseFile(): Promise<void> {
    const signal = startTask();
    // The picker copies the file before it returns, which takes a while for a large one.
    setState({ step: 'reading' });
    const file = await waitUnlessCancelled(pickFile(signal), signal);
    if (!file) return setState(state);
    openFile.current?.close();
    openFile.current = file;
    await yieldToEventLoop(signal);
    const journal = await parseJournal(file, file.name, {
      signal,
      labels: t('detailLabels', { returnObjects: true }),
    });
    throwIfCancelled(signal);
    await showPreview(journal);
  }

  async function runImport(journal: ParsedJournal, totalCount: number): Promise<void> {
    const onProgress = (progress: TransferProgress): void => setState({ step: 'importing', progress });
    onProgress({ completedCount: 0, totalCount });
    const result = await dispatch(importJournal(journal, { signal: startTask(), onProgress }));
    if (!result.interruption) haptics.play('success');
    setState({ step: 'finished', journal, result });
  }

  return {
    state,
    cancelTask,
    chooseFile: () => runStep(pickAndParseFile),
    refreshPreview: (journal) => runStep(() => showPreview(journal)),
    startImport: (journal, entryCount) => runStep(() => runImport(journal, entryCount)),
  };
}
