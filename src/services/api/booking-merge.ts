import { isNewer } from './record-versions';
import type { Booking } from './types';

/** Returns `bookings` with `update` applied, unless a newer version is listed. Other rows keep their identity. */
export function upsertBooking(bookings: Booking[], update: Booking): Booking[] {
  const listedBooking = bookings.find(({ id }) => id === update.id);
  if (!listedBooking) {
    return [...bookings, update];
  }
  if (isNewer(listedBooking, update)) {
    return bookings;
  }
  const seminar = isNewer(listedBooking.seminar, update.seminar)
    ? listedBooking.seminar
    : update.seminar;
  return bookings.map(booking =>
    booking === listedBooking ? { ...update, seminar } : booking,
  );
}
