import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConflictSheet } from '@/components/shared/conflicts/ConflictSheet';
import { Notice } from '@/components/ui/Notice';
import { useGetMemoryQuery } from '@/store/api/memoryEndpoints';
import { useGetMemoryConflictsQuery } from '@/store/api/syncEndpoints';

/** Offers the other versions of the memory to restore or discard, one at a time. Renders nothing without any. */
export function ConflictNotice({ memoryId }: { memoryId: string }): ReactNode {
  const { t } = useTranslation('sync');
  const { data: memory } = useGetMemoryQuery(memoryId);
  const { data: conflicts = [] } = useGetMemoryConflictsQuery(memoryId);
  const [openConflictId, setOpenConflictId] = useState<string | null>(null);
  const conflict = conflicts.find(({ id }) => id === openConflictId) ?? conflicts[0];
  if (!memory || !conflict) return null;

  return (
    <>
      <Notice
        icon="copy"
        title={t('conflict.noticeTitle', { count: conflicts.length })}
        message={t('conflict.noticeMessage')}
        actionLabel={t('conflict.compare')}
        onAction={() => setOpenConflictId(conflict.id)}
      />
      <ConflictSheet
        conflict={conflict}
        currentVersion={memory}
        isVisible={conflict.id === openConflictId}
        onClose={() => setOpenConflictId(null)}
      />
    </>
  );
}
