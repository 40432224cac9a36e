import { Children, isValidElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';

import { Card } from './Card';
import { Separator } from './Separator';
import { Text } from './Text';

interface SectionGroupProps {
  title?: string;
  footer?: string;
  variant?: 'paper' | 'inset';
  style?: StyleProp<ViewStyle>;
  /** Rows. A dashed separator is drawn between direct children. */
  children: ReactNode;
}

export function SectionGroup({
  title,
  footer,
  variant = 'paper',
  style,
  children,
}: SectionGroupProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.section, style]}>
      {title !== undefined && (
        <Text role="heading" variant="sectionLabel" tone="secondary" style={styles.text}>
          {title}
        </Text>
      )}
      <Card variant={variant} borderRadius={radii.group} style={styles.card}>
        <View style={styles.clip}>
          <View style={styles.rows}>
            {rows.map((row) => (
              <View key={row.key} style={styles.clip}>
                {row}
                <Separator style={styles.separator} />
              </View>
            ))}
          </View>
        </View>
      </Card>
      {footer !== undefined && (
        <Text variant="caption" tone="secondary" style={styles.text}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.card },
  card: { padding: 0 },
  // Each row has a separator at its top. Clipping hides the first one, and that of a row that renders nothing.
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
  separator: { position: 'absolute', top: 0, left: spacing.card, right: spacing.card, pointerEvents: 'none' },
});
