import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../../components/buttons/Button';
import { useToast } from '../../../components/states/Toast';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useConfirmBookingMutation } from '../../../services/api/bookings-api';
import { getErrorText } from '../../../services/api/error-text';
import type { Booking } from '../../../services/api/types';

interface BookNowButtonProps extends Pick<ButtonProps, 'isCompact' | 'style'> {
  booking: Booking;
  onBooked?: (booking: Booking) => void;
}

/** Turns a reservation into a firm booking with one tap. */
export function BookNowButton({
  booking,
  onBooked,
  ...buttonProps
}: BookNowButtonProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const isOffline = useIsOffline();
  const [confirmBooking, { isLoading }] = useConfirmBookingMutation();

  async function handlePress() {
    const { data: firmBooking, error } = await confirmBooking(booking.id);
    if (firmBooking) {
      showToast({ message: t('bookings.created.firm') });
      onBooked?.(firmBooking);
    } else {
      showToast({ message: getErrorText(error, t) });
    }
  }

  return (
    <Button
      {...buttonProps}
      label={t('bookings.bookNow')}
      accessibilityLabel={`${t('bookings.bookNow')}: ${booking.seminar.code}`}
      isDisabled={isOffline}
      isLoading={isLoading}
      onPress={handlePress}
    />
  );
}
