import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { PullToRefresh } from '../../components/layout/PullToRefresh';
import { Screen } from '../../components/layout/Screen';
import { useSeminarSubscription } from '../../hooks/useSeminarSubscription';
import { useAppSelector } from '../../redux/hooks';
import { selectSearchFilters } from '../../redux/slices/search-slice';
import type { SeminarSummary } from '../../services/api/types';
import { screenMargin, spacing } from '../../themes/metrics';
import { WatchableSeminarCard } from '../watchlist/WatchableSeminarCard';
import { NextPageFooter } from './NextPageFooter';
import { NoResults } from './NoResults';
import { SearchHeader } from './SearchHeader';
import { useSearchResults } from './useSearchResults';

export function SearchScreen() {
  const filters = useAppSelector(selectSearchFilters);
  const results = useSearchResults(filters);
  const listRef = useRef<FlashListRef<SeminarSummary>>(null);
  const isOutdated = results.status === 'loading';

  useSeminarSubscription(results.seminars.map(seminar => seminar.id));
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  function handleEndReached() {
    if (results.hasNextPage && !results.hasNextPageFailed) {
      results.fetchNextPage();
    }
  }

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={results.seminars}
        extraData={isOutdated}
        keyExtractor={seminar => seminar.id}
        renderItem={({ item }) => (
          <View
            aria-disabled={isOutdated}
            style={[styles.row, isOutdated && styles.outdated]}
          >
            <WatchableSeminarCard seminar={item} />
          </View>
        )}
        ListHeaderComponent={
          <SearchHeader filters={filters} results={results} />
        }
        ListEmptyComponent={
          <View style={styles.row}>
            <NoResults filters={filters} results={results} />
          </View>
        }
        ListFooterComponent={<NextPageFooter results={results} />}
        onEndReached={handleEndReached}
        onEndReachedThreshold={1.5}
        refreshControl={<PullToRefresh onRefresh={results.refetch} />}
        // The default follows a card to its position among the new results.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: screenMargin, paddingBottom: spacing.md },
  // A press could land on the card that replaces this one.
  outdated: { opacity: 0.4, pointerEvents: 'none' },
});
