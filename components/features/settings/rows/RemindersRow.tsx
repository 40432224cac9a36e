import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ConfirmationSheet } from '@/components/layout/ConfirmationSheet';
import { SectionRow } from '@/components/ui/SectionRow';
import { Separator } from '@/components/ui/Separator';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { enableReminders } from '@/store/slices/reminders/reminderPermission';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

import { ReminderPreview } from './ReminderPreview';
import { ReminderTimeSheet } from './ReminderTimeSheet';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const { links } = useServices();
  const { formatDate, formatTime } = useDateFormatter();
  const dispatch = useAppDispatch();
  const today = useToday();
  const { remindersEnabled, reminderTime } = useAppSelector((state) => state.settings);
  const { status, nextDate } = useAppSelector((state) => state.reminders);
  const [visibleSheet, setVisibleSheet] = useState<'time' | 'denied' | null>(null);
  const isOn = remindersEnabled && status !== 'blocked';
  const hasProblem = remindersEnabled && (status === 'blocked' || status === 'failed');

  async function turnOnReminders(): Promise<void> {
    try {
      if (!(await dispatch(enableReminders()))) setVisibleSheet('denied');
    } catch {
      showToast({ message: t('common:errors.unknown'), tone: 'error' });
    }
  }

  function turnOffReminders(): void {
    setVisibleSheet(null);
    dispatch(settingsChanged({ remindersEnabled: false }));
  }

  /** The setting goes on first, so reminders start as soon as the user returns with the permission granted. */
  function openSystemSettings(): void {
    setVisibleSheet(null);
    dispatch(settingsChanged({ remindersEnabled: true }));
    void links.openSystemSettings();
  }

  function getSubtitle(): string | undefined {
    if (!remindersEnabled || status === 'off') return undefined;
    if (status !== 'scheduled') return t(`status.${status}`);
    if (nextDate === null) return t('status.nothingDue');
    return nextDate === today ? t('status.nextToday') : t('status.next', { date: formatDate(nextDate) });
  }

  return (
    <>
      <SectionRow
        icon="bell"
        title={t('title')}
        subtitle={getSubtitle()}
        subtitleTone={hasProblem ? 'accent' : 'secondary'}
        switchValue={isOn}
        onSwitchChange={(value) => (value ? void turnOnReminders() : turnOffReminders())}
      />
      {isOn && (
        <>
          <Separator style={styles.separator} />
          <SectionRow
            icon="clock"
            title={t('time.title')}
            value={formatTime(reminderTime)}
            onPress={() => setVisibleSheet('time')}
          />
        </>
      )}
      <ReminderTimeSheet isVisible={visibleSheet === 'time'} onClose={() => setVisibleSheet(null)} />
      <ConfirmationSheet
        isVisible={visibleSheet === 'denied'}
        onClose={turnOffReminders}
        title={t('denied.title')}
        message={t('denied.message')}
        confirmLabel={t('common:actions.openSettings')}
        cancelLabel={t('denied.dismiss')}
        onConfirm={openSystemSettings}
      >
        <ReminderPreview timeLabel={formatTime(reminderTime)} />
      </ConfirmationSheet>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { marginHorizontal: spacing.card },
});
