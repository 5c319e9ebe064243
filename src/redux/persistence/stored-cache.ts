import { QueryStatus } from '@reduxjs/toolkit/query';

import { type QueryCache, queryCacheRestored } from '../../services/api/api';
import type { SeminarSummary } from '../../services/api/types';
import { seminarsReceived } from '../slices/seminar-summaries-slice';
import { selectUserId } from '../slices/session-slice';
import type { AppThunk, RootState } from '../types';
import {
  filterCache,
  removeAccountData,
  selectRetainedKeys,
} from './cache-retention';

export const CACHE_KEY = 'cache';

/** Raise it when a stored response changes shape. The cache of another version is fetched anew. */
const CACHE_VERSION = 1;

interface StoredCache {
  version: number;
  userId: string | null;
  queryCache: QueryCache;
  seminarSummaries: SeminarSummary[];
}

function selectStoredCache(state: RootState): StoredCache {
  const retainedKeys = selectRetainedKeys(state);
  const cache = filterCache<QueryCache>(state.api, key =>
    retainedKeys.has(key),
  );
  // A query that is refetching, or whose refetch failed, is stored as its last success.
  const fulfilledEntries = Object.entries(cache.queries).map(([key, entry]) => [
    key,
    { ...entry, status: QueryStatus.fulfilled, error: undefined },
  ]);
  return {
    version: CACHE_VERSION,
    userId: selectUserId(state),
    queryCache: {
      ...cache,
      queries: Object.fromEntries(fulfilledEntries),
      // RTK Query rebuilds the index of tags from the keys.
      provided: { keys: cache.provided.keys, tags: {} },
    },
    seminarSummaries: Object.values(state.seminarSummaries),
  };
}

export function saveCache(): AppThunk<Promise<void>> {
  return (_dispatch, getState, { services }) =>
    services.storage.setItem(
      CACHE_KEY,
      JSON.stringify(selectStoredCache(getState())),
    );
}

/** Discards a corrupt cache, which holds nothing that the server does not have. */
export function restoreCache(serializedCache: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    try {
      const { version, userId, queryCache, seminarSummaries }: StoredCache =
        JSON.parse(serializedCache);
      if (version === CACHE_VERSION) {
        const isOwnCache = userId === selectUserId(getState());
        dispatch(seminarsReceived(seminarSummaries));
        dispatch(
          queryCacheRestored(
            isOwnCache ? queryCache : removeAccountData(queryCache),
          ),
        );
      }
    } catch {
      await services.storage.removeItem(CACHE_KEY);
    }
  };
}
