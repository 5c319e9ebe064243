import type { QueryCacheKey } from '@reduxjs/toolkit/query';

import { api } from '../../services/api/api';
import { saveCache } from '../persistence/stored-cache';
import { signedOut } from '../slices/session-slice';
import type { AppStartListening } from '../types';

const SAVE_INTERVAL_MS = 1000;

export function registerCacheListeners(
  startListening: AppStartListening,
): void {
  let isSavePending = false;

  startListening({
    predicate: (_action, state, previousState) =>
      !isSavePending &&
      (state.api.queries !== previousState.api.queries ||
        state.seminarSummaries !== previousState.seminarSummaries),
    async effect(_action, { delay, dispatch }) {
      isSavePending = true;
      await delay(SAVE_INTERVAL_MS);
      isSavePending = false;
      await dispatch(saveCache());
    },
  });

  // The root reducer has removed the account's queries from the state. RTK Query must
  // forget their running requests too, or the next user's requests would join them.
  startListening({
    actionCreator: signedOut,
    effect(_action, { dispatch, getOriginalState, getState }) {
      const removedKeys = Object.keys(getOriginalState().api.queries).filter(
        key => !(key in getState().api.queries),
      );
      for (const queryCacheKey of removedKeys as QueryCacheKey[]) {
        dispatch(api.internalActions.removeQueryResult({ queryCacheKey }));
      }
    },
  });

  startListening({
    actionCreator: signedOut,
    effect: (_action, { dispatch }) => dispatch(saveCache()),
  });
}
