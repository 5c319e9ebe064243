import { api } from './api';
import type { ApiError } from './api-error';
import { upsertBooking } from './booking-merge';
import type { Booking, Schemas } from './types';

type ApiRootState = Parameters<typeof api.util.selectInvalidatedBy>[0];

/** After a failure only the server knows what is true: the write may have succeeded and its response been lost. */
function invalidateOnError(_booking: unknown, error: ApiError | undefined) {
  return error ? (['Bookings'] as const) : [];
}

/** A listener writes each mutation's result to `getMyBookings`. */
export const bookingsApi = api.injectEndpoints({
  endpoints: build => ({
    getMyBookings: build.query<Booking[], void>({
      async queryFn(_argument, { getState }, _options, sendRequest) {
        const bookingsAtStart = selectMyBookings(getState() as ApiRootState);
        const { data, error } = await sendRequest({ url: '/bookings/mine' });
        if (error) {
          return { error };
        }
        // An event or a mutation may have overtaken the response.
        const updates = selectMyBookings(getState() as ApiRootState).filter(
          booking => !bookingsAtStart.includes(booking),
        );
        return { data: updates.reduce(upsertBooking, data as Booking[]) };
      },
      providesTags: ['AccountCache', 'Bookings'],
    }),
    createBooking: build.mutation<Booking, Schemas['BookingCreate']>({
      query: data => ({ method: 'POST', url: '/bookings', data }),
      invalidatesTags: invalidateOnError,
    }),
    confirmBooking: build.mutation<Booking, string>({
      query: bookingId => ({
        method: 'POST',
        url: `/bookings/${bookingId}/confirm`,
      }),
      invalidatesTags: invalidateOnError,
    }),
    cancelBooking: build.mutation<Booking, string>({
      query: bookingId => ({
        method: 'POST',
        url: `/bookings/${bookingId}/cancel`,
      }),
      invalidatesTags: invalidateOnError,
    }),
    updateBooking: build.mutation<
      Booking,
      { bookingId: string; changes: Schemas['BookingUpdate'] }
    >({
      query: ({ bookingId, changes }) => ({
        method: 'PATCH',
        url: `/bookings/${bookingId}`,
        data: changes,
      }),
      invalidatesTags: invalidateOnError,
    }),
  }),
});

const NO_BOOKINGS: Booking[] = [];
const selectMyBookingsQuery = bookingsApi.endpoints.getMyBookings.select();

/** Empty when signed out, and until the first response. */
export function selectMyBookings(state: ApiRootState): Booking[] {
  return selectMyBookingsQuery(state).data ?? NO_BOOKINGS;
}

export const {
  useGetMyBookingsQuery,
  useCreateBookingMutation,
  useConfirmBookingMutation,
  useCancelBookingMutation,
  useUpdateBookingMutation,
} = bookingsApi;
