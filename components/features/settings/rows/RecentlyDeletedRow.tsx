import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { useGetDeletedMemoryCountQuery } from '@/store/api/deletionEndpoints';
import { useGetOrphanedConflictsQuery } from '@/store/api/syncEndpoints';

export function RecentlyDeletedRow(): ReactNode {
  const { t } = useTranslation('recentlyDeleted');
  const navigation = useNavigation();
  const { data: deletedCount = 0 } = useGetDeletedMemoryCountQuery();
  const { data: conflicts = [] } = useGetOrphanedConflictsQuery();
  const itemCount = deletedCount + conflicts.length;
  return (
    <SectionRow
      icon="trash-2"
      title={t('title')}
      value={itemCount > 0 ? String(itemCount) : undefined}
      onPress={() => navigation.navigate('RecentlyDeleted')}
    />
  );
}
