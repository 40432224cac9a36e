import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { splitNoteIntoSegments } from '@/utils/noteLinks';

import { useOpenUrl } from './useOpenUrl';

/** A memory's full note: selectable, with tappable http(s) links. */
export function NoteText({ note }: { note: string }): ReactNode {
  const openUrl = useOpenUrl();

  return (
    <Text variant="note" selectable>
      {splitNoteIntoSegments(note).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            variant="note"
            tone="accent"
            onPress={() => openUrl(text)}
            style={styles.link}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: 'underline' },
});
