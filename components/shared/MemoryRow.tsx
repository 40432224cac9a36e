import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { createThemedStyles } from '@/hooks/useTheme';
import type { MemorySummary } from '@/types/journal';

import { MemoryPhoto } from './MemoryPhoto';

const THUMBNAIL_SIZE = 50;

interface MemoryRowProps {
  memory: MemorySummary;
  onPress?: () => void;
  /** Replaces the title's text, for example to highlight a match. */
  title?: ReactNode;
  /** Replaces the chevron. It is beside the pressable area, so it may hold buttons. */
  trailing?: ReactNode;
  /** Extra lines under the date. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A compact memory for lists. It has no background or horizontal padding of its own. */
export function MemoryRow({ memory, onPress, title, trailing, children, style }: MemoryRowProps): ReactNode {
  const styles = useStyles();
  const getMemoryTitle = useMemoryTitle();
  const { formatDate } = useDateFormatter();
  const content = (
    <>
      <MemoryThumbnail memory={memory} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={2}>
          {title ?? getMemoryTitle(memory)}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatDate(memory.date)}
        </Text>
        {children}
      </View>
      {onPress && !trailing && <Icon name="chevron-right" size={18} tone="secondary" />}
    </>
  );
  return (
    <View style={[styles.row, style]}>
      {onPress ? (
        <TactilePressable feedback="dim" onPress={onPress} style={styles.content}>
          {content}
        </TactilePressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}

function MemoryThumbnail({ memory }: { memory: MemorySummary }): ReactNode {
  const styles = useStyles();
  const [photo] = memory.photos;
  if (photo) {
    return (
      <PhotoFrame borderWidth={4} tilt={-2} style={styles.print}>
        <MemoryPhoto photo={photo} />
      </PhotoFrame>
    );
  }
  if (memory.song) return <Vinyl size={THUMBNAIL_SIZE} />;
  return (
    <View style={styles.iconTile}>
      <Icon name={memory.kind === 'event' ? 'globe' : 'feather'} tone="secondary" />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.iconGap, paddingVertical: 6 },
  texts: { flex: 1, gap: 1 },
  print: { width: THUMBNAIL_SIZE },
  iconTile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceInset,
    boxShadow: shadows.inset,
  },
}));
