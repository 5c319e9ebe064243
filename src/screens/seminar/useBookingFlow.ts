import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/states/Toast';
import { useMyBookings } from '../../hooks/useAccountQueries';
import { useIsSignedIn } from '../../hooks/useIsSignedIn';
import type { StackScreenProps } from '../../navigation/routes';
import { useAppSelector } from '../../redux/hooks';
import { selectUserId } from '../../redux/slices/session-slice';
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

/** The open sheet outlasts an expired session, but its note returns only to the user who typed it. */
function useSheetIntent() {
  const isFocused = useIsFocused();
  const userId = useAppSelector(selectUserId);
  const [sheet, setSheet] = useState<{
    intent: BookingIntent;
    userId: string | null;
  }>();
  const [wasFocused, setWasFocused] = useState(isFocused);

  // During rendering, because an effect would let the sheet appear for a frame.
  if (isFocused !== wasFocused) {
    setWasFocused(isFocused);
    if (isFocused && sheet?.userId !== userId) {
      setSheet(undefined);
    }
  }

  function setIntent(intent: BookingIntent | undefined) {
    setSheet(intent && { intent, userId });
  }

  return [sheet?.intent, setIntent] as const;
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
  const [intent, setIntent] = useSheetIntent();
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
