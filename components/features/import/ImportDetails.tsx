import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { usePaywall } from '@/hooks/usePaywall';
import type { ImportSummary } from '@/utils/transfer/planImport';
import type { ParsedJournal } from '@/utils/transfer/types';

import { SkippedItems } from '@/components/shared/transfer/SkippedItems';

interface ImportDetailsProps {
  journal: ParsedJournal;
  summary: ImportSummary;
  skippedTitle: string;
  onPurchased(): void;
}

/** Everything in the file that does not come in, and why. */
export function ImportDetails({
  journal,
  summary,
  skippedTitle,
  onPurchased,
}: ImportDetailsProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { openPaywall } = usePaywall();
  return (
    <>
      {summary.premiumOnlyCount > 0 && (
        <Notice
          icon="sparkles"
          title={t('import.premiumTitle', { count: summary.premiumOnlyCount })}
          message={t('import.premiumMessage')}
          actionLabel={t('import.premiumAction')}
          onAction={() => openPaywall({ feature: 'unlimitedMemories' }, onPurchased)}
        />
      )}
      {summary.existingCount > 0 && (
        <Notice icon="check-circle" message={t('import.existing', { count: summary.existingCount })} />
      )}
      {journal.format === 'volvelle' && journal.partNumber !== null && (
        <Notice icon="layers" message={t('import.part', { partNumber: journal.partNumber })} />
      )}
      <SkippedItems title={skippedTitle} items={summary.skippedItems} />
    </>
  );
}
