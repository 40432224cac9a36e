import { Children, Fragment, isValidElement, type ReactNode } from 'react';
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
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Separator style={styles.separator} />}
            {row}
          </Fragment>
        ))}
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
  separator: { marginHorizontal: spacing.card },
});
