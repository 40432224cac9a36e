import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { OptionSheet } from '@/components/layout/OptionSheet';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionRow } from '@/components/ui/SectionRow';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { usePaywall } from '@/hooks/usePaywall';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { calendarSyncReset } from '@/store/slices/calendarSync/calendarSyncSlice';
import { enableCalendarSync } from '@/store/slices/calendarSync/enableCalendarSync';
import { removeDeviceCalendar } from '@/store/slices/calendarSync/removeDeviceCalendar';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

export function CalendarSyncRow(): ReactNode {
  const { t } = useTranslation(['calendar', 'common']);
  const dispatch = useAppDispatch();
  const { links } = useServices();
  const { isPremium, runWithPremium } = usePaywall();
  const isEnabled = useAppSelector((state) => state.settings.calendarSync);
  const { progress, problem } = useAppSelector((state) => state.calendarSync);
  const [visibleSheet, setVisibleSheet] = useState<'cloudAccount' | 'turnOff' | null>(null);
  const [accountName, setAccountName] = useState('');

  async function turnOn(acceptedAccountName: string | null): Promise<void> {
    setVisibleSheet(null);
    const outcome = await dispatch(enableCalendarSync(acceptedAccountName));
    if (outcome.status === 'needsConsent') {
      setAccountName(outcome.accountName);
      setVisibleSheet('cloudAccount');
    } else if (outcome.status === 'permissionDenied') {
      const action = { label: t('common:actions.openSettings'), onPress: links.openSystemSettings };
      showToast({ message: t('permissionNeeded'), tone: 'error', action });
    } else if (outcome.status === 'failed') {
      showToast({ message: t('common:errors.unknown'), tone: 'error' });
    }
  }

  async function turnOff(choice: 'keep' | 'remove'): Promise<void> {
    if (choice === 'keep') {
      dispatch(settingsChanged({ calendarSync: false }));
      dispatch(calendarSyncReset());
    } else if (await dispatch(removeDeviceCalendar())) {
      showToast({ message: t('turnOff.removed'), tone: 'success' });
    } else {
      showToast({ message: t('turnOff.removeFailed'), tone: 'error' });
    }
  }

  function getSubtitle(): string | undefined {
    if (problem) return t(`problems.${problem}`);
    if (!isEnabled) return undefined;
    if (!isPremium) return t('status.paused');
    return progress ? t('status.progress', { ...progress }) : t('status.active');
  }

  return (
    <>
      <SectionRow
        icon="calendar"
        title={t('title')}
        subtitle={getSubtitle()}
        subtitleTone={problem ? 'accent' : 'secondary'}
        isLocked={!isPremium}
        switchValue={isEnabled}
        onSwitchChange={(isOn) =>
          isOn ? runWithPremium('calendarSync', () => turnOn(null)) : setVisibleSheet('turnOff')
        }
      />
      {progress && (
        <ProgressBar
          progress={progress.completedCount / progress.totalCount}
          label={t('title')}
          style={styles.progress}
        />
      )}
      <ConfirmationSheet
        isVisible={visibleSheet === 'cloudAccount'}
        title={t('cloudAccount.title', { accountName })}
        message={t('cloudAccount.message', { accountName })}
        confirmLabel={t('cloudAccount.confirm', { accountName })}
        onConfirm={() => turnOn(accountName)}
        onClose={() => setVisibleSheet(null)}
      />
      <OptionSheet
        isVisible={visibleSheet === 'turnOff'}
        title={t('turnOff.title')}
        subtitle={t('turnOff.subtitle')}
        options={[
          {
            value: 'remove',
            icon: 'trash-2',
            label: t('turnOff.remove'),
            subtitle: t('turnOff.removeDetail'),
            isDestructive: true,
          },
          { value: 'keep', icon: 'calendar', label: t('turnOff.keep'), subtitle: t('turnOff.keepDetail') },
        ]}
        onSelect={turnOff}
        onClose={() => setVisibleSheet(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  progress: { marginHorizontal: spacing.card, marginBottom: spacing.md },
});
