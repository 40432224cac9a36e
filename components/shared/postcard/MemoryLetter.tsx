import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { spacing } from '@/constants/theme';
import { typography } from '@/constants/typography';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import type { MemorySummary } from '@/types/journal';

import { PostageStamp, STAMP_HEIGHT } from './PostageStamp';

const VINYL_SIZE = 44;
const SONG_HEIGHT = VINYL_SIZE + spacing.md;
/** Below this height for the texts, the smaller type is used. */
const COMPACT_TEXT_HEIGHT = 190;
/** A title up to this length fits on one line. */
const SHORT_TITLE_LENGTH = 16;
const TITLE_LINE_COUNT = 2;
/** Fewer lines than an excerpt fills, so that a long note ends in an ellipsis. */
const MAX_LINE_COUNT = 9;

interface MemoryLetterProps {
  memory: Pick<MemorySummary, 'date' | 'kind' | 'title' | 'excerpt' | 'song' | 'place'>;
  /** The available height, which decides how many lines are shown. */
  height: number;
  allowFontScaling?: boolean;
}

/** A memory without a photo, set as a stamped letter. Fills the free height of a column. */
export function MemoryLetter({ memory, height, allowFontScaling }: MemoryLetterProps): ReactNode {
  const getMemoryTitle = useMemoryTitle();
  const { song } = memory;
  // The note of an added world event repeats its title.
  const isEvent = memory.kind === 'event';
  const note = memory.excerpt.trim().replace(/\n\s*\n/g, '\n');
  const title = note === '' ? getMemoryTitle(memory) : isEvent ? '' : memory.title;

  const textHeight = height - STAMP_HEIGHT - 2 * spacing.sm - (song ? SONG_HEIGHT : 0);
  const isCompact = textHeight < COMPACT_TEXT_HEIGHT;
  const titleVariant = isCompact ? 'heading' : 'memoryTitle';
  const noteVariant = isCompact ? 'cardNote' : 'note';
  const titleLineHeight = typography[titleVariant].lineHeight;
  const titleLineCount = title.length <= SHORT_TITLE_LENGTH ? 1 : TITLE_LINE_COUNT;
  const noteHeight = textHeight - (title === '' ? 0 : titleLineCount * titleLineHeight);
  const countLines = (availableHeight: number, lineHeight: number): number =>
    Math.min(Math.max(Math.floor(availableHeight / lineHeight), 1), MAX_LINE_COUNT);

  return (
    <View style={styles.letter}>
      <PostageStamp date={memory.date} />
      <View style={styles.texts}>
        {title !== '' && (
          <Text
            variant={titleVariant}
            allowFontScaling={allowFontScaling}
            numberOfLines={note === '' ? countLines(textHeight, titleLineHeight) : titleLineCount}
          >
            {title}
          </Text>
        )}
        {note !== '' && (
          <Text
            variant={noteVariant}
            allowFontScaling={allowFontScaling}
            numberOfLines={countLines(noteHeight, typography[noteVariant].lineHeight)}
          >
            {note}
          </Text>
        )}
      </View>
      {song && (
        <View style={styles.song}>
          <Vinyl size={VINYL_SIZE} />
          <View style={styles.songTexts}>
            <Text variant="rowTitle" allowFontScaling={allowFontScaling} numberOfLines={1}>
              {song.title}
            </Text>
            <Text variant="caption" tone="secondary" allowFontScaling={allowFontScaling} numberOfLines={1}>
              {song.artist}
            </Text>
          </View>
        </View>
      )}
      <Separator />
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { flex: 1 },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.sm, paddingHorizontal: 6, overflow: 'hidden' },
  song: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.iconGap,
    paddingHorizontal: 6,
    paddingBottom: spacing.md,
  },
  songTexts: { flex: 1 },
});
