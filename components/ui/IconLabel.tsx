import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconLabelProps {
  label: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
}

/** One line of caption text after a small icon. */
export function IconLabel({ label, icon, leading }: IconLabelProps): ReactNode {
  return (
    <View style={styles.row}>
      {leading ?? (icon && <Icon name={icon} size={12} tone="secondary" />)}
      <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 5 },
  label: { flexShrink: 1 },
});
