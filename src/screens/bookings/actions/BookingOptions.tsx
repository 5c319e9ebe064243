import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '../../../components/sheets/MenuSheet';
import { useLiveSeminar } from '../../../hooks/useLiveSeminar';
import type { Booking } from '../../../services/api/types';
import {
  getCancellationKind,
  isChangeable,
} from '../../../services/bookings/booking-rules';
import { SeminarCaption } from '../SeminarCaption';
import { CancelBookingSheet } from './CancelBookingSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { useShareItems } from './useShareItems';

interface BookingOptionsProps {
  booking: Booking;
  onClosed: () => void;
}

/** The menu of a row in My Seminars, and the question that follows its cancel item. */
export function BookingOptions({ booking, onClosed }: BookingOptionsProps) {
  const { t } = useTranslation();
  const seminar = useLiveSeminar(booking.seminar);
  const shareItems = useShareItems(seminar);
  const addToCalendar = useAddToCalendar({ ...booking, seminar });
  const [isCancelling, setIsCancelling] = useState(false);

  if (isCancelling) {
    return <CancelBookingSheet booking={booking} onClosed={onClosed} />;
  }

  const calendarItem: MenuItem = {
    icon: CalendarPlus,
    label: t('seminar.calendar.add'),
    onSelect: addToCalendar,
  };
  const cancelItem: MenuItem = {
    icon: CalendarX,
    label: t(`bookings.cancel.${getCancellationKind(booking)}.action`),
    isDestructive: true,
    onSelect: () => setIsCancelling(true),
  };

  return (
    <MenuSheet
      title={seminar.code}
      items={[
        shareItems.send,
        calendarItem,
        ...(isChangeable(booking) ? [cancelItem] : []),
      ]}
      onClosed={selectedItem => !selectedItem?.isDestructive && onClosed()}
    >
      <SeminarCaption seminar={seminar} />
    </MenuSheet>
  );
}
