import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useChangeAnnouncement } from '@/hooks/useAnnouncement';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';
import { addMinutes } from '@/utils/localTime';

const PRESETS = [
  { name: 'morning', time: '09:00', icon: 'sunrise' },
  { name: 'midday', time: '12:30', icon: 'sun' },
  { name: 'evening', time: '19:00', icon: 'sunset' },
  { name: 'bedtime', time: '22:00', icon: 'moon' },
] as const;
const STEP_MINUTES = { hour: 60, minute: 5 };

interface ReminderTimeSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

/** The chosen time is saved when the sheet closes, so the schedule is rebuilt once. */
export function ReminderTimeSheet({ isVisible, onClose }: ReminderTimeSheetProps): ReactNode {
  const { t } = useTranslation(['reminders', 'common']);
  const isLargeText = useIsLargeText();
  const { formatTime } = useDateFormatter();
  const dispatch = useAppDispatch();
  const savedTime = useAppSelector((state) => state.settings.reminderTime);
  const [chosenTime, setChosenTime] = useState<string | null>(null);
  const time = chosenTime ?? savedTime;
  useChangeAnnouncement(formatTime(time));

  function saveAndClose(): void {
    if (time !== savedTime) dispatch(settingsChanged({ reminderTime: time }));
    setChosenTime(null);
    onClose();
  }

  const renderStepper = (unit: keyof typeof STEP_MINUTES): ReactNode => (
    <View style={styles.stepper}>
      <IconButton
        icon="plus"
        variant="brass"
        label={t(`time.${unit}.later`)}
        onPress={() => setChosenTime(addMinutes(time, STEP_MINUTES[unit]))}
      />
      <Text aria-hidden variant="badge" tone="inverseSecondary" maxFontSizeMultiplier={1.3}>
        {t(`time.${unit}.label`)}
      </Text>
      <IconButton
        icon="minus"
        variant="brass"
        label={t(`time.${unit}.earlier`)}
        onPress={() => setChosenTime(addMinutes(time, -STEP_MINUTES[unit]))}
      />
    </View>
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={saveAndClose}
      title={t('time.title')}
      footer={<Button label={t('common:actions.done')} onPress={saveAndClose} />}
    >
      <Card variant="enamel" borderRadius={radii.group} style={styles.clock}>
        {renderStepper('hour')}
        <Text variant="title" tone="highlight" align="center" style={styles.time}>
          {formatTime(time)}
        </Text>
        {renderStepper('minute')}
      </Card>
      <View style={styles.presets}>
        {PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            icon={preset.icon}
            label={t(`time.presets.${preset.name}`)}
            isSelected={preset.time === time}
            onPress={() => setChosenTime(preset.time)}
            style={[styles.preset, isLargeText && styles.widePreset]}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary" align="center">
        {t('time.explanation')}
      </Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  clock: { flexDirection: 'row', alignItems: 'center' },
  stepper: { alignItems: 'center', gap: spacing.sm },
  time: { flex: 1 },
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preset: { flexGrow: 1, flexBasis: '45%' },
  widePreset: { flexBasis: '100%' },
});
