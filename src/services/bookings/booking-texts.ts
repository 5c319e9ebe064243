import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import { toBerlinDate, toBerlinTime } from '../../utils/berlin-time';
import { formatDate } from '../../utils/date-format';
import type { Booking, Role, SeminarSummary } from '../api/types';
import { getAvailability } from '../catalogue/availability';
import { needsResolution } from './next-steps';

export function formatStatus(booking: Booking, t: TFunction): string {
  return t(`bookings.status.${booking.status}`, {
    position: booking.waitlistPosition,
  });
}

/** Counts calendar days in Berlin, so a seminar tomorrow morning never starts "today". */
function formatTimeUntilStart(seminar: SeminarSummary, t: TFunction): string {
  const availability = getAvailability(seminar);
  if (availability === 'started' || availability === 'past') {
    return t(`common.availability.${availability}`);
  }
  const dayCount = toBerlinTime(toBerlinDate(seminar.startAt)).diff(
    toBerlinTime(toBerlinDate(Date.now())),
    'days',
  );
  if (dayCount > 1) {
    return t('bookings.hints.startsInDays', { count: dayCount });
  }
  return t(`bookings.hints.${dayCount ? 'startsTomorrow' : 'startsToday'}`);
}

/** Returns the one line that matters most in the booking's status. */
export function formatStatusHint(
  booking: Booking,
  language: Language,
  t: TFunction,
): string {
  switch (booking.status) {
    case 'reserved':
      return booking.needsHotel
        ? t('bookings.hints.hotelRequested')
        : t('bookings.hints.reservedOn', {
            date: formatDate(booking.reservedAt, language),
          });
    case 'waitlisted':
      return t('bookings.hints.waitlisted');
    case 'pendingConfirmation':
      return t('bookings.hints.pending');
    case 'booked':
      return formatTimeUntilStart(booking.seminar, t);
    case 'completed':
      return t('bookings.hints.certificate');
    case 'cancelled':
      return t(
        `bookings.cancellationReasons.${booking.cancellationReason ?? 'provider'}`,
      );
  }
}

/** Summarises the hotel answers, with the note on a line of its own. */
export function formatAnswers(booking: Booking, t: TFunction): string {
  const note =
    booking.note && t('bookings.details.quotedNote', { note: booking.note });
  if (booking.seminar.format === 'online') {
    return note ?? t('bookings.details.noNote');
  }
  const hotelAnswers = [
    t(
      booking.needsHotel
        ? 'bookings.hints.hotelRequested'
        : 'bookings.details.noHotel',
    ),
    booking.arrivePrevDay && t('bookings.details.arrivePrevDay'),
  ];
  return [hotelAnswers.filter(Boolean).join(' · '), note]
    .filter(Boolean)
    .join('\n');
}

/** Says which optional details the documents already have. */
export function formatDocumentDetails(
  { meetingDate, necessityReason }: Booking,
  role: Role,
  language: Language,
  t: TFunction,
): string {
  const details = [
    meetingDate &&
      needsResolution(role) &&
      t('bookings.documents.details.meetingOn', {
        date: formatDate(meetingDate, language),
      }),
    necessityReason && t('bookings.documents.details.reasonAdded'),
  ];
  return (
    details.filter(Boolean).join(' · ') || t('bookings.documents.details.empty')
  );
}
