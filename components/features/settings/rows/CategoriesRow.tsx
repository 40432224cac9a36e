import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionRow } from '@/components/ui/SectionRow';
import { useGetCategoriesQuery } from '@/store/api/memoryEndpoints';

export function CategoriesRow(): ReactNode {
  const { t } = useTranslation('categories');
  const navigation = useNavigation();
  const { data: categories } = useGetCategoriesQuery();
  return (
    <SectionRow
      icon="tag"
      title={t('title')}
      value={categories && String(categories.filter((category) => category.enabled).length)}
      onPress={() => navigation.navigate('Categories')}
    />
  );
}
