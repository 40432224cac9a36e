import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MemoryPhoto } from '@/components/shared/MemoryPhoto';
import { IconLabel } from '@/components/ui/IconLabel';
import { PhotoFrame } from '@/components/ui/PhotoFrame';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { spacing } from '@/constants/theme';
import type { TextVariant } from '@/constants/typography';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import type { MemorySummary } from '@/types/journal';
import { getMonthDay, LEAP_DAY } from '@/utils/dates';

interface MemoryPreviewProps {
  memory: MemorySummary;
  /** The row above the title. */
  heading: ReactNode;
  /** Replaces the note. */
  body?: string;
  bodyLineCount: number;
  printSize: number;
  titleVariant: TextVariant;
}

/** A memory's print or record beside its title and the start of its note. Large text replaces the picture. */
export function MemoryPreview({
  memory,
  heading,
  body,
  bodyLineCount,
  printSize,
  titleVariant,
}: MemoryPreviewProps): ReactNode {
  const { t } = useTranslation('memory');
  const getMemoryTitle = useMemoryTitle();
  const hasPicture = !useIsLargeText();
  const [photo] = memory.photos;
  // An untitled memory takes its title from its note.
  const hasOwnNote = memory.title !== '';
  const isEvent = memory.kind === 'event';
  const bodyText = body ?? (hasOwnNote ? memory.excerpt.trim().replace(/\s+/g, ' ') : '');
  // The leap-day tag can wrap to a line of its own.
  const lineCount = Math.max(bodyLineCount - (getMonthDay(memory.date) === LEAP_DAY ? 1 : 0), 0);
  const hasBody = bodyText !== '' && lineCount > 0;
  return (
    <View style={styles.row}>
      {hasPicture && photo && (
        <PhotoFrame tilt={-3} borderWidth={Math.round(printSize / 20)} style={{ width: printSize }}>
          <MemoryPhoto photo={photo} />
        </PhotoFrame>
      )}
      {hasPicture && !photo && memory.song && <Vinyl size={printSize * 0.85} />}
      <View style={styles.texts}>
        {heading && (
          <View style={styles.heading}>
            {heading}
            {isEvent && <IconLabel icon="globe" label={t('worldEvent')} />}
          </View>
        )}
        <Text
          variant={isEvent ? 'cardNote' : titleVariant}
          numberOfLines={hasBody ? 1 : Math.min(lineCount + 1, isEvent ? 3 : 2)}
        >
          {getMemoryTitle(memory)}
        </Text>
        {hasBody && (
          <Text variant="caption" tone="secondary" numberOfLines={lineCount}>
            {bodyText}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: 6,
  },
});
