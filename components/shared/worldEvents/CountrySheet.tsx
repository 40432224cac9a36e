import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { SectionRow } from '@/components/ui/SectionRow';
import { Separator } from '@/components/ui/Separator';
import { Text } from '@/components/ui/Text';
import { radii, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { getCountries } from '@/utils/countries';
import { searchCountries } from '@/utils/countrySearch';

interface CountrySheetProps {
  isVisible: boolean;
  selectedCode: string;
  onSelect: (countryCode: string) => void;
  onClose: () => void;
}

interface CountryListProps extends Pick<CountrySheetProps, 'selectedCode' | 'onSelect'> {
  query: string;
  onQueryChange: (query: string) => void;
}

export function CountrySheet({ isVisible, onClose, selectedCode, onSelect }: CountrySheetProps): ReactNode {
  const { t } = useTranslation('worldEvents');
  const [query, setQuery] = useState('');
  return (
    <Sheet
      isFullHeight
      isVisible={isVisible}
      onClose={onClose}
      onDismissed={() => setQuery('')}
      title={t('country.title')}
      subtitle={t('country.subtitle')}
    >
      <CountryList
        query={query}
        onQueryChange={setQuery}
        selectedCode={selectedCode}
        onSelect={(countryCode) => {
          onClose();
          onSelect(countryCode);
        }}
      />
    </Sheet>
  );
}

function CountryList({ query, onQueryChange, selectedCode, onSelect }: CountryListProps): ReactNode {
  const { t } = useTranslation('worldEvents');
  const { locale } = useServices();
  const selectedFirst = getCountries(locale.language).sort(
    (first, second) => Number(second.code === selectedCode) - Number(first.code === selectedCode),
  );
  const countries = searchCountries(selectedFirst, query);

  return (
    <>
      <SearchField label={t('country.search')} value={query} onChangeText={onQueryChange} />
      {countries.length === 0 ? (
        <EmptyState
          isCompact
          illustration="search"
          title={t('country.noMatch.title')}
          message={t('country.noMatch.message')}
        />
      ) : (
        <Card borderRadius={radii.group} style={styles.card}>
          <FlatList
            data={countries}
            keyExtractor={({ code }) => code}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            initialNumToRender={14}
            ItemSeparatorComponent={RowSeparator}
            renderItem={({ item: { code, name } }) => (
              <SectionRow
                title={name}
                leading={
                  <Text variant="badge" tone="secondary">
                    {code}
                  </Text>
                }
                isSelected={code === selectedCode}
                onPress={() => onSelect(code)}
              />
            )}
          />
        </Card>
      )}
    </>
  );
}

function RowSeparator(): ReactNode {
  return <Separator style={styles.separator} />;
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, padding: 0, overflow: 'hidden' },
  separator: { marginHorizontal: spacing.card },
});
