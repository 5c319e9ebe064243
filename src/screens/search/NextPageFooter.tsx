import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { ErrorBanner } from '../../components/states/ErrorBanner';
import { getErrorText } from '../../services/api/error-text';
import { screenMargin, spacing } from '../../themes/metrics';
import type { SearchResults } from './useSearchResults';

/** The next page loads by itself. The button shows its progress, and repeats a request that failed. */
export function NextPageFooter({ results }: { results: SearchResults }) {
  const { t } = useTranslation();

  if (!results.hasNextPage) {
    return null;
  }

  return (
    <View style={styles.footer}>
      {results.hasNextPageFailed && (
        <ErrorBanner message={getErrorText(results.error, t)} />
      )}
      <Button
        variant="muted"
        label={t(
          results.hasNextPageFailed ? 'common.retry' : 'search.showMore',
        )}
        isLoading={results.isFetching}
        onPress={() => results.fetchNextPage()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingBottom: spacing.lg,
  },
});
