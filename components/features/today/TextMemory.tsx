import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategoryLabel } from '@/components/shared/CategoryLabel';
import { Card } from '@/components/ui/Card';
import { IconLabel } from '@/components/ui/IconLabel';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { Vinyl } from '@/components/ui/Vinyl';
import { materialColors } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useMemoryTitle } from '@/hooks/useMemoryTitle';
import { ThemeProvider } from '@/hooks/useTheme';
import type { MemorySummary } from '@/types/journal';

import { SleeveLabel } from './SleeveLabel';

/** The fraction of the record that shows above the letter. */
const VISIBLE_RECORD_FRACTION = 0.56;

interface TextMemoryProps {
  memory: MemorySummary;
  onOpen: () => void;
}

/** A memory without a photo as a letter. With a song, the letter is the sleeve of a record. */
export function TextMemory({ memory, onOpen }: TextMemoryProps): ReactNode {
  const { formatStamp } = useDateFormatter();
  const getMemoryTitle = useMemoryTitle();
  const isShortWindow = useIsShortWindow();
  const { title, excerpt, song, place, category } = memory;
  const recordSize = isShortWindow ? 130 : 240;
  const noteLineCount = (isShortWindow ? 5 : 8) - (song ? 3 : 0);
  return (
    // Like a print, the paper is light in both colour schemes.
    <ThemeProvider colorScheme="light">
      <View style={styles.area}>
        {song && (
          <View style={[styles.record, { height: recordSize * VISIBLE_RECORD_FRACTION }]}>
            <Vinyl size={recordSize} />
          </View>
        )}
        <Card onPress={onOpen} borderRadius={4} style={styles.letter}>
          {!song && <View style={styles.tape} />}
          <Text variant="badge" tone="secondary">
            {formatStamp(memory.date)}
          </Text>
          <Separator />
          <View style={styles.body}>
            {(title !== '' || excerpt === '') && (
              <Text variant={isShortWindow ? 'heading' : 'memoryTitle'} numberOfLines={3}>
                {getMemoryTitle(memory)}
              </Text>
            )}
            {excerpt !== '' && (
              <Text variant="note" numberOfLines={noteLineCount} style={!isShortWindow && styles.largeNote}>
                {excerpt}
              </Text>
            )}
          </View>
          <View style={styles.labels}>
            {category && <CategoryLabel category={category} />}
            {place && <IconLabel icon="map-pin" label={place.name} />}
          </View>
          {song && <SleeveLabel song={song} />}
        </Card>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1, justifyContent: 'center' },
  record: { alignItems: 'center' },
  letter: { flexGrow: 0.6, gap: spacing.md, padding: spacing.xl, transform: [{ rotate: '-1.2deg' }] },
  tape: {
    position: 'absolute',
    top: -11,
    alignSelf: 'center',
    width: 84,
    height: 22,
    backgroundColor: materialColors.tape,
    transform: [{ rotate: '2deg' }],
  },
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  largeNote: { fontSize: 19, lineHeight: 29 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
});
