import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Illustration } from '@/components/ui/illustrations/Illustration';
import { Medallion } from '@/components/ui/Medallion';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import type { ExportedFile, ExportResult } from '@/store/transfer/exportJournal';

import { SkippedItems } from '@/components/shared/transfer/SkippedItems';
import { TransferStatus } from '@/components/shared/transfer/TransferStatus';

const BYTES_PER_MEGABYTE = 1_000_000;
const MIN_SHOWN_MEGABYTES = 0.1;

interface ExportOutcomeProps {
  result: ExportResult;
  onShare(file: ExportedFile): void;
}

export function ExportOutcome({ result, onShare }: ExportOutcomeProps): ReactNode {
  const { t } = useTranslation('transfer');
  const { files, memoryCount, photoCount, missingPhotoDates } = result;
  const counts = [
    t('memoryCount', { count: memoryCount }),
    photoCount > 0 && t('photoCount', { count: photoCount }),
  ];
  return (
    <>
      <TransferStatus
        picture={<Illustration name="archive" width={210} />}
        title={t('export.finished')}
        message={counts.filter(Boolean).join(' · ')}
      />
      <SkippedItems
        title={t('export.missingTitle')}
        items={missingPhotoDates.map((date) => ({ reason: 'unavailablePhoto', date }))}
      />
      <SectionGroup footer={files.length > 1 ? t('export.saveEachPart') : t('export.saveFile')}>
        {files.map((file) => (
          <SectionRow
            key={file.name}
            leading={<Medallion icon="archive" size={40} />}
            title={file.name}
            subtitle={t('export.fileSize', {
              megabytes: Math.max(MIN_SHOWN_MEGABYTES, file.size / BYTES_PER_MEGABYTE),
            })}
            onPress={() => onShare(file)}
          />
        ))}
      </SectionGroup>
    </>
  );
}
