import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { usePaywall } from '@/hooks/usePaywall';
import { useAppSelector } from '@/store/hooks';

export function ExportRow(): ReactNode {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  const { formatTimestamp } = useDateFormatter();
  const { isPremium, runWithPremium } = usePaywall();
  const lastExportAt = useAppSelector((state) => state.settings.lastExportAt);
  return (
    <SectionRow
      icon="archive"
      title={t('export.title')}
      subtitle={
        lastExportAt === null ? undefined : t('export.lastExported', { date: formatTimestamp(lastExportAt) })
      }
      isLocked={!isPremium}
      onPress={() => runWithPremium('export', () => navigation.navigate('Export'))}
    />
  );
}
