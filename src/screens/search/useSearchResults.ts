import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { useServices } from '../../platform/ServicesProvider';
import { useAppSelector } from '../../redux/hooks';
import {
  selectSeminarIdByCode,
  selectSeminarSummary,
} from '../../redux/slices/seminar-summaries-slice';
import {
  useGetSeminarByCodeQuery,
  useSearchSeminarsInfiniteQuery,
} from '../../services/api/catalogue-api';
import type { SeminarPage, SeminarSummary } from '../../services/api/types';
import { extractSeminarCode } from '../../services/catalogue/seminar-code';
import type { SearchFilters } from '../../services/search/search-filters';

/**
 * - `loading`: `seminars` are those of the previous filters, if there were any.
 * - `failed`: nothing is known for these filters, and `seminars` is empty.
 * - `foundByCode`: `seminars` is the one seminar whose code was typed.
 */
type SearchStatus = 'loading' | 'failed' | 'ready' | 'foundByCode';

export type SearchResults = ReturnType<typeof useSearchResults>;

/** A seminar that moves between two page requests appears on both pages. */
function listUniqueSeminars(pages: SeminarPage[]): SeminarSummary[] {
  const seminars = pages.flatMap(page => page.items);
  return [...new Map(seminars.map(seminar => [seminar.id, seminar])).values()];
}

/** The search lists upcoming seminars only, whereas a code or a shared link also identifies a past one. */
function useCodeMatch(text: string) {
  const { apiBaseUrl } = useServices().configuration;
  const code = extractSeminarCode(text, apiBaseUrl);
  const { isFetching } = useGetSeminarByCodeQuery(code ?? skipToken);
  const codeMatch = useAppSelector(state => {
    const seminarId = code && selectSeminarIdByCode(state, code);
    return seminarId ? selectSeminarSummary(state, seminarId) : undefined;
  });
  return { codeMatch, isLookingUpCode: isFetching };
}

export function useSearchResults(filters: SearchFilters) {
  const query = useSearchSeminarsInfiniteQuery(filters);
  const { codeMatch, isLookingUpCode } = useCodeMatch(filters.text);
  const totalCount = query.currentData?.pages[0]?.totalCount ?? 0;

  function getStatus(): SearchStatus {
    if (codeMatch) {
      return 'foundByCode';
    }
    if (!query.currentData) {
      return query.error ? 'failed' : 'loading';
    }
    return totalCount === 0 && isLookingUpCode ? 'loading' : 'ready';
  }

  const status = getStatus();
  const pages = status === 'failed' ? undefined : query.data?.pages;
  const seminars = useMemo(
    () => (codeMatch ? [codeMatch] : listUniqueSeminars(pages ?? [])),
    [codeMatch, pages],
  );

  return {
    status,
    seminars,
    totalCount: codeMatch ? 1 : totalCount,
    hasNextPage: status === 'ready' && query.hasNextPage,
    hasNextPageFailed: query.isFetchNextPageError,
    isFetching: query.isFetching,
    error: query.error,
    updatedAt: query.fulfilledTimeStamp,
    fetchNextPage: query.fetchNextPage,
    refetch: query.refetch,
  };
}
