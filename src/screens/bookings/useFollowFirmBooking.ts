import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import type { Booking } from '../../services/api/types';
import { getSegment } from '../../services/bookings/segments';

/**
 * Calls `showBooking` when a reservation becomes firm while another screen has the focus,
 * so that the user does not return to a segment from which it has gone.
 */
export function useFollowFirmBooking(
  bookings: Booking[],
  showBooking: (booking: Booking) => void,
): void {
  const navigation = useNavigation();
  const previousBookings = useRef(bookings);

  useEffect(() => {
    const reservedIds = previousBookings.current
      .filter(booking => getSegment(booking) === 'reserved')
      .map(booking => booking.id);
    previousBookings.current = bookings;
    const firmBooking = bookings.find(
      booking =>
        getSegment(booking) === 'booked' && reservedIds.includes(booking.id),
    );
    if (firmBooking && !navigation.isFocused()) {
      showBooking(firmBooking);
    }
  }, [bookings, navigation, showBooking]);
}
