import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { LoadingState } from '@/components/ui/LoadingState';
import { useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import type { RootScreenProps } from '@/types/navigation';

import { ImportDetails } from './ImportDetails';
import { ImportOutcome } from './ImportOutcome';
import { ImportSources } from './ImportSources';
import { JournalPlate } from '@/components/shared/transfer/JournalPlate';
import { useImportFlow } from './useImportFlow';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactNode {
  const { t } = useTranslation('transfer');
  const { state, chooseFile, refreshPreview, startImport, cancelTask } = useImportFlow();
  const { data: dateCounts } = useGetDateCountsQuery();
  const header = { testID: 'import-screen', title: t('import.title'), onBack: navigation.goBack };
  const cancelButton = <Button variant="secondary" label={t('cancel')} onPress={cancelTask} />;

  switch (state.step) {
    case 'choosing':
      return (
        <ScrollScreen
          {...header}
          subtitle={t('import.subtitle')}
          footer={<Button icon="folder" label={t('import.chooseFile')} onPress={chooseFile} />}
        >
          <ImportSources failure={state.failure} />
        </ScrollScreen>
      );

    case 'reading':
      return (
        <ScrollScreen {...header} contentStyle={{ flexGrow: 1 }} footer={cancelButton}>
          <LoadingState message={t('import.reading')} />
        </ScrollScreen>
      );

    case 'previewing': {
      const { journal, summary } = state;
      const count = summary.entryDates.length;
      // A restore without new memories can still supply photos, songs, places and categories.
      const isRestore = journal.format === 'volvelle';
      const canStart = count > 0 || isRestore;
      const footer = (
        <>
          {canStart && (
            <Button
              label={isRestore ? t('import.restore') : t('import.start', { count })}
              onPress={() => startImport(journal, count)}
            />
          )}
          <Button
            variant={canStart ? 'text' : 'primary'}
            label={t('import.chooseAnother')}
            onPress={chooseFile}
          />
        </>
      );
      // The key resets the scroll offset on entering and leaving this step.
      return (
        <ScrollScreen key="preview" {...header} subtitle={t('import.previewSubtitle')} footer={footer}>
          <JournalPlate
            stamp={t(`formats.${journal.format}`)}
            headline={count > 0 ? t('import.newEntryCount', { count }) : t('import.nothingNew')}
            photoCount={summary.photoCount}
            countsByYear={summary.countsByYear}
          />
          <ImportDetails
            journal={journal}
            summary={summary}
            skippedTitle={t('import.willSkip')}
            onPurchased={() => refreshPreview(journal)}
          />
        </ScrollScreen>
      );
    }

    case 'importing':
      return (
        <ScrollScreen testID={header.testID} onBack={header.onBack} footer={cancelButton}>
          <ImportOutcome state={state} dateCounts={dateCounts} />
        </ScrollScreen>
      );

    case 'finished': {
      const { journal, result } = state;
      const footer = result.interruption ? (
        <Button label={t('import.resume')} onPress={() => refreshPreview(journal)} />
      ) : (
        <>
          <Button
            label={t('import.openWheel')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Wheel' })}
          />
          <Button variant="text" label={t('import.chooseAnother')} onPress={chooseFile} />
        </>
      );
      return (
        <ScrollScreen testID={header.testID} onBack={header.onBack} footer={footer}>
          <ImportOutcome state={state} dateCounts={dateCounts} />
          <ImportDetails
            journal={journal}
            summary={result.summary}
            skippedTitle={t('import.skipped')}
            onPurchased={() => refreshPreview(journal)}
          />
        </ScrollScreen>
      );
    }
  }
}
