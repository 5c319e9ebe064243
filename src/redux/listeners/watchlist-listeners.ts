import { isAnyOf } from '@reduxjs/toolkit';

import { isOfflineError } from '../../services/api/api-error';
import { catalogueApi } from '../../services/api/catalogue-api';
import { isNewer } from '../../services/api/record-versions';
import type { SeminarSummary } from '../../services/api/types';
import { partitionWatchlist } from '../../services/watchlist/watchlist-rules';
import { watchlistSyncApi } from '../../services/watchlist/watchlist-sync';
import { appStarted, resyncRequested } from '../lifecycle-actions';
import { selectIsSignedIn, signedIn } from '../slices/session-slice';
import {
  selectWatchedSeminars,
  seminarUnwatched,
  seminarWatched,
} from '../slices/watchlist-slice';
import type { AppStartListening, RootState } from '../types';

/** More details would not fit the offline cache, and would be fetched again at each start. */
const MAX_PREFETCH_COUNT = 100;

const BACKGROUND_FETCH = { subscribe: false, forceRefetch: true };

const { getSeminar } = catalogueApi.endpoints;
const { synchronizeWatchlist } = watchlistSyncApi.endpoints;

const isRefreshTrigger = isAnyOf(appStarted, signedIn, resyncRequested);
const isWatchlistChange = isAnyOf(seminarWatched, seminarUnwatched);

function selectIsSynchronizing(state: RootState): boolean {
  return synchronizeWatchlist.select()(state).isLoading;
}

function selectHasCurrentDetail(state: RootState, seminar: SeminarSummary) {
  const detail = getSeminar.select(seminar.id)(state).data;
  return detail !== undefined && !isNewer(seminar, detail);
}

export function registerWatchlistListeners(
  startListening: AppStartListening,
): void {
  startListening({
    predicate: (action, state) =>
      isRefreshTrigger(action) ||
      (isWatchlistChange(action) && selectIsSignedIn(state)),
    async effect(
      _action,
      { cancelActiveListeners, condition, dispatch, getState },
    ) {
      cancelActiveListeners();
      // A running synchronization may have read the pending changes before this action.
      if (selectIsSynchronizing(getState())) {
        await condition((_nextAction, state) => !selectIsSynchronizing(state));
      }
      dispatch(synchronizeWatchlist.initiate(undefined, BACKGROUND_FETCH));
    },
  });

  // Makes watched seminars readable offline, one request at a time.
  startListening({
    matcher: isAnyOf(seminarWatched, synchronizeWatchlist.matchFulfilled),
    async effect(
      _action,
      { cancelActiveListeners, dispatch, getState, pause },
    ) {
      cancelActiveListeners();
      const { current } = partitionWatchlist(selectWatchedSeminars(getState()));
      for (const seminar of current.slice(0, MAX_PREFETCH_COUNT)) {
        if (!selectHasCurrentDetail(getState(), seminar)) {
          const { error } = await pause(
            dispatch(getSeminar.initiate(seminar.id, BACKGROUND_FETCH)),
          );
          if (isOfflineError(error)) {
            return;
          }
        }
      }
    },
  });
}
