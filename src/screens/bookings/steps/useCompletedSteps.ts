import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/states/Toast';
import { useUpdateBookingMutation } from '../../../services/api/bookings-api';
import { getErrorText } from '../../../services/api/error-text';
import type { Booking } from '../../../services/api/types';
import {
  type BookingStep,
  toggleStep,
} from '../../../services/bookings/next-steps';

/** A tick shows at once, and is taken back with a message when the server does not store it. */
export function useCompletedSteps(booking: Booking) {
  const { t } = useTranslation();
  const showToast = useToast();
  const [updateBooking, { isLoading, originalArgs }] =
    useUpdateBookingMutation();
  const unsavedSteps = isLoading
    ? originalArgs?.changes.completedSteps
    : undefined;
  const completedSteps = unsavedSteps ?? booking.completedSteps;

  async function toggleCompletedStep(step: BookingStep) {
    const { error } = await updateBooking({
      bookingId: booking.id,
      changes: { completedSteps: toggleStep(completedSteps, step) },
    });
    if (error) {
      showToast({ message: getErrorText(error, t) });
    }
  }

  return { completedSteps, toggleCompletedStep };
}
