import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../services/api/error-text';
import { ErrorState } from './ErrorState';

/** The part of a query's result that the loading and error states need. */
export interface QueryStatus {
  error?: unknown;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryPlaceholderProps {
  query: QueryStatus;
  /** Shown until `query` fails. */
  skeleton?: ReactNode;
  isCompact?: boolean;
}

/** Stands in for data that `query` has not delivered. */
export function QueryPlaceholder({
  query,
  skeleton,
  isCompact,
}: QueryPlaceholderProps) {
  const { t } = useTranslation();

  return query.error ? (
    <ErrorState
      message={getErrorText(query.error, t)}
      onRetry={query.refetch}
      isRetrying={query.isFetching}
      isCompact={isCompact}
    />
  ) : (
    skeleton
  );
}
