import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@/components/layout/OptionSheet';
import { SectionRow } from '@/components/ui/SectionRow';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { settingsChanged } from '@/store/slices/settings/settingsSlice';

const APPEARANCES = [
  { value: 'system', icon: 'smartphone' },
  { value: 'light', icon: 'sun' },
  { value: 'dark', icon: 'moon' },
] as const;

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
      <OptionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('appearance.title')}
        options={APPEARANCES.map((option) => ({ ...option, label: t(`appearance.${option.value}`) }))}
        selectedValue={appearance}
        onSelect={(value) => dispatch(settingsChanged({ appearance: value }))}
      />
    </>
  );
}
