import type { Booking } from '../../services/api/types';
import {
  canBookNow,
  canJoinOnline,
  isChangeable,
} from '../../services/bookings/booking-rules';
import { toBerlinDate } from '../../utils/berlin-time';
import { AddToCalendarButton } from './actions/AddToCalendarButton';
import { BookNowButton } from './actions/BookNowButton';
import { CertificateButton } from './actions/CertificateButton';
import { JoinOnlineButton } from './actions/JoinOnlineButton';

interface BookingRowActionProps {
  booking: Booking;
  onBooked: (booking: Booking) => void;
}

/** The one button that a row offers in the booking's status, if any. */
export function BookingRowAction({ booking, onBooked }: BookingRowActionProps) {
  const hasFirstDayBegun =
    toBerlinDate(booking.seminar.startAt) <= toBerlinDate(Date.now());

  if (canBookNow(booking)) {
    return <BookNowButton booking={booking} onBooked={onBooked} isCompact />;
  }
  if (canJoinOnline(booking) && hasFirstDayBegun) {
    return <JoinOnlineButton onlineLink={booking.onlineLink} isCompact />;
  }
  if (booking.status === 'booked' && isChangeable(booking)) {
    return <AddToCalendarButton source={booking} variant="outline" />;
  }
  if (booking.status === 'completed') {
    return <CertificateButton booking={booking} variant="outline" isCompact />;
  }
  return null;
}
