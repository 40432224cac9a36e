import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { usePaywall } from '@/hooks/usePaywall';

export function WidgetsRow(): ReactNode {
  const { t } = useTranslation('widgets');
  const navigation = useNavigation();
  const { isPremium } = usePaywall();
  return (
    <SectionRow
      icon="grid"
      title={t('title')}
      isLocked={!isPremium}
      onPress={() => navigation.navigate('Widgets')}
    />
  );
}
