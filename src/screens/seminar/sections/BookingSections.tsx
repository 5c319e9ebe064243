import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../../components/states/Banner';
import { useProfile } from '../../../hooks/useAccountQueries';
import { useLanguage } from '../../../hooks/useLanguage';
import type { Booking } from '../../../services/api/types';
import { formatStatusHint } from '../../../services/bookings/booking-texts';
import { BookingDetailsSection } from '../../bookings/BookingDetailsSection';
import { NextStepsSection } from '../../bookings/steps/NextStepsSection';
import { MediaSection } from '../../media/MediaSection';
import { ParticipantsSection } from './ParticipantsSection';

/** The parts of the page that only the holder of `booking` sees. */
export function BookingSections({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { profile } = useProfile();

  if (booking.status === 'cancelled') {
    return (
      <Banner
        tone="neutral"
        icon={CircleX}
        message={formatStatusHint(booking, language, t)}
      />
    );
  }
  if (booking.status === 'completed') {
    return <MediaSection seminar={booking.seminar} />;
  }
  return (
    <>
      {profile && (
        <NextStepsSection booking={booking} userRole={profile.role} />
      )}
      <BookingDetailsSection booking={booking} />
      {booking.status === 'booked' && profile?.profileUnlocked && (
        <ParticipantsSection seminarId={booking.seminar.id} />
      )}
    </>
  );
}
