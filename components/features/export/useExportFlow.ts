import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui/Toast';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useHaptics } from '@/hooks/useHaptics';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/store/hooks';
import { type ExportedFile, exportJournal, type ExportResult } from '@/store/transfer/exportJournal';
import { getInterruption, type Interruption } from '@/utils/transfer/errors';
import type { TransferProgress } from '@/utils/transfer/types';

import { useCancellableTask } from '@/hooks/useCancellableTask';

type ExportState =
  | { step: 'ready'; interruption?: Interruption }
  /** `progress` is null while photos are downloaded from the server. */
  | { step: 'exporting'; progress: TransferProgress | null }
  | { step: 'finished'; result: ExportResult };

interface ExportFlow {
  state: ExportState;
  startExport(): void;
  cancelTask(): void;
  shareFile(file: ExportedFile): void;
}

export function useExportFlow(): ExportFlow {
  const { t } = useTranslation('transfer');
  const { shareSheet, locale } = useServices();
  const { formatDate } = useDateFormatter();
  const getCategoryName = useCategoryName();
  const haptics = useHaptics();
  const dispatch = useAppDispatch();
  const [state, setState] = useState<ExportState>({ step: 'ready' });
  const { startTask, cancelTask } = useCancellableTask(state.step === 'exporting');

  function shareFile({ uri, name, mimeType }: ExportedFile): void {
    shareSheet
      .shareFile({ uri, name, mimeType })
      .catch(() => showToast({ message: t('export.shareFailed'), tone: 'error' }));
  }

  async function runExport(): Promise<void> {
    const onProgress = (progress: TransferProgress | null): void => setState({ step: 'exporting', progress });
    onProgress(null);
    const htmlOptions = {
      language: locale.language,
      title: t('export.htmlTitle'),
      formatDate,
      getCategoryName,
    };
    const result = await dispatch(exportJournal(htmlOptions, { signal: startTask(), onProgress }));
    haptics.play('success');
    setState({ step: 'finished', result });
    // With several parts or missing photos, the screen has something to say before the sheet covers it.
    if (result.files.length === 1 && result.missingPhotoDates.length === 0) shareFile(result.files[0]!);
  }

  return {
    state,
    cancelTask,
    shareFile,
    startExport() {
      runExport().catch((error: unknown) =>
        setState({ step: 'ready', interruption: getInterruption(error) }),
      );
    },
  };
}
