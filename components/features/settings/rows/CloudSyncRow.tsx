import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionRow } from '@/components/ui/SectionRow';
import { Switch } from '@/components/ui/Switch';
import { spacing } from '@/constants/theme';
import { useSyncStatus } from '@/hooks/useSyncStatus';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectIsPremium } from '@/store/slices/entitlement/entitlementSlice';
import { selectAccount } from '@/store/slices/session/sessionSlice';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

export function CloudSyncRow(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isPremium = useAppSelector(selectIsPremium);
  const account = useAppSelector(selectAccount);
  const isEnabled = useAppSelector((state) => state.settings.cloudSync);
  const { status, lastSyncedLabel, needsAttention } = useSyncStatus();
  const statusTitle = t(`status.${status}.title`);

  function setEnabled(cloudSync: boolean): void {
    if (account || !cloudSync) dispatch(settingsChanged({ cloudSync }));
    else navigation.navigate('CloudSync');
  }

  const isLocked = !isPremium && status === 'off';
  return (
    <SectionRow
      icon="cloud"
      title={t('title')}
      subtitle={
        status === 'off'
          ? undefined
          : status === 'upToDate'
            ? `${statusTitle} · ${lastSyncedLabel}`
            : statusTitle
      }
      subtitleTone={needsAttention ? 'accent' : 'secondary'}
      isLocked={isLocked}
      onPress={() => navigation.navigate('CloudSync')}
      trailing={
        !isLocked && (
          <View style={styles.toggle}>
            <Switch label={t('title')} value={isEnabled} onValueChange={setEnabled} />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ toggle: { paddingRight: spacing.sm } });
