import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FittedArea, type AreaSize } from '@/components/layout/FittedArea';
import { POINTER_OVERHANG } from '@/components/shared/dial/DialPointer';
import { IconButton } from '@/components/ui/IconButton';
import { spacing } from '@/constants/theme';
import { findDayWithMemories } from '@/utils/dial/motion';

import { InteractiveDial, type InteractiveDialProps } from './InteractiveDial';

const SIDE_MARGIN = spacing.md;
const MIN_DIAL_SIZE = 200;
const MAX_DIAL_SIZE = 560;

function getDialSize({ width, height }: AreaSize): number {
  // A screen that is not displayed can measure 0.
  return Math.floor(Math.max(Math.min(width, height, MAX_DIAL_SIZE), MIN_DIAL_SIZE));
}

/** Fits the dial into the free height, with buttons in its lower corners that skip to the days with memories. */
export function DialArea(dialProps: Omit<InteractiveDialProps, 'size'>): ReactNode {
  const { motion, selectedDayIndex, memoryCounts } = dialProps;
  const { t } = useTranslation('wheel');
  const previousDayIndex = findDayWithMemories(selectedDayIndex, -1, memoryCounts);
  const nextDayIndex = findDayWithMemories(selectedDayIndex, 1, memoryCounts);

  return (
    <View style={styles.area}>
      <FittedArea minHeight={MIN_DIAL_SIZE} style={styles.dial}>
        {(area) => <InteractiveDial size={getDialSize(area)} {...dialProps} />}
      </FittedArea>
      {previousDayIndex !== null && (
        <IconButton
          icon="skip-back"
          tone="secondary"
          label={t('previousMemory')}
          onPress={() => motion.turnToDay(previousDayIndex)}
          style={styles.previous}
        />
      )}
      {nextDayIndex !== null && (
        <IconButton
          icon="skip-forward"
          tone="secondary"
          label={t('nextMemory')}
          onPress={() => motion.turnToDay(nextDayIndex)}
          style={styles.next}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flexGrow: 1 },
  dial: { marginTop: POINTER_OVERHANG, marginHorizontal: SIDE_MARGIN - spacing.screen },
  previous: { position: 'absolute', bottom: 0, left: 0 },
  next: { position: 'absolute', bottom: 0, right: 0 },
});
