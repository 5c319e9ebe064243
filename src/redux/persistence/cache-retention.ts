import { createSelector } from '@reduxjs/toolkit';

import { selectMyBookings } from '../../services/api/bookings-api';
import type { QueryCache } from '../../services/api/api';
import { selectWatchedSeminars } from '../slices/watchlist-slice';
import type { RootState } from '../types';

type CacheEntry = NonNullable<QueryCache['queries'][string]>;

/** Keeps everything that the app stores under 2 MB. */
const MAX_CACHE_LENGTH = 1_000_000;
const MAX_SEARCH_COUNT = 5;

// An entry is immutable, so it is serialised for measuring only once.
const lengthByEntry = new WeakMap<CacheEntry, number>();

function measureEntry(entry: CacheEntry): number {
  const length = lengthByEntry.get(entry) ?? JSON.stringify(entry).length;
  lengthByEntry.set(entry, length);
  return length;
}

function hasTag(cache: QueryCache, key: string, type: string): boolean {
  const tagsByKey: Partial<Record<string, { type: string }[]>> =
    cache.provided.keys;
  return tagsByKey[key]?.some(tag => tag.type === type) ?? false;
}

const selectPinnedSeminarIds = createSelector(
  [selectMyBookings, selectWatchedSeminars],
  (bookings, watchedSeminars) =>
    new Set<unknown>(
      [...bookings.map(booking => booking.seminar), ...watchedSeminars].map(
        seminar => seminar.id,
      ),
    ),
);

function listOfflineEntriesNewestFirst(cache: QueryCache) {
  return Object.entries(cache.queries)
    .flatMap(([key, entry]) =>
      entry?.fulfilledTimeStamp !== undefined &&
      (hasTag(cache, key, 'PublicCache') || hasTag(cache, key, 'AccountCache'))
        ? [{ key, entry, fetchedAt: entry.fulfilledTimeStamp }]
        : [],
    )
    .sort((first, second) => second.fetchedAt - first.fetchedAt);
}

/**
 * Returns the keys of the queries that stay readable offline. The size limit is
 * spent in this order: queries without an argument, the last searches, queries
 * whose argument is a booked or watched seminar, and the rest, newest first.
 */
function listRetainedKeys(
  cache: QueryCache,
  pinnedSeminarIds: Set<unknown>,
): Set<string> {
  const entries = listOfflineEntriesNewestFirst(cache);
  const isSearch = ({ key }: { key: string }) => hasTag(cache, key, 'Search');
  const entriesByPriority = new Set([
    ...entries.filter(({ entry }) => entry.originalArgs === undefined),
    ...entries.filter(isSearch).slice(0, MAX_SEARCH_COUNT),
    ...entries.filter(({ entry }) => pinnedSeminarIds.has(entry.originalArgs)),
    ...entries.filter(item => !isSearch(item)),
  ]);

  const retainedKeys = new Set<string>();
  let remainingLength = MAX_CACHE_LENGTH;
  for (const { key, entry } of entriesByPriority) {
    if (measureEntry(entry) <= remainingLength) {
      remainingLength -= measureEntry(entry);
      retainedKeys.add(key);
    }
  }
  return retainedKeys;
}

/** Memoised, because a resync asks once for each cached query. */
export const selectRetainedKeys: (state: RootState) => Set<string> =
  createSelector(
    [(state: RootState) => state.api, selectPinnedSeminarIds],
    listRetainedKeys,
  );

/** Returns `cache` with only the queries whose key passes `isKept`, and without mutations. */
export function filterCache<Cache extends QueryCache>(
  cache: Cache,
  isKept: (key: string) => boolean,
): Cache {
  const filterByKey = <Value>(record: Record<string, Value>) =>
    Object.fromEntries(Object.entries(record).filter(([key]) => isKept(key)));
  return {
    ...cache,
    queries: filterByKey(cache.queries),
    provided: { ...cache.provided, keys: filterByKey(cache.provided.keys) },
    mutations: {},
  };
}

export function removeAccountData<Cache extends QueryCache>(
  cache: Cache,
): Cache {
  return filterCache(cache, key => hasTag(cache, key, 'PublicCache'));
}
