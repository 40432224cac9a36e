import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { useBottomClearance } from '@/hooks/useBottomClearance';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { SearchFilters, SearchResult } from '@/types/search';
import { parseSearchTerms } from '@/utils/search/matching';

import { FilterChips } from './FilterChips';
import { SearchProgressCard } from './SearchProgressCard';
import { SearchResultCard } from './SearchResultCard';
import { SeasonCard } from './SeasonCard';
import { useSearchResults } from './useSearchResults';

const TYPING_DEBOUNCE_MS = 120;
const MAX_QUERY_LENGTH = 200;
const NO_FILTERS: SearchFilters = {
  categoryId: null,
  year: null,
  hasPhoto: false,
  hasSong: false,
  hasPlace: false,
};

export function SearchScreen(): ReactNode {
  const { t } = useTranslation(['search', 'memory', 'ui']);
  const navigation = useNavigation();
  const bottomClearance = useBottomClearance();
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const listRef = useRef<FlatList<SearchResult>>(null);
  const debouncedQuery = useDebouncedValue(query, TYPING_DEBOUNCE_MS);
  const terms = parseSearchTerms(debouncedQuery);
  const hasFilters = Object.values(filters).some(Boolean);
  const hasCriteria = terms.length > 0 || hasFilters;

  const { firstPage, results, progress, isError, loadNextPage, retrySearch } = useSearchResults(
    { ...filters, terms },
    !hasCriteria,
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [debouncedQuery, filters]);

  function renderHeader(): ReactElement | null {
    if (progress !== null) return <SearchProgressCard progress={progress} />;
    return firstPage && results.length > 0 ? <SeasonCard firstPage={firstPage} /> : null;
  }

  function renderPlaceholder(): ReactElement {
    if (!hasCriteria)
      return <EmptyState illustration="search" title={t('start.title')} message={t('start.message')} />;
    if (isError) {
      return (
        <ErrorState
          title={t('errorTitle')}
          message={t('memory:detail.errorMessage')}
          onAction={retrySearch}
        />
      );
    }
    if (!firstPage || progress !== null) return <LoadingState message={t('loading')} />;
    return (
      <EmptyState
        illustration="memories"
        title={t('noResults.title')}
        message={t(hasFilters ? 'noResults.filtered' : 'noResults.message')}
        actionLabel={hasFilters ? t('filters.clear') : undefined}
        onAction={() => setFilters(NO_FILTERS)}
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <View style={styles.bar}>
        <IconButton icon="chevron-left" label={t('ui:back')} onPress={navigation.goBack} />
        <SearchField
          label={t('field')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus
          style={styles.fill}
        />
      </View>
      <FilterChips filters={filters} onChange={setFilters} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <FlatList
          ref={listRef}
          testID="search-results"
          data={results}
          keyExtractor={(result) => result.memory.id}
          renderItem={({ item }) => <SearchResultCard result={item} terms={firstPage!.criteria.terms} />}
          ListHeaderComponent={renderHeader()}
          ListEmptyComponent={renderPlaceholder()}
          onEndReached={loadNextPage}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottomClearance }]}
        />
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  content: { flexGrow: 1, paddingTop: spacing.sm, paddingHorizontal: spacing.screen },
});
