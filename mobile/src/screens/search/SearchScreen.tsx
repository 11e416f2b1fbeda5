import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SearchFilter } from '../../api/schema';
import { FilterSheet } from '../../components/search/FilterSheet';
import { SearchSuggestions } from '../../components/search/SearchSuggestions';
import { Chip, ChipRow, IconButton, Screen, SearchField, TabHeader } from '../../components/ui';
import { useRecentSearches } from '../../data/search';
import { useLocale } from '../../hooks/useLocale';
import { useSheet } from '../../hooks/useSheet';
import { EMPTY_FILTER, isEmptyFilter, MAX_QUERY_LENGTH } from '../../lib/searchFilter';
import { listActiveFilters } from '../../lib/searchFormat';
import { SPACING } from '../../theme';
import { SearchResults } from './SearchResults';
import { ShowResultsButton } from './ShowResultsButton';
import { useSearchState } from './useSearchState';

export function SearchScreen(): React.JSX.Element {
  const { t } = useTranslation();
  const locale = useLocale();
  const { text, filter, isListingAllJobs, changeFilter, applyFilter } = useSearchState();
  const recentSearches = useRecentSearches();
  const filterSheet = useSheet();
  const activeFilters = isListingAllJobs
    ? [{ label: t('search.allJobs'), removal: {} }]
    : listActiveFilters(filter, locale, t);

  function submitFilterSheet(submittedFilter: SearchFilter): void {
    filterSheet.close();
    applyFilter(submittedFilter);
  }

  return (
    <Screen>
      <TabHeader icon="search" title={t('search.title')} />
      <View style={styles.searchBar}>
        <SearchField
          label={t('search.field')}
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          onChangeText={(query) => changeFilter({ query })}
          onSubmitEditing={() => recentSearches.addQuery(text.trim())}
          style={styles.field}
        />
        <IconButton
          icon="options-outline"
          variant="primary"
          size="regular"
          label={t('search.filters.title')}
          onPress={filterSheet.open}
        />
      </View>
      {activeFilters.length > 0 && (
        <ChipRow label={t('search.activeFilters')}>
          {activeFilters.map(({ label, removal }) => (
            <Chip
              key={label}
              label={label}
              isSelected
              isRemovable
              onPress={() => changeFilter(removal)}
            />
          ))}
        </ChipRow>
      )}
      {isEmptyFilter(filter) && !isListingAllJobs ? (
        <SearchSuggestions
          recentQueries={recentSearches.queries}
          onQueryPress={(query) => changeFilter({ query })}
          onClearQueries={recentSearches.clearQueries}
          onTradePress={(tradeId) => changeFilter({ trade_ids: [tradeId] })}
        />
      ) : (
        <SearchResults
          filter={filter}
          clearAction={
            activeFilters.length > 0
              ? {
                  label: t('search.clearFilters'),
                  onPress: () => applyFilter({ ...EMPTY_FILTER, query: text }),
                }
              : { label: t('search.clearSearch'), onPress: () => changeFilter({ query: '' }) }
          }
        />
      )}
      <FilterSheet
        {...filterSheet.sheetProps}
        title={t('search.filters.title')}
        initialFilter={{ ...filter, query: text.trim() }}
        renderSubmitButton={(submitForm, draftFilter) => (
          <ShowResultsButton filter={draftFilter} onPress={submitForm} />
        )}
        onSubmit={submitFilterSheet}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.screen,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.sm,
  },
  field: { flex: 1 },
});
