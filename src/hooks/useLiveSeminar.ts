import { useAppSelector } from '../redux/hooks';
import { selectNewestSeminar } from '../redux/slices/seminar-summaries-slice';
import type { SeminarSummary } from '../services/api/types';
import { useSeminarSubscription } from './useSeminarSubscription';

/** Returns the newest known version of `seminar`. Call it in the row, so that an event re-renders only that row. */
export function useLiveSeminar(seminar: SeminarSummary): SeminarSummary {
  // The list's own subscription covers only as many rows as the socket's limit allows.
  useSeminarSubscription([seminar.id]);
  return useAppSelector(state => selectNewestSeminar(state, seminar));
}
