import {
  type SearchFilters,
  toSearchParameters,
} from '../search/search-filters';
import { api } from './api';
import type {
  Provider,
  SeminarDetail,
  SeminarPage,
  Topic,
  Venue,
} from './types';

export const catalogueApi = api.injectEndpoints({
  endpoints: build => ({
    getTopics: build.query<Topic[], void>({
      query: () => ({ url: '/topics' }),
      providesTags: ['PublicCache'],
    }),
    getVenues: build.query<Venue[], void>({
      query: () => ({ url: '/venues' }),
      providesTags: ['PublicCache'],
    }),
    getProvider: build.query<Provider, void>({
      query: () => ({ url: '/provider' }),
      providesTags: ['PublicCache'],
    }),
    // The argument is the cache key. It keeps a date preset unresolved, so that
    // the last results are also found on the next day.
    searchSeminars: build.infiniteQuery<
      SeminarPage,
      SearchFilters,
      string | null
    >({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({ queryArg, pageParam }) => ({
        url: '/seminars',
        params: { ...toSearchParameters(queryArg), cursor: pageParam },
      }),
      providesTags: ['PublicCache', 'Search'],
    }),
    getSeminar: build.query<SeminarDetail, string>({
      query: seminarId => ({
        url: `/seminars/${encodeURIComponent(seminarId)}`,
      }),
      providesTags: (_seminar, _error, id) => [
        'PublicCache',
        { type: 'Seminar', id },
      ],
    }),
    // A listener copies the result to `getSeminar`, which is the entry that is stored.
    getSeminarByCode: build.query<SeminarDetail, string>({
      query: code => ({
        url: `/seminars/by-code/${encodeURIComponent(code)}`,
      }),
    }),
  }),
});

export const {
  useGetTopicsQuery,
  useGetVenuesQuery,
  useGetProviderQuery,
  useSearchSeminarsInfiniteQuery,
  useGetSeminarQuery,
  useGetSeminarByCodeQuery,
} = catalogueApi;
