import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../components/sheets/ConfirmationSheet';
import { useSheetPresence } from '../../../components/sheets/useSheetPresence';
import { ErrorBanner } from '../../../components/states/ErrorBanner';
import { useToast } from '../../../components/states/Toast';
import { useCancelBookingMutation } from '../../../services/api/bookings-api';
import { getErrorText } from '../../../services/api/error-text';
import type { Booking } from '../../../services/api/types';
import {
  getCancellationKind,
  isChangeable,
} from '../../../services/bookings/booking-rules';
import { CancellationTerms } from '../CancellationTerms';

interface CancelBookingSheetProps {
  booking: Booking;
  onClosed: () => void;
}

export function CancelBookingSheet({
  booking,
  onClosed,
}: CancelBookingSheetProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const { close, ...presenceProps } = useSheetPresence(onClosed);
  const [cancelBooking, { isLoading, error }] = useCancelBookingMutation();
  const kind = getCancellationKind(booking);

  // The provider can cancel the booking while the question is open.
  const isObsolete = !isChangeable(booking) && !isLoading;
  const closeObsoleteSheet = useEffectEvent(close);
  useEffect(() => {
    if (isObsolete) {
      closeObsoleteSheet();
    }
  }, [isObsolete]);

  async function handleConfirm() {
    const result = await cancelBooking(booking.id);
    if (result.data) {
      close();
      showToast({ message: t(`bookings.cancel.${kind}.done`) });
    }
  }

  return (
    <ConfirmationSheet
      {...presenceProps}
      title={t(`bookings.cancel.${kind}.title`)}
      message={t(`bookings.cancel.${kind}.message`, {
        title: booking.seminar.title,
      })}
      confirmLabel={t(`bookings.cancel.${kind}.action`)}
      dismissLabel={t(`bookings.cancel.${kind}.keep`)}
      isLoading={isLoading}
      onConfirm={handleConfirm}
      onDismiss={close}
    >
      {kind === 'firm' && <CancellationTerms />}
      <ErrorBanner message={error && getErrorText(error, t)} />
    </ConfirmationSheet>
  );
}
