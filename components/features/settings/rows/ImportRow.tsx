import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';

export function ImportRow(): ReactNode {
  const { t } = useTranslation('transfer');
  const navigation = useNavigation();
  return <SectionRow icon="download" title={t('import.row')} onPress={() => navigation.navigate('Import')} />;
}
