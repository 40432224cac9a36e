import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@/hooks/useTheme';
import type { LocalDate } from '@/types/dates';

import { DateHeading } from './DateHeading';

/** Enough for the tallest phone; the rest are clipped. */
const BLANK_LINE_COUNT = 20;

/** The sheet of paper for a memory without a photo. Ruled lines fill the height that the text leaves free. */
export function JournalPage({ date, children }: { date: LocalDate; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    // Not a `Card`: its grain would be stretched over the height of a long note.
    <View style={styles.page}>
      <View style={styles.tape} />
      <DateHeading date={date} />
      <View style={styles.doubleRule} />
      {children}
      <View style={styles.blankArea}>
        <View style={styles.blankLines}>
          {Array.from({ length: BLANK_LINE_COUNT }, (_, index) => (
            <View key={index} style={styles.blankLine} />
          ))}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing, typography }) => ({
  page: {
    flexGrow: 1,
    marginTop: spacing.md,
    paddingVertical: spacing.card,
    paddingHorizontal: spacing.screen,
    borderRadius: radii.stamp,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  tape: {
    position: 'absolute',
    top: -11,
    right: spacing.section,
    width: 84,
    height: 22,
    backgroundColor: colors.tape,
    transform: [{ rotate: '3deg' }],
  },
  doubleRule: {
    height: 4,
    marginTop: spacing.sm,
    marginBottom: spacing.lg,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.borderStrong,
  },
  blankArea: { flexGrow: 1, overflow: 'hidden' },
  blankLines: { position: 'absolute', top: 0, left: 0, right: 0 },
  blankLine: { height: typography.note.lineHeight, borderBottomWidth: 1, borderColor: colors.border },
}));
