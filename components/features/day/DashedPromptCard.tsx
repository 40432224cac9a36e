import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/components/ui/tones';
import { spacing } from '@/constants/theme';

interface DashedPromptCardProps {
  icon: IconName;
  iconTone: Tone;
  title: string;
  message: string;
  onPress: () => void;
}

/** Stands in for a memory that is absent or collapsed. */
export function DashedPromptCard({
  icon,
  iconTone,
  title,
  message,
  onPress,
}: DashedPromptCardProps): ReactNode {
  return (
    <Card variant="dashed" onPress={onPress} style={styles.card}>
      <Icon name={icon} size={26} tone={iconTone} />
      <View style={styles.texts}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  texts: { flex: 1 },
});
