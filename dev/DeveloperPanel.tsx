import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing, themes } from '@/constants/theme';
import { useApplicationFonts } from '@/hooks/useApplicationFonts';
import { isLocalDate } from '@/utils/dates';

import {
  DEFAULT_SWITCHES,
  getSwitch,
  setSwitches,
  SWITCH_OPTIONS,
  type Switches,
  type SwitchName,
} from './switches';

const SWITCH_NAMES = Object.keys(SWITCH_OPTIONS) as SwitchName[];

interface DeveloperPanelProps {
  /** Restarts the app after a switch is stored. */
  onChange: () => void;
}

export function DeveloperPanel({ onChange }: DeveloperPanelProps): ReactNode {
  const areFontsReady = useApplicationFonts();
  const [, setLastChanges] = useState<Partial<Switches>>({});
  const [todayText, setTodayText] = useState(getSwitch('today'));

  async function applySwitches(changes: Partial<Switches>): Promise<void> {
    await setSwitches(changes);
    setLastChanges(changes);
    onChange();
  }

  function changeToday(text: string): void {
    setTodayText(text);
    if (text === '' || isLocalDate(text)) void applySwitches({ today: text });
  }

  function resetToFreshInstall(): void {
    setTodayText('');
    void applySwitches({ ...DEFAULT_SWITCHES, journal: 'empty', isResetPending: true });
  }

  if (!areFontsReady) return null;
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
      <Text variant="heading">Developer panel</Text>
      <Button variant="secondary" label="Reset to a fresh install" onPress={resetToFreshInstall} isCompact />
      <TextField
        label="today"
        hint="YYYY-MM-DD, or empty for the real date"
        value={todayText}
        onChangeText={changeToday}
      />
      {SWITCH_NAMES.map((name) => (
        <View key={name} role="group" aria-label={name} style={styles.group}>
          <Text variant="sectionLabel" tone="secondary">
            {name}
          </Text>
          <View style={styles.options}>
            {SWITCH_OPTIONS[name].map((value) => (
              <Chip
                key={value}
                label={value}
                isSelected={getSwitch(name) === value}
                onPress={() => void applySwitches({ [name]: value })}
              />
            ))}
          </View>
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: themes.light.colors.background },
  content: { gap: spacing.lg, padding: spacing.screen },
  group: { gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
