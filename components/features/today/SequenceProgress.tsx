import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { materialColors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';

/** With more pages than this, one segment stands for several. */
const MAX_SEGMENT_COUNT = 24;

interface SequenceProgressProps {
  pageIndex: number;
  pageCount: number;
}

export function SequenceProgress({ pageIndex, pageCount }: SequenceProgressProps): ReactNode {
  const { t } = useTranslation('wheel');
  const segmentCount = Math.min(pageCount, MAX_SEGMENT_COUNT);
  const litSegmentCount = Math.ceil(((pageIndex + 1) * segmentCount) / pageCount);
  const label = t('sequence.progress', { page: pageIndex + 1, pageCount });
  useChangeAnnouncement(label);
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View key={index} style={[styles.segment, index < litSegmentCount && styles.litSegment]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: spacing.screen },
  segment: { flex: 1, height: 3, borderRadius: 2, backgroundColor: materialColors.enamelBorder },
  litSegment: { backgroundColor: materialColors.highlight, boxShadow: '0 0 6px rgba(255, 190, 77, 0.5)' },
});
