import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import { splitByMatches } from '@/utils/search/matching';

/** Marks each match of `terms` in `text`. Render it inside a `Text`, whose font it inherits. */
export function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  const styles = useStyles();
  return splitByMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { backgroundColor: colors.highlight, color: colors.textOnBrass },
}));
