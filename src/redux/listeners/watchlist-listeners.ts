import { isAnyOf } from '@reduxjs/toolkit';

import { FETCH_ONCE } from '../../services/api/request-options';
import { watchlistSyncApi } from '../../services/watchlist/watchlist-sync';
import { appStarted, resyncRequested } from '../lifecycle-actions';
import { selectIsSignedIn, signedIn } from '../slices/session-slice';
import { seminarUnwatched, seminarWatched } from '../slices/watchlist-slice';
import type { AppStartListening, RootState } from '../types';

const { synchronizeWatchlist } = watchlistSyncApi.endpoints;

const isRefreshTrigger = isAnyOf(appStarted, signedIn, resyncRequested);
const isWatchlistChange = isAnyOf(seminarWatched, seminarUnwatched);

function selectIsSynchronizing(state: RootState): boolean {
  return synchronizeWatchlist.select()(state).isLoading;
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
      dispatch(synchronizeWatchlist.initiate(undefined, FETCH_ONCE));
    },
  });
}
