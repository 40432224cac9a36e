import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

interface TextPreviewProps {
  stamp: string;
  /** Shown opposite the stamp. */
  label?: ReactNode;
  title: string;
  titleLineCount: number;
  footnote?: string;
}

/** The card's content when it has no memory to show. */
export function TextPreview({ stamp, label, title, titleLineCount, footnote }: TextPreviewProps): ReactNode {
  return (
    <>
      <View style={styles.heading}>
        <Badge label={stamp} />
        {label}
      </View>
      <Text variant="rowTitle" numberOfLines={titleLineCount}>
        {title}
      </Text>
      {footnote !== undefined && (
        <Text variant="caption" tone="secondary" numberOfLines={1} style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 7,
  },
  footnote: { marginTop: 3 },
});
