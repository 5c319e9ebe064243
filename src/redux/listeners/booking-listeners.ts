import { isAnyOf } from '@reduxjs/toolkit';

import { upsertBooking } from '../../services/api/booking-merge';
import { bookingsApi } from '../../services/api/bookings-api';
import type { Booking } from '../../services/api/types';
import { bookingUpdated } from '../../services/realtime/realtime-actions';
import { seminarsReceived } from '../slices/seminar-summaries-slice';
import type { AppStartListening, AppThunk } from '../types';

const {
  getMyBookings,
  createBooking,
  confirmBooking,
  cancelBooking,
  updateBooking,
} = bookingsApi.endpoints;

const isBookingReceived = isAnyOf(
  bookingUpdated,
  createBooking.matchFulfilled,
  confirmBooking.matchFulfilled,
  cancelBooking.matchFulfilled,
  updateBooking.matchFulfilled,
);

function cacheBooking(booking: Booking): AppThunk {
  return (dispatch, getState) => {
    dispatch(seminarsReceived([booking.seminar]));
    const bookings = getMyBookings.select()(getState()).data;
    if (bookings) {
      dispatch(
        bookingsApi.util.updateQueryData('getMyBookings', undefined, () =>
          upsertBooking(bookings, booking),
        ),
      );
    } else {
      // The first response is still under way, and may predate this change.
      dispatch(bookingsApi.util.invalidateTags(['Bookings']));
    }
  };
}

export function registerBookingListeners(
  startListening: AppStartListening,
): void {
  startListening({
    matcher: isBookingReceived,
    effect: ({ payload }, { dispatch }) =>
      dispatch(cacheBooking(payload as Booking)),
  });

  startListening({
    matcher: getMyBookings.matchFulfilled,
    effect({ payload: bookings }, { dispatch }) {
      dispatch(seminarsReceived(bookings.map(booking => booking.seminar)));
    },
  });
}
