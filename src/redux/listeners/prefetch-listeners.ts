import { isAnyOf } from '@reduxjs/toolkit';

import { isOfflineError } from '../../services/api/api-error';
import { selectMyBookings } from '../../services/api/bookings-api';
import { catalogueApi } from '../../services/api/catalogue-api';
import { isNewer } from '../../services/api/record-versions';
import { FETCH_ONCE } from '../../services/api/request-options';
import type { SeminarSummary } from '../../services/api/types';
import { isActive } from '../../services/bookings/booking-rules';
import { partitionWatchlist } from '../../services/watchlist/watchlist-rules';
import { watchlistSyncApi } from '../../services/watchlist/watchlist-sync';
import {
  selectWatchedSeminars,
  seminarWatched,
} from '../slices/watchlist-slice';
import type { AppStartListening, RootState } from '../types';

/** More details would not fit the offline cache, and would be fetched again at each start. */
const MAX_PREFETCH_COUNT = 100;

const { getSeminar } = catalogueApi.endpoints;

const isWatchlistRefreshed = isAnyOf(
  seminarWatched,
  watchlistSyncApi.endpoints.synchronizeWatchlist.matchFulfilled,
);

function selectSeminarsToPrefetch(state: RootState): SeminarSummary[] {
  return [
    ...selectMyBookings(state)
      .filter(isActive)
      .map(booking => booking.seminar),
    ...partitionWatchlist(selectWatchedSeminars(state)).current,
  ].slice(0, MAX_PREFETCH_COUNT);
}

function selectHasCurrentDetail(state: RootState, seminar: SeminarSummary) {
  const detail = getSeminar.select(seminar.id)(state).data;
  return detail !== undefined && !isNewer(seminar, detail);
}

/** Makes booked and watched seminars readable offline, one request at a time. */
export function registerPrefetchListeners(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (action, state, previousState) =>
      isWatchlistRefreshed(action) ||
      selectMyBookings(state) !== selectMyBookings(previousState),
    async effect(
      _action,
      { cancelActiveListeners, dispatch, getState, pause },
    ) {
      cancelActiveListeners();
      for (const seminar of selectSeminarsToPrefetch(getState())) {
        if (!selectHasCurrentDetail(getState(), seminar)) {
          const { error } = await pause(
            dispatch(getSeminar.initiate(seminar.id, FETCH_ONCE)),
          );
          if (isOfflineError(error)) {
            return;
          }
        }
      }
    },
  });
}
