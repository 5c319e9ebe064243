import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/states/Toast';
import { useMyBookings } from '../../hooks/useAccountQueries';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { StackScreenProps } from '../../navigation/routes';
import { getSegment } from '../../services/bookings/segments';
import type {
  BookingIntent,
  BookingSheetResult,
} from '../bookings/forms/BookingSheet';

interface BookingFlowOptions {
  hasBooking: boolean;
  /** Brings the user's existing booking into view. */
  onShowBooking: () => void;
}

/** Leads from Reserve or Book through signing in and the Booking Sheet to My Seminars. */
export function useBookingFlow({
  hasBooking,
  onShowBooking,
}: BookingFlowOptions) {
  const { t } = useTranslation();
  const showToast = useToast();
  const navigation =
    useNavigation<StackScreenProps<'SeminarDetail'>['navigation']>();
  const isFocused = useIsFocused();
  const isSignedIn = useIsSignedIn();
  const { bookings, error } = useMyBookings();
  const [intent, setIntent] = useState<BookingIntent>();
  const [intentBeforeSignIn, setIntentBeforeSignIn] = useState<BookingIntent>();
  const isAwaitingBookings = isSignedIn && !bookings && !error;

  function showExistingBooking() {
    showToast({ message: t('errors.codes.duplicate_booking') });
    onShowBooking();
  }

  const resumeAfterSignIn = useEffectEvent(() => {
    setIntentBeforeSignIn(undefined);
    if (!intentBeforeSignIn || !isSignedIn) {
      return;
    }
    if (hasBooking) {
      showExistingBooking();
    } else {
      setIntent(intentBeforeSignIn);
    }
  });

  useEffect(() => {
    if (isFocused && !isAwaitingBookings) {
      resumeAfterSignIn();
    }
  }, [isFocused, isAwaitingBookings]);

  function startBooking(chosenIntent: BookingIntent) {
    if (isSignedIn) {
      setIntent(chosenIntent);
    } else {
      setIntentBeforeSignIn(chosenIntent);
      navigation.navigate('SignIn');
    }
  }

  function finishBooking(result: BookingSheetResult) {
    setIntent(undefined);
    if (result === 'duplicate') {
      showExistingBooking();
    } else if (result !== 'dismissed') {
      const { id, status } = result;
      const outcome =
        status === 'reserved' || status === 'waitlisted' ? status : 'firm';
      showToast({ message: t(`bookings.created.${outcome}`) });
      navigation.popTo('Tabs', {
        screen: 'MySeminars',
        params: { segment: getSegment(result), bookingId: id },
      });
    }
  }

  return { intent, startBooking, finishBooking };
}
