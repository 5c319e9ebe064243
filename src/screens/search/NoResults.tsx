import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';

import { SeminarListSkeleton } from '../../components/cards/SeminarListSkeleton';
import { EmptyState } from '../../components/states/EmptyState';
import { ErrorState } from '../../components/states/ErrorState';
import { useAppDispatch } from '../../redux/hooks';
import { filtersReset } from '../../redux/slices/search-slice';
import { isOfflineError } from '../../services/api/api-error';
import { getErrorText } from '../../services/api/error-text';
import {
  hasActiveFilter,
  type SearchFilters,
} from '../../services/search/search-filters';
import type { SearchResults } from './useSearchResults';

interface NoResultsProps {
  filters: SearchFilters;
  results: SearchResults;
}

/** Takes the place of the cards while loading, after a failure and when nothing matches. */
export function NoResults({ filters, results }: NoResultsProps) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  if (results.status === 'loading') {
    return <SeminarListSkeleton />;
  }

  if (results.status === 'failed') {
    const isOffline = isOfflineError(results.error);
    return (
      <ErrorState
        isCompact
        title={isOffline ? t('errors.offline') : undefined}
        message={
          isOffline
            ? t('search.offlineMessage')
            : getErrorText(results.error, t)
        }
        isRetrying={results.isFetching}
        onRetry={results.refetch}
      />
    );
  }

  if (!hasActiveFilter(filters)) {
    return (
      <EmptyState
        isCompact
        icon={CalendarSearch}
        title={t('search.emptyCatalogue.title')}
        message={t('search.emptyCatalogue.message')}
        action={{
          label: t('search.emptyCatalogue.action'),
          onPress: results.refetch,
          isLoading: results.isFetching,
        }}
      />
    );
  }

  const isOnlineAtVenue =
    filters.format === 'online' && filters.venueIds.length > 0;
  return (
    <EmptyState
      isCompact
      icon={SearchX}
      title={t('search.noMatch.title')}
      message={t(
        isOnlineAtVenue
          ? 'search.noMatch.onlineMessage'
          : 'search.noMatch.message',
      )}
      action={{
        label: t('search.noMatch.action'),
        onPress: () => dispatch(filtersReset()),
      }}
    />
  );
}
