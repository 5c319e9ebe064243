import { useProfile } from '../../../hooks/useAccountQueries';
import type { Booking } from '../../../services/api/types';
import { BookingDetailsSection } from '../../bookings/BookingDetailsSection';
import { NextStepsSection } from '../../bookings/steps/NextStepsSection';
import { MediaSection } from '../../media/MediaSection';
import { ParticipantsSection } from './ParticipantsSection';

/** The parts of the page for an active or completed booking. */
export function BookingSections({ booking }: { booking: Booking }) {
  const { profile } = useProfile();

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
