import { type Action, createAction } from '@reduxjs/toolkit';
import { type CombinedState, createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './base-query';

export type QueryCache = CombinedState<{}, string, 'api'>;

export const queryCacheRestored = createAction<QueryCache>(
  'queryCache/restored',
);

/**
 * Each domain adds its endpoints with `injectEndpoints`. A query opts in to
 * offline use by providing one of these tags, also when it fails:
 *
 * - `PublicCache`: stored on the phone, and kept after signing out.
 * - `AccountCache`: stored on the phone until signing out.
 *
 * Any other result stays in memory only, and is dropped on signing out.
 */
export const api = createApi({
  baseQuery,
  tagTypes: [
    'PublicCache',
    'AccountCache',
    'Bookings',
    'Media',
    'Notices',
    'Participants',
    'Profile',
    'Search',
    'Seminar',
    'Weather',
  ],
  // Cached data shows at once, and is revalidated in the background.
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  // The default delays every invalidation until the slowest running request ends.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: (action: Action) =>
    queryCacheRestored.match(action) ? action.payload : undefined,
  endpoints: () => ({}),
});
