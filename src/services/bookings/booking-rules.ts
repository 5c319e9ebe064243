import type { Booking, BookingStatus, SeminarSummary } from '../api/types';
import { acceptsBookings } from '../catalogue/availability';

export function isFirmStatus(status: BookingStatus): boolean {
  return status === 'pendingConfirmation' || status === 'booked';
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
export function getCancellationKind({ status }: Booking) {
  if (isFirmStatus(status)) {
    return 'firm';
  }
  return status === 'waitlisted' ? 'waitlist' : 'reservation';
}
