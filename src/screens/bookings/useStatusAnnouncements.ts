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
    const previousById = new Map(
      previousBookings.current?.map(booking => [booking.id, booking]),
    );
    previousBookings.current = bookings;
    const messages = (bookings ?? [])
      .filter(({ id, status, waitlistPosition }) => {
        const previous = previousById.get(id);
        return (
          previous &&
          (previous.status !== status ||
            previous.waitlistPosition !== waitlistPosition)
        );
      })
      .map(booking => `${booking.seminar.title}: ${formatStatus(booking, t)}`);
    if (messages.length > 0 && navigation.isFocused()) {
      AccessibilityInfo.announceForAccessibility(messages.join('. '));
    }
  }, [bookings, navigation, t]);
}
