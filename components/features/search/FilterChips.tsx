import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';

import { OptionSheet } from '@/components/layout/OptionSheet';
import { Chip } from '@/components/ui/Chip';
import { spacing } from '@/constants/theme';
import { useCategoryColor } from '@/hooks/useCategoryColor';
import { useCategoryName } from '@/hooks/useCategoryName';
import { useTheme } from '@/hooks/useTheme';
import { useGetCategoriesQuery, useGetDateCountsQuery } from '@/store/api/memoryEndpoints';
import type { SearchFilters } from '@/types/search';
import { getYear } from '@/utils/dates';

const TOGGLE_FILTERS = [
  { name: 'hasPhoto', icon: 'image' },
  { name: 'hasSong', icon: 'music' },
  { name: 'hasPlace', icon: 'map-pin' },
] as const;

interface FilterChipsProps {
  filters: SearchFilters;
  onChange: (filters: SearchFilters) => void;
}

export function FilterChips({ filters, onChange }: FilterChipsProps): ReactNode {
  const { t } = useTranslation('search', { keyPrefix: 'filters' });
  const { colors } = useTheme();
  const getCategoryName = useCategoryName();
  const getCategoryColor = useCategoryColor();
  const { data: categories = [] } = useGetCategoriesQuery();
  const { data: dateCounts } = useGetDateCountsQuery();
  const [visibleSheet, setVisibleSheet] = useState<'category' | 'year' | null>(null);
  const years = useMemo(
    () => [...new Set(dateCounts?.map(({ date }) => getYear(date)))].reverse(),
    [dateCounts],
  );
  const selectedCategory = categories.find((category) => category.id === filters.categoryId);

  function showSheet(name: 'category' | 'year'): void {
    Keyboard.dismiss();
    setVisibleSheet(name);
  }

  return (
    <>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={selectedCategory ? getCategoryName(selectedCategory) : t('category')}
          dotColor={selectedCategory && getCategoryColor(selectedCategory)}
          trailingIcon="chevron-down"
          isSelected={filters.categoryId !== null}
          onPress={() => showSheet('category')}
        />
        <Chip
          label={String(filters.year ?? t('year'))}
          trailingIcon="chevron-down"
          isSelected={filters.year !== null}
          onPress={() => showSheet('year')}
        />
        {TOGGLE_FILTERS.map(({ name, icon }) => (
          <Chip
            key={name}
            label={t(name)}
            icon={icon}
            isSelected={filters[name]}
            onPress={() => onChange({ ...filters, [name]: !filters[name] })}
          />
        ))}
      </ScrollView>
      <OptionSheet<string | null>
        isVisible={visibleSheet === 'category'}
        onClose={() => setVisibleSheet(null)}
        title={t('category')}
        options={[
          { value: null, label: t('anyCategory'), dotColor: colors.border },
          ...categories.map((category) => ({
            value: category.id,
            label: getCategoryName(category),
            dotColor: getCategoryColor(category),
          })),
        ]}
        selectedValue={filters.categoryId}
        onSelect={(categoryId) => onChange({ ...filters, categoryId })}
      />
      <OptionSheet<number | null>
        isVisible={visibleSheet === 'year'}
        onClose={() => setVisibleSheet(null)}
        title={t('year')}
        options={[
          { value: null, label: t('anyYear') },
          ...years.map((year) => ({ value: year, label: String(year) })),
        ]}
        selectedValue={filters.year}
        onSelect={(year) => onChange({ ...filters, year })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
