import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Medallion } from '@/components/ui/Medallion';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useSubscriptionSummary } from '@/hooks/useSubscriptionSummary';
import { useAppSelector } from '@/store/hooks';

export function SubscriptionCard(): ReactNode {
  const navigation = useNavigation();
  const { title, detail } = useSubscriptionSummary();
  const isLapsed = useAppSelector((state) => state.entitlement.status === 'lapsed');
  return (
    <Card
      variant="enamel"
      borderRadius={radii.group}
      aria-label={title}
      accessibilityHint={detail}
      onPress={() => navigation.navigate('Paywall')}
      style={styles.card}
    >
      <Medallion icon={isLapsed ? 'pause' : 'sparkles'} />
      <View style={styles.texts}>
        <Text variant="cardTitle" tone="inverse">
          {title}
        </Text>
        <Text variant="caption" tone="inverseSecondary">
          {detail}
        </Text>
      </View>
      <Icon name="chevron-right" size={18} tone="inverseSecondary" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  texts: { flex: 1, gap: 2 },
});
