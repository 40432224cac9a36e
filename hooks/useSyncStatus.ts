import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '@/constants/time';
import { useGetSyncSummaryQuery } from '@/store/api/syncEndpoints';
import { useAppSelector } from '@/store/hooks';
import { selectSyncStatus, type SyncStatus } from '@/store/slices/sync/syncStatus';
import type { SyncSummary } from '@/types/sync';

import { useDateFormatter } from './useDateFormatter';
import { useNow } from './useNow';

interface SyncStatusView {
  status: SyncStatus;
  summary: SyncSummary | undefined;
  /** Such as "2 minutes ago". Null before the first complete sync. */
  lastSyncedLabel: string | null;
  needsAttention: boolean;
}

export function useSyncStatus(): SyncStatusView {
  const { t } = useTranslation('sync');
  const { formatRelativeTime } = useDateFormatter();
  const now = useNow(MINUTE_MS / 2);
  const { data: summary } = useGetSyncSummaryQuery();
  const status = useAppSelector((state) => selectSyncStatus(state, summary));

  function formatSyncTime(syncedAt: number): string {
    return now - syncedAt < MINUTE_MS ? t('justNow') : formatRelativeTime(syncedAt, now);
  }

  return {
    status,
    summary,
    lastSyncedLabel: summary?.lastSyncedAt ? formatSyncTime(summary.lastSyncedAt) : null,
    needsAttention: status === 'failed' || status === 'signInRequired' || status === 'rejected',
  };
}
