import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionSheet } from '@/components/layout/OptionSheet';
import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { SectionRow } from '@/components/ui/SectionRow';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { setAppLockEnabled } from '@/store/slices/appLock/authenticate';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

const TIMEOUTS_SECONDS = [0, 60, 300, 900, 3600];

export function AppLockRow(): ReactNode {
  const { t } = useTranslation(['appLock', 'common']);
  const dispatch = useAppDispatch();
  const { appLockEnabled, appLockTimeoutSeconds } = useAppSelector((state) => state.settings);
  const isPasscodeMissing = useAppSelector((state) => state.appLock.lastResult === 'unavailable');
  const [visibleSheet, setVisibleSheet] = useState<'timeout' | 'noPasscode' | null>(null);
  const hideSheet = (): void => setVisibleSheet(null);

  async function changeSetting(isEnabled: boolean): Promise<void> {
    const result = await dispatch(setAppLockEnabled(isEnabled));
    if (result === 'unavailable') setVisibleSheet('noPasscode');
    if (result === 'failed') showToast({ message: t('failed'), tone: 'error' });
  }

  function formatTimeout(seconds: number): string {
    return seconds === 0 ? t('timeout.immediately') : t('timeout.minutes', { count: seconds / 60 });
  }

  return (
    <>
      <SectionRow
        icon="lock"
        title={t('title')}
        subtitle={appLockEnabled ? t(isPasscodeMissing ? 'status.paused' : 'status.on') : undefined}
        subtitleTone={isPasscodeMissing ? 'accent' : 'secondary'}
        switchValue={appLockEnabled}
        onSwitchChange={(isEnabled) => void changeSetting(isEnabled)}
      />
      {appLockEnabled && (
        <>
          <Separator style={styles.separator} />
          <SectionRow
            icon="watch"
            title={t('timeout.title')}
            value={formatTimeout(appLockTimeoutSeconds)}
            onPress={() => setVisibleSheet('timeout')}
          />
        </>
      )}
      <OptionSheet
        isVisible={visibleSheet === 'timeout'}
        onClose={hideSheet}
        title={t('timeout.title')}
        subtitle={t('timeout.subtitle')}
        options={TIMEOUTS_SECONDS.map((seconds) => ({ value: seconds, label: formatTimeout(seconds) }))}
        selectedValue={appLockTimeoutSeconds}
        onSelect={(seconds) => dispatch(settingsChanged({ appLockTimeoutSeconds: seconds }))}
      />
      <Sheet
        isVisible={visibleSheet === 'noPasscode'}
        onClose={hideSheet}
        title={t('noPasscode.title')}
        footer={<Button label={t('common:actions.done')} onPress={hideSheet} />}
      >
        <Text variant="note" tone="secondary">
          {t('noPasscode.message')}
        </Text>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  separator: { marginHorizontal: spacing.card },
});
