import type { SeminarSummary } from '../api/types';
import { getAvailability } from '../catalogue/availability';

/** The server's limit for one account. It applies on the phone too. */
export const MAX_WATCHLIST_SIZE = 500;

export function isPastOrCancelled(seminar: SeminarSummary): boolean {
  return ['past', 'cancelled'].includes(getAvailability(seminar));
}

/** Returns the current seminars soonest first, and the past or cancelled ones latest first. */
export function partitionWatchlist(seminars: readonly SeminarSummary[]) {
  const sortedSeminars = [...seminars].sort(
    (first, second) =>
      Date.parse(first.startAt) - Date.parse(second.startAt) ||
      (first.code < second.code ? -1 : 1),
  );
  return {
    current: sortedSeminars.filter(seminar => !isPastOrCancelled(seminar)),
    inactive: sortedSeminars.filter(isPastOrCancelled).reverse(),
  };
}
