import type { Booking } from '../api/types';
import { getLastUncancelledStatus, isFirmStatus } from './booking-rules';

export const segments = ['reserved', 'booked', 'completed'] as const;

export type Segment = (typeof segments)[number];

/** A cancelled booking stays in the segment that it was in. */
export function getSegment(booking: Booking): Segment {
  const status = getLastUncancelledStatus(booking);
  if (status === 'completed') {
    return 'completed';
  }
  return isFirmStatus(status) ? 'booked' : 'reserved';
}

function isCancelled(booking: Booking): boolean {
  return booking.status === 'cancelled';
}

/** Lists the next seminar first, or the latest for `completed`. Cancelled bookings come last. */
export function listSegmentBookings(
  bookings: Booking[],
  segment: Segment,
): Booking[] {
  const direction = segment === 'completed' ? -1 : 1;
  return bookings
    .filter(booking => getSegment(booking) === segment)
    .sort(
      (first, second) =>
        Number(isCancelled(first)) - Number(isCancelled(second)) ||
        direction *
          (Date.parse(first.seminar.startAt) -
            Date.parse(second.seminar.startAt)) ||
        first.id.localeCompare(second.id),
    );
}

/** Cancelled bookings do not count. */
export function countSegmentBookings(
  bookings: Booking[],
  segment: Segment,
): number {
  return bookings.filter(
    booking => !isCancelled(booking) && getSegment(booking) === segment,
  ).length;
}

/** Returns the first segment with something to show. */
export function getInitialSegment(bookings: Booking[]): Segment {
  return (
    segments.find(segment => countSegmentBookings(bookings, segment) > 0) ??
    (bookings[0] ? getSegment(bookings[0]) : 'reserved')
  );
}
