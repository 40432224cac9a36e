import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MemoryRow } from '@/components/shared/MemoryRow';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import type { SearchResult } from '@/types/search';
import { containsAnyTerm } from '@/utils/search/matching';

import { HighlightedText } from './HighlightedText';

/** A longer title is the first line of an untitled note, which the card cuts after two lines anyway. */
const MAX_HIGHLIGHTED_TITLE_LENGTH = 160;

interface MatchedDetailProps {
  icon: IconName;
  parts: string[];
  terms: string[];
}

/** Shows a song or a place only if it is a reason for the match. */
function MatchedDetail({ icon, parts, terms }: MatchedDetailProps): ReactNode {
  const text = parts.filter(Boolean).join(' · ');
  if (!containsAnyTerm(text, terms)) return null;
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={14} tone="secondary" />
      <Text variant="caption" tone="secondary" numberOfLines={2} style={styles.detailText}>
        <HighlightedText text={text} terms={terms} />
      </Text>
    </View>
  );
}

export const SearchResultCard = memo(function SearchResultCard({
  result: { memory, snippet },
  terms,
}: {
  result: SearchResult;
  terms: string[];
}): ReactNode {
  const navigation = useNavigation();
  const title = useMemoryTitle()(memory);
  const { place, song } = memory;
  return (
    <Card onPress={() => navigation.navigate('MemoryDetail', { memoryId: memory.id })} style={styles.card}>
      <MemoryRow
        memory={memory}
        title={<HighlightedText text={title.slice(0, MAX_HIGHLIGHTED_TITLE_LENGTH)} terms={terms} />}
        trailing={<Icon name="chevron-right" size={18} tone="secondary" />}
      />
      {snippet !== '' && snippet !== title && (
        <Text variant="cardNote" numberOfLines={2}>
          <HighlightedText text={snippet} terms={terms} />
        </Text>
      )}
      {place && <MatchedDetail icon="map-pin" parts={[place.name, place.region]} terms={terms} />}
      {song && <MatchedDetail icon="music" parts={[song.title, song.artist]} terms={terms} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginBottom: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
  detail: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  detailText: { flex: 1 },
});
