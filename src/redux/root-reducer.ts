import { combineSlices, type UnknownAction } from '@reduxjs/toolkit';

import { api } from '../services/api/api';
import {
  removeAccountData,
  selectRetainedKeys,
} from './persistence/cache-retention';
import { connectivitySlice } from './slices/connectivity-slice';
import { notificationsSlice } from './slices/notifications-slice';
import { searchSlice } from './slices/search-slice';
import { seminarSummariesSlice } from './slices/seminar-summaries-slice';
import { sessionSlice, signedOut } from './slices/session-slice';
import { settingsSlice } from './slices/settings-slice';
import { watchlistSlice } from './slices/watchlist-slice';

const sliceReducer = combineSlices(
  api,
  connectivitySlice,
  notificationsSlice,
  searchSlice,
  seminarSummariesSlice,
  sessionSlice,
  settingsSlice,
  watchlistSlice,
);

type State = ReturnType<typeof sliceReducer>;

export function rootReducer(
  state: State | undefined,
  action: UnknownAction,
): State {
  // RTK Query removes an unused query after a minute, and on each reconnect or
  // invalidation. Those that must stay readable offline are exempt.
  if (
    state &&
    api.internalActions.removeQueryResult.match(action) &&
    selectRetainedKeys(state).has(action.payload.queryCacheKey)
  ) {
    return state;
  }
  const nextState = sliceReducer(state, action);
  return signedOut.match(action)
    ? { ...nextState, api: removeAccountData(nextState.api) }
    : nextState;
}
