import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConflictSheet } from '@/components/shared/conflicts/ConflictSheet';
import { MemoryRow } from '@/components/shared/MemoryRow';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { spacing } from '@/constants/theme';
import { useGetOrphanedConflictsQuery } from '@/store/api/syncEndpoints';
import type { ConflictDetails } from '@/types/sync';

function OrphanedConflictRow({ conflict }: { conflict: ConflictDetails }): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <MemoryRow
        memory={{ ...conflict.version, excerpt: conflict.version.note }}
        onPress={() => setIsSheetVisible(true)}
        style={styles.row}
      />
      <ConflictSheet
        conflict={conflict}
        currentVersion={null}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

/** Lists the conflict versions whose memory is deleted. Renders nothing without any. */
export function OrphanedConflicts(): ReactNode {
  const { t } = useTranslation('sync');
  const { data: conflicts = [] } = useGetOrphanedConflictsQuery();
  if (conflicts.length === 0) return null;
  return (
    <SectionGroup title={t('conflict.orphanedTitle')} footer={t('conflict.orphanedFooter')}>
      {conflicts.map((conflict) => (
        <OrphanedConflictRow key={conflict.id} conflict={conflict} />
      ))}
    </SectionGroup>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: spacing.card, paddingVertical: spacing.xs } });
