import { api } from './api';
import type { Schemas } from './types';

/** A message from the server. A "notification" is what the phone's system displays. */
export type Notice = Schemas['NotificationPublic'];

type NoticePage = Schemas['NotificationPage'];

export const notificationsApi = api.injectEndpoints({
  endpoints: build => ({
    getNotices: build.query<NoticePage, void>({
      query: () => ({ url: '/notifications' }),
      providesTags: ['AccountCache', 'Notices'],
    }),
    // A mutation, because a page after a cursor is consumed once and never cached.
    fetchNoticesAfter: build.mutation<NoticePage, number>({
      query: after => ({ url: '/notifications', params: { after } }),
      // A seminar that moves sends no `booking:updated`, but its reminders must move.
      invalidatesTags: page =>
        page?.items.length ? ['Bookings', 'Media', 'Notices'] : [],
    }),
  }),
});

export const { useGetNoticesQuery } = notificationsApi;
