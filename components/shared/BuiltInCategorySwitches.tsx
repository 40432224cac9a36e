import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { SectionGroup } from '@/components/ui/SectionGroup';
import { SectionRow } from '@/components/ui/SectionRow';
import { showToast } from '@/components/ui/Toast';
import { BUILT_IN_CATEGORY_IDS, BUILT_IN_CATEGORY_KEYS } from '@/constants/builtInCategories';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTheme } from '@/hooks/useTheme';
import { useSetCategoryEnabledMutation } from '@/store/api/categoryEndpoints';
import { useGetCategoriesQuery } from '@/store/api/memoryEndpoints';
import type { BuiltInCategoryKey } from '@/types/journal';

const CATEGORY_ICONS: Record<BuiltInCategoryKey, IconName> = {
  science: 'compass',
  art: 'pen-tool',
  music: 'music',
  sports: 'award',
  history: 'book-open',
};

export function BuiltInCategorySwitches(groupProps: { title?: string; footer?: string }): ReactNode {
  const { t } = useTranslation(['categories', 'common']);
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const getErrorMessage = useErrorMessage();
  const { data: categories } = useGetCategoriesQuery();
  const [setCategoryEnabled] = useSetCategoryEnabledMutation();

  async function toggleCategory(id: string, enabled: boolean): Promise<void> {
    const { error } = await setCategoryEnabled({ id, enabled });
    if (error) showToast({ message: getErrorMessage(error), tone: 'error' });
  }

  return (
    <SectionGroup {...groupProps}>
      {BUILT_IN_CATEGORY_KEYS.map((key) => {
        const categoryId = BUILT_IN_CATEGORY_IDS[key];
        return (
          <SectionRow
            key={key}
            title={t(`common:categories.${key}`)}
            subtitle={t(`descriptions.${key}`)}
            leading={
              !isLargeText && (
                <View style={[styles.disc, { backgroundColor: colors.category[key] }]}>
                  <Icon name={CATEGORY_ICONS[key]} size={17} color={colors.surface} />
                </View>
              )
            }
            switchValue={categories?.find(({ id }) => id === categoryId)?.enabled ?? true}
            onSwitchChange={(enabled) => void toggleCategory(categoryId, enabled)}
          />
        );
      })}
    </SectionGroup>
  );
}

const styles = StyleSheet.create({
  disc: { width: 34, height: 34, borderRadius: 17, alignItems: 'center', justifyContent: 'center' },
});
