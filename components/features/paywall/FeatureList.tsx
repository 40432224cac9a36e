import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { PremiumFeature } from '@/types/premium';

import { iconByFeature } from './featureIcons';

const FEATURES: PremiumFeature[] = ['unlimitedMemories', 'cloudSync', 'calendarSync', 'widgets', 'export'];

export function FeatureList({ highlightedFeature }: { highlightedFeature?: PremiumFeature }): ReactNode {
  const { t } = useTranslation('premium');
  return (
    <View role="list" style={styles.list}>
      {FEATURES.map((feature) => (
        <View key={feature} role="listitem" style={styles.row}>
          <Icon name={iconByFeature[feature]} size={19} tone="highlight" />
          <Text
            variant="subtitle"
            tone={feature === highlightedFeature ? 'highlight' : 'inverse'}
            style={styles.label}
          >
            {t(`features.${feature}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  label: { flex: 1 },
});
