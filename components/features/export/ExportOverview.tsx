import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import type { JournalTotals } from '@/services/database/transferQueries';
import { useAppSelector } from '@/store/hooks';

import { JournalPlate } from '@/components/shared/transfer/JournalPlate';

const CONTENTS = [
  { key: 'page', icon: 'book-open' },
  { key: 'photos', icon: 'image' },
  { key: 'data', icon: 'rotate-ccw' },
] as const;

export function ExportOverview({ totals }: { totals: JournalTotals }): ReactNode {
  const { t } = useTranslation('transfer');
  const { formatTimestamp } = useDateFormatter();
  const lastExportAt = useAppSelector((state) => state.settings.lastExportAt);
  return (
    <>
      <JournalPlate
        stamp={
          lastExportAt === null
            ? t('export.neverExported')
            : t('export.lastExported', { date: formatTimestamp(lastExportAt) })
        }
        headline={t('memoryCount', { count: totals.memoryCount })}
        photoCount={totals.photoCount}
        countsByYear={new Map(totals.yearCounts)}
      />
      <SectionGroup title={t('export.contentsTitle')} footer={t('export.privacy')}>
        {CONTENTS.map(({ key, icon }) => (
          <SectionRow
            key={key}
            icon={icon}
            title={t(`export.contents.${key}.title`)}
            subtitle={t(`export.contents.${key}.subtitle`)}
          />
        ))}
      </SectionGroup>
    </>
  );
}
