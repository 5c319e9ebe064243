import { useAppSelector } from '../redux/hooks';
import { selectNewestSeminar } from '../redux/slices/seminar-summaries-slice';
import type { SeminarSummary } from '../services/api/types';

/** Returns the newest known version of `seminar`. Call it in the row, so that an event re-renders only that row. */
export function useLiveSeminar(seminar: SeminarSummary): SeminarSummary {
  return useAppSelector(state => selectNewestSeminar(state, seminar));
}
