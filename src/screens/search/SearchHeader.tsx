import { useNavigation } from '@react-navigation/native';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { TabHeader } from '../../components/layout/TabHeader';
import { useAppDispatch } from '../../redux/hooks';
import { filtersChanged } from '../../redux/slices/search-slice';
import type { SearchFilters } from '../../services/search/search-filters';
import { screenMargin, spacing } from '../../themes/metrics';
import { FilterBar } from './filters/FilterBar';
import { SearchTextField } from './filters/SearchTextField';
import { ResultSummary } from './ResultSummary';
import type { SearchResults } from './useSearchResults';

interface SearchHeaderProps {
  filters: SearchFilters;
  results: SearchResults;
}

/** Scrolls with the results, which leaves them the whole screen on a small phone. */
export function SearchHeader({ filters, results }: SearchHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isCountKnown = ['ready', 'foundByCode'].includes(results.status);

  return (
    <>
      <TabHeader
        title={t('search.title')}
        action={
          <IconButton
            variant="primary"
            icon={ScanLine}
            accessibilityLabel={t('scanner.title')}
            onPress={() => navigation.navigate('Scanner')}
          />
        }
      />
      <View style={styles.controls}>
        <View style={styles.filters}>
          <SearchTextField
            text={filters.text}
            onCommit={text => dispatch(filtersChanged({ text }))}
          />
          <FilterBar
            filters={filters}
            resultCount={isCountKnown ? results.totalCount : undefined}
          />
          <SegmentedControl<SearchFilters['format']>
            accessibilityLabel={t('search.format.name')}
            options={[
              { value: null, label: t('search.format.any') },
              { value: 'inPerson', label: t('common.formats.inPerson') },
              { value: 'online', label: t('common.formats.online') },
            ]}
            value={filters.format}
            onChange={format => dispatch(filtersChanged({ format }))}
          />
        </View>
        <ResultSummary filters={filters} results={results} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: screenMargin, paddingTop: spacing.xs },
  filters: { gap: spacing.sm },
});
