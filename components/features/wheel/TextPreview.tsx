import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

interface TextPreviewProps {
  stamp: string;
  /** Shown opposite the stamp, unless large text leaves no room. */
  label?: ReactNode;
  title: string;
  titleLineCount: number;
  footnote?: string;
}

/** The card's content when it has no memory to show. */
export function TextPreview({ stamp, label, title, titleLineCount, footnote }: TextPreviewProps): ReactNode {
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={styles.heading}>
        <Badge label={stamp} maxFontSizeMultiplier={1.4} />
        {!isLargeText && label}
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
