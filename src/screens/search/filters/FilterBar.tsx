import { StyleSheet, View } from 'react-native';

import type { SearchFilters } from '../../../services/search/search-filters';
import { spacing } from '../../../themes/metrics';
import { DateRangeFilter } from './DateRangeFilter';
import { LocationFilter } from './LocationFilter';
import { TopicFilter } from './TopicFilter';

interface FilterBarProps {
  filters: SearchFilters;
  /** Undefined while the search for `filters` has no result. */
  resultCount: number | undefined;
}

export function FilterBar({ filters, resultCount }: FilterBarProps) {
  return (
    <View style={styles.bar}>
      <TopicFilter topicId={filters.topicId} />
      <LocationFilter venueIds={filters.venueIds} resultCount={resultCount} />
      <DateRangeFilter range={filters.dateRange} resultCount={resultCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
