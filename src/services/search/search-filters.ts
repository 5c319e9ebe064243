import type { SeminarSearch, SeminarSummary } from '../api/types';
import { type DateRange, resolveDateRange } from './date-range';

/** The server's limit for `q`. */
export const MAX_SEARCH_TEXT_LENGTH = 100;

export interface SearchFilters {
  text: string;
  topicId: string | null;
  venueIds: string[];
  dateRange: DateRange | null;
  format: SeminarSummary['format'] | null;
}

export const emptyFilters: SearchFilters = {
  text: '',
  topicId: null,
  venueIds: [],
  dateRange: null,
  format: null,
};

export function hasActiveFilter({
  venueIds,
  ...scalarFilters
}: SearchFilters): boolean {
  return venueIds.length > 0 || Object.values(scalarFilters).some(Boolean);
}

/** Returns the query parameters of `GET /seminars`. axios omits those that are null or undefined. */
export function toSearchParameters(filters: SearchFilters): SeminarSearch {
  return {
    q: filters.text || undefined,
    topic: filters.topicId,
    venues: filters.venueIds,
    format: filters.format,
    ...resolveDateRange(filters.dateRange),
  };
}
