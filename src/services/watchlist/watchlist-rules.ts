import type { SeminarSummary } from '../api/types';
import { isOver } from '../catalogue/availability';

/** The server's limit for one account. It applies on the phone too. */
export const MAX_WATCHLIST_SIZE = 500;

/** Returns the current seminars soonest first, and the past or cancelled ones latest first. */
export function partitionWatchlist(seminars: readonly SeminarSummary[]) {
  const sortedSeminars = [...seminars].sort(
    (first, second) =>
      Date.parse(first.startAt) - Date.parse(second.startAt) ||
      (first.code < second.code ? -1 : 1),
  );
  return {
    current: sortedSeminars.filter(seminar => !isOver(seminar)),
    inactive: sortedSeminars.filter(isOver).reverse(),
  };
}
