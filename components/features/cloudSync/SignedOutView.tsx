import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { usePaywall } from '@/hooks/usePaywall';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { SyncDiagram } from './SyncDiagram';

const BENEFITS = [
  { key: 'privacy', icon: 'shield' },
  { key: 'offline', icon: 'wifi-off' },
  { key: 'conflicts', icon: 'copy' },
] as const;

export function SignedOutView(): ReactNode {
  const { t } = useTranslation('sync');
  const navigation = useNavigation();
  const { isPremium, runWithPremium } = usePaywall();
  const isSignInRequired = useSyncStatus().status === 'signInRequired';
  const openSignIn = (): void => navigation.navigate('SignIn');

  const footer = isSignInRequired ? (
    <Button label={t('intro.signInAgain')} onPress={openSignIn} />
  ) : (
    <>
      <Button
        label={t(isPremium ? 'intro.setUp' : 'intro.setUpWithPremium')}
        icon={isPremium ? undefined : 'sparkles'}
        onPress={() => runWithPremium('cloudSync', openSignIn)}
      />
      {!isPremium && <Button variant="text" label={t('intro.download')} onPress={openSignIn} />}
    </>
  );

  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack} footer={footer}>
      {isSignInRequired && (
        <Notice tone="error" title={t('intro.signedOutTitle')} message={t('status.signInRequired.detail')} />
      )}
      <Card variant="enamel" borderRadius={radii.group} style={styles.hero}>
        <SyncDiagram />
        <Text variant="heading" tone="inverse" align="center">
          {t('intro.heading')}
        </Text>
      </Card>
      <SectionGroup footer={t('intro.requirement')}>
        {BENEFITS.map(({ key, icon }) => (
          <SectionRow
            key={key}
            icon={icon}
            title={t(`intro.${key}.title`)}
            subtitle={t(`intro.${key}.detail`)}
          />
        ))}
      </SectionGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.md, paddingVertical: spacing.screen } });
