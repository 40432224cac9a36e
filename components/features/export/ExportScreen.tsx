import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Skeleton } from '@/components/ui/Skeleton';
import { Notice } from '@/components/ui/Notice';
import { usePaywall } from '@/hooks/usePaywall';
import { useGetJournalTotalsQuery } from '@/store/api/transferEndpoints';
import type { RootScreenProps } from '@/types/navigation';

import { ExportOutcome } from './ExportOutcome';
import { ExportOverview } from './ExportOverview';
import { TransferStatus } from '@/components/shared/transfer/TransferStatus';
import { useExportFlow } from './useExportFlow';

export function ExportScreen({ navigation }: RootScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation('transfer');
  const { state, startExport, cancelTask, shareFile } = useExportFlow();
  const { isPremium, runWithPremium } = usePaywall();
  const { data: totals, isError, refetch } = useGetJournalTotalsQuery();
  const header = { testID: 'export-screen', title: t('export.title'), onBack: navigation.goBack };

  if (state.step === 'exporting') {
    // The key resets the scroll offset on entering and leaving this step.
    return (
      <ScrollScreen
        key="progress"
        testID={header.testID}
        contentStyle={styles.centered}
        footer={<Button variant="secondary" label={t('cancel')} onPress={cancelTask} />}
      >
        <TransferStatus
          picture={<Illustration name="archive" width={210} />}
          title={state.progress ? t('export.packing') : t('export.downloading')}
          message={t('export.keepOpen')}
          progress={state.progress ?? { completedCount: 0, totalCount: 0 }}
        />
      </ScrollScreen>
    );
  }

  if (state.step === 'finished') {
    const { files } = state.result;
    const footer = (
      <>
        {files.length === 1 && (
          <Button icon="share" label={t('export.share')} onPress={() => shareFile(files[0]!)} />
        )}
        <Button
          variant={files.length === 1 ? 'text' : 'secondary'}
          label={t('export.done')}
          onPress={navigation.goBack}
        />
      </>
    );
    return (
      <ScrollScreen testID={header.testID} onBack={header.onBack} footer={footer}>
        <ExportOutcome result={state.result} onShare={shareFile} />
      </ScrollScreen>
    );
  }

  if (!totals?.memoryCount) {
    return (
      <ScrollScreen {...header} contentStyle={styles.filled}>
        {!totals && !isError && <Skeleton layout="rows" />}
        {!totals && isError && (
          <ErrorState
            title={t('export.loadFailedTitle')}
            message={t('export.loadFailedMessage')}
            onAction={refetch}
          />
        )}
        {totals && (
          <EmptyState
            illustration="archive"
            title={t('export.emptyTitle')}
            message={t('export.emptyMessage')}
            actionLabel={t('import.row')}
            onAction={() => navigation.replace('Import')}
          />
        )}
      </ScrollScreen>
    );
  }

  const { interruption } = state;
  const footer = (
    <Button
      icon={isPremium ? 'archive' : 'lock'}
      label={isPremium ? t('export.start') : t('export.unlock')}
      onPress={() => runWithPremium('export', startExport)}
    />
  );
  return (
    <ScrollScreen {...header} subtitle={t('export.subtitle')} footer={footer}>
      {interruption && (
        <Notice
          tone={interruption === 'cancelled' ? 'info' : 'error'}
          message={t(`export.interruptions.${interruption}`)}
        />
      )}
      <ExportOverview totals={totals} />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  filled: { flexGrow: 1 },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
