import type { Tone } from '../../themes/tones';
import type { SeminarSummary } from '../api/types';

export type Availability =
  'free' | 'few' | 'full' | 'started' | 'past' | 'cancelled';

const FEW_SEATS_LIMIT = 3;

export const availabilityTones: Record<Availability, Tone> = {
  free: 'success',
  few: 'warning',
  full: 'waitlist',
  started: 'neutral',
  past: 'neutral',
  cancelled: 'danger',
};

export function getAvailability(seminar: SeminarSummary): Availability {
  const now = Date.now();
  if (seminar.state === 'cancelled') {
    return 'cancelled';
  }
  if (seminar.state === 'held' || Date.parse(seminar.endAt) <= now) {
    return 'past';
  }
  if (Date.parse(seminar.startAt) <= now) {
    return 'started';
  }
  if (seminar.freePlaces === 0) {
    return 'full';
  }
  return seminar.freePlaces <= FEW_SEATS_LIMIT ? 'few' : 'free';
}

/** Returns whether the seminar takes a reservation, a booking or a waitlist entry. */
export function acceptsBookings(seminar: SeminarSummary): boolean {
  return ['free', 'few', 'full'].includes(getAvailability(seminar));
}

/** Returns whether the seminar has ended or was cancelled. */
export function isOver(seminar: SeminarSummary): boolean {
  return ['past', 'cancelled'].includes(getAvailability(seminar));
}
