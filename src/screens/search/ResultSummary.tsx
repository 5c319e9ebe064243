import { useIsFocused } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { RefreshFailureBanner } from '../../components/states/RefreshFailureBanner';
import { Text } from '../../components/text/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppDispatch } from '../../redux/hooks';
import { filtersReset } from '../../redux/slices/search-slice';
import {
  hasActiveFilter,
  type SearchFilters,
} from '../../services/search/search-filters';
import { sizes, spacing } from '../../themes/metrics';
import { useTheme } from '../../themes/theme';
import type { SearchResults } from './useSearchResults';

interface ResultSummaryProps {
  filters: SearchFilters;
  results: SearchResults;
}

function describeResults(
  { filters, results }: ResultSummaryProps,
  t: TFunction,
): string {
  switch (results.status) {
    case 'loading':
      return t('search.searching');
    case 'failed':
      return '';
    case 'foundByCode':
      return t(
        hasActiveFilter({ ...filters, text: '' })
          ? 'search.foundDespiteFilters'
          : 'search.foundByCode',
        { code: results.seminars[0]?.code },
      );
    case 'ready':
      return t('search.count', { count: results.totalCount });
  }
}

/** The count and Reset, and a banner when the listed results may be out of date. */
export function ResultSummary({ filters, results }: ResultSummaryProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isLoading = results.status === 'loading';
  const description = describeResults({ filters, results }, t);
  useAnnouncement(isFocused && !isLoading ? description : undefined);

  return (
    <>
      <View style={styles.row}>
        {isLoading && <ActivityIndicator aria-hidden color={colors.success} />}
        <Text variant="caption" color="textSecondary" style={styles.count}>
          {description}
        </Text>
        {hasActiveFilter(filters) && (
          <Button
            variant="link"
            isCompact
            label={t('search.reset')}
            onPress={() => dispatch(filtersReset())}
            style={styles.reset}
          />
        )}
      </View>
      {results.status !== 'failed' && (
        <OfflineBanner updatedAt={results.updatedAt} style={styles.banner} />
      )}
      {results.status === 'ready' && !results.hasNextPageFailed && (
        <RefreshFailureBanner
          query={results}
          message={t('search.refreshFailed')}

          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  count: { flexGrow: 1, flexShrink: 1 },
  // Aligns the label, not the touch target, with the screen margin.
  reset: { marginEnd: -spacing.sm },
  banner: { marginBottom: spacing.md },
});
