import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { YearsAgoBadge } from '@/components/shared/YearsAgoBadge';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useToday } from '@/hooks/useToday';
import type { MemorySummary } from '@/types/journal';
import { getYearsAgo, isMilestone } from '@/utils/anniversaries';
import { getYear } from '@/utils/dates';

import { MilestoneSeal } from './MilestoneSeal';
import { PhotoMemory } from './PhotoMemory';
import { TextMemory } from './TextMemory';

interface MemoryPageProps {
  memory: MemorySummary;
  onOpen: () => void;
}

/** One memory of the sequence under its year: a large print, or a letter when it has no photo. */
export function MemoryPage({ memory, onOpen }: MemoryPageProps): ReactNode {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  const yearsAgo = getYearsAgo(memory.date, useToday());
  const [photo] = memory.photos;
  return (
    <>
      <View style={styles.heading}>
        <View style={[styles.headingTexts, isShortWindow && !isLargeText && styles.headingRow]}>
          <Text
            role="heading"
            variant="title"
            tone="inverse"
            maxFontSizeMultiplier={1.2}
            style={!isShortWindow && styles.largeYear}
          >
            {getYear(memory.date)}
          </Text>
          <YearsAgoBadge date={memory.date} tone="highlight" />
        </View>
        {isMilestone(yearsAgo) && (
          <View style={isShortWindow && styles.smallSeal}>
            <MilestoneSeal yearsAgo={yearsAgo} />
          </View>
        )}
      </View>
      {photo ? (
        <PhotoMemory memory={memory} photo={photo} onOpen={onOpen} />
      ) : (
        <TextMemory memory={memory} onOpen={onOpen} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { zIndex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  headingTexts: { flex: 1 },
  headingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  largeYear: { fontSize: 54, lineHeight: 62, letterSpacing: -1 },
  smallSeal: { marginVertical: -22, marginHorizontal: -12, transform: [{ scale: 0.72 }] },
});
