import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { showToast } from '@/components/ui/Toast';
import { useSyncAction } from '@/hooks/useSyncAction';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount, signOut } from '@/store/slices/session/signOut';
import type { SyncBinding } from '@/types/sync';
import { formatServerUrl } from '@/utils/serverUrl';

type AccountAction = 'signOut' | 'deleteAccount';

interface AccountSectionProps {
  account: SyncBinding;
  unsyncedCount: number;
  missingPhotoCount: number;
}

export function AccountSection({
  account,
  unsyncedCount,
  missingPhotoCount,
}: AccountSectionProps): ReactNode {
  const { t } = useTranslation('sync');
  const dispatch = useAppDispatch();
  const [visibleSheet, setVisibleSheet] = useState<AccountAction | null>(null);
  const { runAction, isRunning, failureMessage, clearFailure } = useSyncAction();
  const server = formatServerUrl(account.serverUrl);

  function getSheetProps(action: AccountAction) {
    return {
      isVisible: visibleSheet === action,
      title: t(`${action}.title`),
      confirmLabel: t(`${action}.confirm`),
      isLoading: isRunning,
      onClose() {
        setVisibleSheet(null);
        clearFailure();
      },
      onConfirm: () =>
        runAction(async () => {
          await dispatch(action === 'signOut' ? signOut() : deleteAccount());
          showToast({ message: t(`${action}.done`), tone: 'success' });
        }),
    };
  }

  const failureNotice = failureMessage && <Notice tone="error" message={failureMessage} />;
  return (
    <>
      <SectionGroup title={t('account.title')}>
        <SectionRow icon="user" title={account.email} subtitle={server} />
        <SectionRow
          icon="log-out"
          title={t('signOut.action')}
          hasChevron={false}
          onPress={() => setVisibleSheet('signOut')}
        />
        <SectionRow
          icon="trash-2"
          title={t('deleteAccount.action')}
          isDestructive
          onPress={() => setVisibleSheet('deleteAccount')}
        />
      </SectionGroup>
      <ConfirmationSheet {...getSheetProps('signOut')} message={t('signOut.message')}>
        {unsyncedCount > 0 && <Notice message={t('signOut.unsynced', { count: unsyncedCount })} />}
        {failureNotice}
      </ConfirmationSheet>
      <ConfirmationSheet
        {...getSheetProps('deleteAccount')}
        message={t('deleteAccount.message', { email: account.email, server })}
        isDestructive
      >
        {missingPhotoCount > 0 && (
          <Notice tone="error" message={t('deleteAccount.missingPhotos', { count: missingPhotoCount })} />
        )}
        {failureNotice}
      </ConfirmationSheet>
    </>
  );
}
