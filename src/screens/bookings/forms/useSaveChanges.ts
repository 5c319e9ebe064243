import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/states/Toast';
import { useUpdateBookingMutation } from '../../../services/api/bookings-api';
import type { Schemas } from '../../../services/api/types';

/** Returns a form's submit handler, which sends only the changed fields. */
export function useSaveChanges(bookingId: string) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateBooking] = useUpdateBookingMutation();

  return async (_values: unknown, changes: Schemas['BookingUpdate']) => {
    await updateBooking({ bookingId, changes }).unwrap();
    showToast({ message: t('bookings.form.saved') });
  };
}
