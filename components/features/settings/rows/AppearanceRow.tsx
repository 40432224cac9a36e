import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { SectionRow } from '@/components/ui/SectionRow';
import { spacing } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

import { AppearanceOption } from './AppearanceOption';

const APPEARANCES = ['system', 'light', 'dark'] as const;

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('settings');
  const dispatch = useAppDispatch();
  const appearance = useAppSelector((state) => state.settings.appearance);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <SectionRow
        icon="sun"
        title={t('appearance.title')}
        value={t(`appearance.${appearance}`)}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('appearance.title')}
      >
        <View role="radiogroup" style={styles.options}>
          {APPEARANCES.map((value) => (
            <AppearanceOption
              key={value}
              appearance={value}
              label={t(`appearance.${value}`)}
              isSelected={value === appearance}
              onPress={() => dispatch(settingsChanged({ appearance: value }))}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', gap: spacing.sm },
});
