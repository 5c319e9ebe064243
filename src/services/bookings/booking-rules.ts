import { toBerlinDate } from '../../utils/berlin-time';
import type { Booking, BookingStatus, SeminarSummary } from '../api/types';
import { acceptsBookings, isOver } from '../catalogue/availability';

export function isFirmStatus(status: BookingStatus): boolean {
  return status === 'pendingConfirmation' || status === 'booked';
}

export function getLastUncancelledStatus(booking: Booking): BookingStatus {
  return booking.status === 'cancelled'
    ? (booking.statusBeforeCancellation ?? 'reserved')
    : booking.status;
}

export function isActive({ status }: Booking): boolean {
  return status !== 'cancelled' && status !== 'completed';
}

/** Returns whether the user may still edit, confirm or cancel `booking`. */
export function isChangeable(booking: Booking): boolean {
  return isActive(booking) && acceptsBookings(booking.seminar);
}

export function canBookNow(booking: Booking): boolean {
  return booking.status === 'reserved' && isChangeable(booking);
}

/** Returns the seminar's current booking, or else the one that was cancelled last. */
export function findSeminarBooking(
  bookings: Booking[],
  seminarId: string,
): Booking | undefined {
  const seminarBookings = bookings
    .filter(booking => booking.seminar.id === seminarId)
    .sort(
      (first, second) =>
        Date.parse(second.reservedAt) - Date.parse(first.reservedAt),
    );
  return (
    seminarBookings.find(booking => booking.status !== 'cancelled') ??
    seminarBookings[0]
  );
}

export function listOverlappingBookings(
  bookings: Booking[],
  seminar: SeminarSummary,
): Booking[] {
  return bookings.filter(
    booking =>
      isActive(booking) &&
      booking.seminar.id !== seminar.id &&
      Date.parse(booking.seminar.startAt) < Date.parse(seminar.endAt) &&
      Date.parse(seminar.startAt) < Date.parse(booking.seminar.endAt),
  );
}

/** Selects the wording of a cancellation, and whether the provider's terms apply. */
export function getCancellationKind(booking: Booking) {
  const status = getLastUncancelledStatus(booking);
  if (isFirmStatus(status)) {
    return 'firm';
  }
  return status === 'waitlisted' ? 'waitlist' : 'reservation';
}

/** The server sends the link only while the status is `booked`. */
export function canJoinOnline(
  booking: Booking,
): booking is Booking & { onlineLink: string } {
  return booking.onlineLink !== null && !isOver(booking.seminar);
}

export function needsOvernightStay(seminar: SeminarSummary): boolean {
  return (
    seminar.format === 'inPerson' &&
    toBerlinDate(seminar.startAt) !== toBerlinDate(seminar.endAt)
  );
}
