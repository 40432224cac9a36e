import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { MAX_IMPORT_ENTRY_COUNT, MAX_IMPORT_TEXT_BYTES, MEBIBYTE } from '@/constants/transfer';
import type { JournalFormat } from '@/utils/transfer/types';

import type { ImportFailure } from './useImportFlow';

const SOURCES: { format: JournalFormat; icon: IconName }[] = [
  { format: 'dayOne', icon: 'bookmark' },
  { format: 'journey', icon: 'compass' },
  { format: 'daylio', icon: 'smile' },
  { format: 'volvelle', icon: 'archive' },
];

/** Says how to get a file out of each app, below the reason why the last file was refused. */
export function ImportSources({ failure }: { failure?: ImportFailure }): ReactNode {
  const { t } = useTranslation('transfer');
  return (
    <>
      {failure && (
        <Notice
          tone="error"
          title={t('import.failureTitle')}
          message={t(`import.failures.${failure.reason}`, {
            value: failure.value,
            maxEntryCount: MAX_IMPORT_ENTRY_COUNT,
            maxMegabytes: MAX_IMPORT_TEXT_BYTES / MEBIBYTE,
          })}
        />
      )}
      <SectionGroup title={t('import.sourcesTitle')} footer={t('import.privacy')}>
        {SOURCES.map(({ format, icon }) => (
          <SectionRow
            key={format}
            leading={<Medallion icon={icon} size={40} />}
            title={t(`formats.${format}`)}
            subtitle={t(`import.instructions.${format}`)}
          />
        ))}
      </SectionGroup>
    </>
  );
}
