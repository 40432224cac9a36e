import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import iconImage from '@/assets/icon.png';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { useOpenUrl } from '@/components/shared/useOpenUrl';
import { Card } from '@/components/ui/Card';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { version } from '@/package.json';
import type { RootScreenProps } from '@/types/navigation';

const PROMISES = [
  { key: 'local', icon: 'smartphone' },
  { key: 'tracking', icon: 'eye-off' },
  { key: 'server', icon: 'server' },
] as const;

const CREDITS = [
  { key: 'events', icon: 'globe', url: 'https://www.wikipedia.org' },
  { key: 'cities', icon: 'map-pin', url: 'https://www.geonames.org' },
  { key: 'map', icon: 'map', url: 'https://www.naturalearthdata.com' },
  { key: 'type', icon: 'type', url: 'https://openfontlicense.org' },
] as const;

export function AboutScreen({ navigation }: RootScreenProps<'About'>): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'about' });
  const openUrl = useOpenUrl();

  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack}>
      <Card variant="enamel" borderRadius={radii.group} style={styles.plate}>
        <View style={styles.identity}>
          <Image aria-hidden source={iconImage} style={styles.icon} />
          <View style={styles.name}>
            <Text variant="memoryTitle" tone="inverse">
              Volvelle
            </Text>
            <Text variant="badge" tone="highlight">
              {t('version', { version })}
            </Text>
          </View>
        </View>
        <Text variant="cardNote" tone="inverse">
          {t('definition')}
        </Text>
      </Card>
      <SectionGroup title={t('promiseTitle')}>
        {PROMISES.map(({ key, icon }) => (
          <SectionRow
            key={key}
            icon={icon}
            title={t(`promises.${key}.title`)}
            subtitle={t(`promises.${key}.text`)}
          />
        ))}
      </SectionGroup>
      <SectionGroup title={t('creditsTitle')}>
        {CREDITS.map(({ key, icon, url }) => (
          <SectionRow
            key={key}
            icon={icon}
            title={t(`credits.${key}.title`)}
            subtitle={t(`credits.${key}.text`)}
            onPress={() => openUrl(url)}
          />
        ))}
      </SectionGroup>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  plate: { gap: spacing.lg, padding: spacing.screen },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  icon: { width: 72, height: 72, borderRadius: radii.card },
  name: { flex: 1, gap: spacing.xs },
});
