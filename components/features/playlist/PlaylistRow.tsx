import type { ReactNode } from 'react';
import { View } from 'react-native';

import { SongPlayButton } from '@/components/shared/song/SongPlayButton';
import { SongRecord } from '@/components/shared/song/SongRecord';
import type { SongPreview } from '@/components/shared/song/useSongPreview';
import { SectionRow } from '@/components/ui/SectionRow';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { createThemedStyles } from '@/hooks/useTheme';
import type { PlaylistEntry } from '@/types/journal';

interface PlaylistRowProps {
  entry: PlaylistEntry;
  preview: SongPreview;
  isFirst: boolean;
  isLast: boolean;
  onPress: () => void;
}

/** One slice of a grouped list, which is virtualized and so cannot be one card. */
export function PlaylistRow({
  entry: { song, firstDate },
  preview,
  isFirst,
  isLast,
  onPress,
}: PlaylistRowProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const dateLabel = useDateFormatter().formatMonthYear(firstDate);
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {!isFirst && <Separator style={styles.separator} />}
      <SectionRow
        title={song.title}
        subtitle={isLargeText ? `${song.artist}\n${dateLabel}`.trim() : song.artist}
        leading={<SongRecord song={song} isSpinning={preview.playingSongId === song.id} />}
        onPress={onPress}
        trailing={
          <>
            {!isLargeText && (
              <Text variant="badge" tone="secondary" style={styles.date}>
                {dateLabel}
              </Text>
            )}
            <SongPlayButton song={song} preview={preview} />
          </>
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  row: { backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  lastRow: {
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
    boxShadow: shadows.card,
  },
  separator: { marginHorizontal: spacing.card },
  date: { marginRight: spacing.sm },
}));
