import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { showToast } from '@/components/ui/Toast';
import { useServices } from '@/hooks/useServices';
import { splitNoteIntoSegments } from '@/utils/noteLinks';

/** A memory's full note: selectable, with tappable http(s) links. */
export function NoteText({ note }: { note: string }): ReactNode {
  const { t } = useTranslation('memory');
  const { links } = useServices();

  function openLink(url: string): void {
    links.openUrl(url).catch(() => showToast({ message: t('linkFailed'), tone: 'error' }));
  }

  return (
    <Text variant="note" selectable>
      {splitNoteIntoSegments(note).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            variant="note"
            tone="accent"
            onPress={() => openLink(text)}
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
