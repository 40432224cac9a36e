import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { BuiltInCategorySwitches } from '@/components/shared/BuiltInCategorySwitches';
import { CategoryFormSheet } from '@/components/shared/CategoryFormSheet';
import { ErrorState } from '@/components/ui/ErrorState';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { useGetCategoriesQuery } from '@/store/api/memoryEndpoints';
import type { RootScreenProps } from '@/types/navigation';

import { CustomCategoryRow } from './CustomCategoryRow';

export function CategoriesScreen({ navigation }: RootScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation('categories');
  const { data: categories, isError, refetch } = useGetCategoriesQuery();
  const [isFormVisible, setIsFormVisible] = useState(false);

  function renderContent(): ReactNode {
    if (isError)
      return <ErrorState title={t('error.title')} message={t('error.message')} onAction={refetch} />;
    if (!categories) return <Skeleton layout="rows" />;
    const customCategories = categories.filter((category) => !category.builtIn);
    return (
      <>
        <SectionGroup
          title={t('custom.title')}
          footer={customCategories.length === 0 ? t('custom.empty') : undefined}
        >
          {customCategories.map((category) => (
            <CustomCategoryRow key={category.id} category={category} />
          ))}
          <SectionRow
            leading={<Icon name="plus" tone="accent" />}
            title={t('new')}
            hasChevron={false}
            onPress={() => setIsFormVisible(true)}
          />
        </SectionGroup>
        <BuiltInCategorySwitches title={t('builtIn.title')} footer={t('builtIn.footer')} />
      </>
    );
  }

  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack}>
      {renderContent()}
      <CategoryFormSheet isVisible={isFormVisible} onClose={() => setIsFormVisible(false)} />
    </ScrollScreen>
  );
}
