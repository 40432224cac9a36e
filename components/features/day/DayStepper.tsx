import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { TactilePressable } from '@/components/ui/TactilePressable';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/hooks/useTheme';

interface DayStepperProps {
  onStep: (dayCount: number) => void;
  onTodayPress: () => void;
}

export function DayStepper({ onStep, onTodayPress }: DayStepperProps): ReactNode {
  const { t } = useTranslation('day');
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton icon="chevron-left" label={t('previousDay')} variant="plain" onPress={() => onStep(-1)} />
      <TactilePressable
        feedback="dim"
        aria-label={t('goToToday')}
        onPress={onTodayPress}
        style={styles.today}
      >
        <Text variant="label" maxFontSizeMultiplier={1.4}>
          {t('today')}
        </Text>
      </TactilePressable>
      <IconButton icon="chevron-right" label={t('nextDay')} variant="plain" onPress={() => onStep(1)} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes }) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.control,
  },
  today: {
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
  },
}));
