import { useTranslation } from 'react-i18next';

import { ErrorState } from '../../../components/states/ErrorState';
import { Skeleton, SkeletonBlock } from '../../../components/states/Skeleton';
import { getErrorText } from '../../../services/api/error-text';
import { sizes } from '../../../themes/metrics';

const SKELETON_ROW_COUNT = 5;

interface OptionsPlaceholderProps {
  query: { error?: unknown; isFetching: boolean; refetch: () => void };
}

/** Fills a sheet whose options are still loading or failed to load. */
export function OptionsPlaceholder({ query }: OptionsPlaceholderProps) {
  const { t } = useTranslation();

  return query.error ? (
    <ErrorState
      isCompact
      message={getErrorText(query.error, t)}
      isRetrying={query.isFetching}
      onRetry={query.refetch}
    />
  ) : (
    <Skeleton>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <SkeletonBlock key={index} width="100%" height={sizes.touchTarget} />
      ))}
    </Skeleton>
  );
}
