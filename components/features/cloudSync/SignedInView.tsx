import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { usePaywall } from '@/hooks/usePaywall';
import { useSyncFailureMessage } from '@/hooks/useSyncFailureMessage';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';
import { syncRequested } from '@/store/slices/sync/syncSlice';
import { selectSyncFailure } from '@/store/slices/sync/syncStatus';
import type { SyncBinding } from '@/types/sync';

import { AccountSection } from './AccountSection';
import { SyncStatusCard } from './SyncStatusCard';

const capitalizeText = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function SignedInView({ account }: { account: SyncBinding }): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { isPremium, openPaywall } = usePaywall();
  const getFailureMessage = useSyncFailureMessage();
  const failure = useAppSelector(selectSyncFailure);
  const { status, summary, lastSyncedLabel } = useSyncStatus();
  const { pendingChangeCount = 0, pendingUploadCount = 0, pendingDownloadCount = 0 } = summary ?? {};
  const requestSync = (): void => void dispatch(syncRequested());
  const retryProps = { actionLabel: t('tryAgain'), onAction: requestSync };

  const pendingLabels = [
    pendingChangeCount > 0 && t('details.changeCount', { count: pendingChangeCount }),
    pendingUploadCount > 0 && t('details.photoCount', { count: pendingUploadCount }),
  ].filter(Boolean);

  return (
    <ScrollScreen
      title={t('title')}
      onBack={navigation.goBack}
      actions={
        <IconButton
          icon="refresh-cw"
          label={t('syncNow')}
          isDisabled={status === 'paused' || status === 'offline'}
          onPress={requestSync}
        />
      }
    >
      <SyncStatusCard status={status} summary={summary} />
      {status === 'failed' && failure && (
        <Notice tone="error" message={getFailureMessage(failure)} {...retryProps} />
      )}
      {status === 'rejected' && (
        <Notice
          tone="error"
          message={t('rejectedNotice', { count: summary?.rejectedCount ?? 0 })}
          {...retryProps}
        />
      )}
      {!isPremium && (
        <Notice
          icon="sparkles"
          message={t('premiumNotice')}
          actionLabel={t('seePremium')}
          onAction={() => openPaywall({ feature: 'cloudSync' })}
        />
      )}
      <SectionGroup title={t('details.title')}>
        <SectionRow
          icon="cloud"
          title={t('details.toggle')}
          switchValue={status !== 'paused'}
          onSwitchChange={(cloudSync) => dispatch(settingsChanged({ cloudSync }))}
        />
        <SectionRow
          icon="clock"
          title={t('details.lastSynced')}
          value={lastSyncedLabel ? capitalizeText(lastSyncedLabel) : t('details.notYet')}
        />
        <SectionRow
          icon="upload"
          title={t('details.pendingUploads')}
          value={pendingLabels.join(', ') || t('details.nothing')}
        />
        {pendingDownloadCount > 0 && (
          <SectionRow
            icon="download"
            title={t('details.pendingDownloads')}
            value={t('details.photoCount', { count: pendingDownloadCount })}
          />
        )}
      </SectionGroup>
      <AccountSection
        account={account}
        unsyncedCount={pendingChangeCount + pendingUploadCount}
        missingPhotoCount={pendingDownloadCount}
      />
    </ScrollScreen>
  );
}
