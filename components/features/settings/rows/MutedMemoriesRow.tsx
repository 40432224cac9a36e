import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { useGetMutedMemoryCountQuery } from '@/store/api/mutedMemoryEndpoints';

export function MutedMemoriesRow(): ReactNode {
  const { t } = useTranslation('reminders');
  const navigation = useNavigation();
  const { data: mutedCount } = useGetMutedMemoryCountQuery();
  return (
    <SectionRow
      icon="moon"
      title={t('muted.title')}
      value={mutedCount ? String(mutedCount) : undefined}
      onPress={() => navigation.navigate('MutedMemories')}
    />
  );
}
