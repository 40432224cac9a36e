import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { spacing } from '@/constants/theme';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { useTheme } from '@/hooks/useTheme';
import { useAppSelector } from '@/store/hooks';
import type { MemorySummary } from '@/types/journal';
import { parseDate } from '@/utils/dates';
import { getSeasonIndex } from '@/utils/dial/seasons';
import { getLetterLayout } from '@/utils/letterLayout';

import { DIAL_PALETTE } from '../dial/dialPalette';
import { PostageStamp, STAMP_HEIGHT } from './PostageStamp';

const VINYL_SIZE = 44;
const HILLS_HEIGHT = 64;
const HILL_PATHS = ['M0 26q40-30 92-6t104-6 104 8v42H0z', 'M0 46q62-22 132-4t168-10v32H0z'];
/** The stamp, the padding and the gaps. */
const MARGIN_HEIGHT = STAMP_HEIGHT + 2 * spacing.md + spacing.xs;
const MARGIN_WIDTH = 2 * (spacing.md + spacing.xs);
/** Low enough that text keeps a contrast of 4.5 where the tint and both hills overlap. */
const TINT_OPACITIES = { light: 0.24, dark: 0.12 };

interface MemoryLetterProps {
  memory: Pick<MemorySummary, 'date' | 'kind' | 'title' | 'excerpt' | 'song' | 'place'>;
  /** The available size, which decides the type size and how many lines are shown. */
  width: number;
  height: number;
  allowFontScaling?: boolean;
}

/** A memory without a photo, set as a stamped letter in its season's colour. Fills the free height of a column. */
export function MemoryLetter({ memory, width, height, allowFontScaling }: MemoryLetterProps): ReactNode {
  const getMemoryTitle = useMemoryTitle();
  const countryCode = useAppSelector((state) => state.settings.countryCode);
  const seasonColor = DIAL_PALETTE.seasons[getSeasonIndex(parseDate(memory.date).month(), countryCode)]!;
  const tintOpacity = TINT_OPACITIES[useTheme().colorScheme];
  const { song } = memory;
  const note = memory.excerpt.trim().replace(/\n\s*\n/g, '\n');
  const title = note === '' ? getMemoryTitle(memory) : memory.title;
  const layout = getLetterLayout(title, note, {
    width: width - MARGIN_WIDTH,
    height: height - MARGIN_HEIGHT - (song ? VINYL_SIZE : 0),
  });

  return (
    <View style={styles.letter}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: seasonColor, opacity: tintOpacity }]} />
      <Svg
        width="100%"
        height={HILLS_HEIGHT}
        viewBox="0 0 300 64"
        preserveAspectRatio="none"
        style={styles.hills}
      >
        {HILL_PATHS.map((path) => (
          <Path key={path} d={path} fill={seasonColor} fillOpacity={tintOpacity} />
        ))}
      </Svg>
      <View style={styles.content}>
        <PostageStamp date={memory.date} skyColor={seasonColor} />
        <View style={styles.texts}>
          {title !== '' && (
            <Text
              variant="memoryTitle"
              allowFontScaling={allowFontScaling}
              numberOfLines={layout.title.maxLineCount}
              style={layout.title.style}
            >
              {title}
            </Text>
          )}
          {note !== '' && (
            <Text
              variant="note"
              allowFontScaling={allowFontScaling}
              numberOfLines={layout.note.maxLineCount}
              style={layout.note.style}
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
              <Text variant="caption" allowFontScaling={allowFontScaling} numberOfLines={1}>
                {song.artist}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  letter: { flex: 1, overflow: 'hidden', borderRadius: 6 },
  hills: { position: 'absolute', bottom: 0 },
  content: { flex: 1, padding: spacing.md },
  texts: { flex: 1, justifyContent: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  song: { flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap },
  songTexts: { flex: 1 },
});
