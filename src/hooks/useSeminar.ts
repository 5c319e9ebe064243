import { skipToken } from '@reduxjs/toolkit/query';

import type { StackParamList } from '../navigation/routes';
import { useAppSelector } from '../redux/hooks';
import {
  selectNewestSeminar,
  selectSeminarIdByCode,
  selectSeminarSummary,
} from '../redux/slices/seminar-summaries-slice';
import {
  useGetSeminarByCodeQuery,
  useGetSeminarQuery,
} from '../services/api/catalogue-api';
import { useSeminarSubscription } from './useSeminarSubscription';

/**
 * Loads a seminar by id or code and keeps it live. `summary` is there at once for
 * any seminar that was listed before, and is the newer source for the fields
 * that it shares with `detail`.
 */
export function useSeminar(reference: StackParamList['SeminarDetail']) {
  const knownId = useAppSelector(state =>
    'code' in reference
      ? selectSeminarIdByCode(state, reference.code)
      : reference.seminarId,
  );
  const codeQuery = useGetSeminarByCodeQuery(
    'code' in reference && !knownId ? reference.code : skipToken,
  );
  const seminarId = knownId ?? codeQuery.currentData?.id;
  const idQuery = useGetSeminarQuery(seminarId ?? skipToken);
  const {
    currentData: detail,
    error,
    isFetching,
    fulfilledTimeStamp,
    refetch,
  } = seminarId ? idQuery : codeQuery;

  const summary = useAppSelector(state => {
    if (detail) {
      return selectNewestSeminar(state, detail);
    }
    return seminarId ? selectSeminarSummary(state, seminarId) : undefined;
  });

  const alternativeIds = detail?.alternativeSeminars.map(({ id }) => id) ?? [];
  useSeminarSubscription(seminarId ? [seminarId, ...alternativeIds] : []);

  return { summary, detail, error, isFetching, fulfilledTimeStamp, refetch };
}
