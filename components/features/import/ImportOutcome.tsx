import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { StaticDial } from '@/components/shared/dial/StaticDial';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/useToday';
import type { DateCount } from '@/types/journal';
import { getMonthDay } from '@/utils/dates';

import { TransferStatus } from '@/components/shared/transfer/TransferStatus';
import type { ImportState } from './useImportFlow';

const DIAL_WIDTH_FRACTION = 0.78;
const DIAL_HEIGHT_FRACTION = 0.36;

interface ImportOutcomeProps {
  state: Extract<ImportState, { step: 'importing' | 'finished' }>;
  dateCounts: DateCount[] | undefined;
}

/** One dial stays mounted from progress to summary, so that the imported dates light up on it. */
export function ImportOutcome({ state, dateCounts }: ImportOutcomeProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { width, height } = useWindowDimensions();
  const monthDay = getMonthDay(useToday());
  const dialSize = Math.round(Math.min(width * DIAL_WIDTH_FRACTION, height * DIAL_HEIGHT_FRACTION));
  const interruption = state.step === 'finished' ? state.result.interruption : null;

  function describeState(): { title: string; message: string } {
    if (state.step === 'importing')
      return { title: t('import.importing'), message: t('import.progress', { ...state.progress }) };
    const { entryDates, photoCount } = state.result.summary;
    if (interruption)
      return {
        title: t('import.stopped'),
        message: t('import.stoppedMessage', { count: entryDates.length }),
      };
    const counts = [
      t('entryCount', { count: entryDates.length }),
      photoCount > 0 && t('photoCount', { count: photoCount }),
    ];
    return { title: t('import.finished'), message: counts.filter(Boolean).join(' · ') };
  }

  return (
    <>
      <TransferStatus
        picture={<StaticDial size={dialSize} dateCounts={dateCounts} monthDay={monthDay} />}
        progress={state.step === 'importing' ? state.progress : undefined}
        {...describeState()}
      />
      {interruption && interruption !== 'cancelled' && (
        <Notice tone="error" message={t(`import.interruptions.${interruption}`)} />
      )}
    </>
  );
}
