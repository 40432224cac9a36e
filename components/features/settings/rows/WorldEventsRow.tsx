import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { LANGUAGE_NAMES } from '@/constants/languageNames';
import { useAppSelector } from '@/store/hooks';

export function WorldEventsRow(): ReactNode {
  const { t } = useTranslation('worldEvents');
  const navigation = useNavigation();
  const { countryCode, language } = useAppSelector((state) => state.settings);
  return (
    <SectionRow
      icon="globe"
      title={t('title')}
      value={`${countryCode} · ${LANGUAGE_NAMES[language]}`}
      onPress={() => navigation.navigate('WorldEventSettings')}
    />
  );
}
