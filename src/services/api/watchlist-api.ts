import { api } from './api';
import type { Schemas, SeminarSummary } from './types';

type WatchItem = Schemas['WatchItemPublic'];

// Only `synchronizeWatchlist` calls these. They are all mutations, because the
// watchlist slice holds the results and the query cache does not.
export const watchlistApi = api.injectEndpoints({
  endpoints: build => ({
    fetchWatchlist: build.mutation<WatchItem[], void>({
      query: () => ({ url: '/watchlist' }),
    }),
    mergeWatchlist: build.mutation<WatchItem[], string[]>({
      query: seminarIds => ({
        method: 'POST',
        url: '/watchlist/merge',
        data: { seminarIds },
      }),
    }),
    removeWatchItem: build.mutation<void, string>({
      query: seminarId => ({
        method: 'DELETE',
        url: `/watchlist/${seminarId}`,
      }),
    }),
    lookUpSeminars: build.mutation<SeminarSummary[], string[]>({
      query: seminarIds => ({
        method: 'POST',
        url: '/watchlist/lookup',
        data: { seminarIds },
      }),
    }),
  }),
});
