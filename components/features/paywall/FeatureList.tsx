import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { PremiumFeature } from '@/types/premium';

const FEATURES: { feature: PremiumFeature; icon: IconName }[] = [
  { feature: 'unlimitedMemories', icon: 'infinity' },
  { feature: 'cloudSync', icon: 'cloud' },
  { feature: 'calendarSync', icon: 'calendar' },
  { feature: 'widgets', icon: 'grid' },
  { feature: 'export', icon: 'archive' },
];

interface FeatureListProps {
  highlightedFeature?: PremiumFeature;
  /** Adds a check mark to each feature. */
  isUnlocked?: boolean;
}

export function FeatureList({ highlightedFeature, isUnlocked = false }: FeatureListProps): ReactNode {
  const { t } = useTranslation('premium');
  return (
    <View role="list" style={{ gap: isUnlocked ? spacing.lg : spacing.sm }}>
      {FEATURES.map(({ feature, icon }) => (
        <View key={feature} role="listitem" style={styles.row}>
          <Icon name={icon} size={19} tone="highlight" />
          <Text
            variant="subtitle"
            tone={feature === highlightedFeature ? 'highlight' : 'inverse'}
            style={styles.label}
          >
            {t(`features.${feature}`)}
          </Text>
          {isUnlocked && <Icon name="check" size={18} tone="inverseSecondary" />}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  label: { flex: 1 },
});
