import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { Booking } from '../../services/api/types';
import { formatStatus } from '../../services/bookings/booking-texts';

/** Tells screen reader users of each change of status or waitlist position while the screen has focus. */
export function useStatusAnnouncements(bookings: Booking[] | undefined): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const previousBookings = useRef(bookings);

  useEffect(() => {
    const previousStatuses = new Map(
      previousBookings.current?.map(booking => [
        booking.id,
        formatStatus(booking, t),
      ]),
    );
    previousBookings.current = bookings;
    const messages = (bookings ?? []).flatMap(booking => {
      const status = formatStatus(booking, t);
      const previousStatus = previousStatuses.get(booking.id) ?? status;
      return status === previousStatus
        ? []
        : [`${booking.seminar.title}: ${status}`];
    });
    if (messages.length > 0 && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(messages.join('. '));
    }
  }, [bookings, navigation, t]);
}
