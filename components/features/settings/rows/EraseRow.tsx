import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { SectionRow } from '@/components/ui/SectionRow';
import { showToast } from '@/components/ui/Toast';
import { useEraseJournalMutation } from '@/store/api/deletionEndpoints';
import { useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import { useGetUnsyncedChangeCountQuery } from '@/store/api/syncEndpoints';
import { useAppSelector } from '@/store/hooks';
import { selectAccount } from '@/store/slices/session/sessionSlice';

/** Says what erasing would lose for good. Until a count is known, it warns without one. */
function DataLossNotice(): ReactNode {
  const { t } = useTranslation('recentlyDeleted', { keyPrefix: 'erase' });
  const isSignedIn = useAppSelector(selectAccount) !== null;
  const { data: unsyncedCount } = useGetUnsyncedChangeCountQuery();
  const { data: dateCounts } = useGetDateCountsQuery();

  if (unsyncedCount === undefined || dateCounts === undefined) {
    return <Notice tone="error" message={t('uncounted')} />;
  }
  if (isSignedIn && unsyncedCount === 0) return <Notice icon="cloud" message={t('synced')} />;
  if (isSignedIn) {
    return (
      <Notice tone="error" title={t('unsynced', { count: unsyncedCount })} message={t('unsyncedMessage')} />
    );
  }
  const memoryCount = dateCounts.reduce(
    (sum, { personalCount, eventCount }) => sum + personalCount + eventCount,
    0,
  );
  if (memoryCount === 0) return null;
  return (
    <Notice tone="error" title={t('signedOut', { count: memoryCount })} message={t('signedOutMessage')} />
  );
}

export function EraseRow(): ReactNode {
  const { t } = useTranslation('recentlyDeleted', { keyPrefix: 'erase' });
  const navigation = useNavigation();
  const [eraseJournal, { isLoading }] = useEraseJournalMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function confirmErase(): Promise<void> {
    const { data: outcome } = await eraseJournal();
    setIsSheetVisible(false);
    if (!outcome) return showToast({ message: t('failed'), tone: 'error' });
    navigation.navigate('Tabs', { screen: 'Wheel' });
    showToast(
      outcome.isCalendarRemoved
        ? { message: t('done'), tone: 'success' }
        : { message: t('calendarRemains'), tone: 'error' },
    );
  }

  return (
    <>
      <SectionRow icon="x-octagon" title={t('row')} isDestructive onPress={() => setIsSheetVisible(true)} />
      <ConfirmationSheet
        isVisible={isSheetVisible}
        // A running erase cannot be cancelled, so the sheet stays until it ends.
        onClose={() => setIsSheetVisible(isLoading)}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        cancelLabel={t('cancel')}
        isDestructive
        isLoading={isLoading}
        onConfirm={() => void confirmErase()}
      >
        {!isLoading && <DataLossNotice />}
      </ConfirmationSheet>
    </>
  );
}
