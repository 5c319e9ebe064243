import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import type { ScheduledNotification } from '../../platform/notifications';
import { toBerlinTime } from '../../utils/berlin-time';
import type { Booking, SeminarSummary } from '../api/types';
import { formatNotice } from './notice-texts';

interface ReminderTime {
  kind: 'startsTomorrow' | 'startsSoon';
  triggerAt: Date;
}

function listReminderTimes({
  startAt,
  format,
}: SeminarSummary): ReminderTime[] {
  const times: ReminderTime[] = [
    {
      kind: 'startsTomorrow',
      triggerAt: toBerlinTime(startAt).subtract(1, 'day').toDate(),
    },
  ];
  if (format === 'online') {
    times.push({
      kind: 'startsSoon',
      triggerAt: toBerlinTime(startAt).subtract(15, 'minutes').toDate(),
    });
  }
  return times;
}

/** Returns the start reminders of the confirmed bookings among `bookings`. */
export function buildReminders(
  bookings: Booking[],
  language: Language,
  t: TFunction,
): ScheduledNotification[] {
  return bookings
    .filter(booking => booking.status === 'booked')
    .flatMap(({ id, seminar }) =>
      listReminderTimes(seminar).map(({ kind, triggerAt }) => ({
        ...formatNotice({ kind, seminar }, language, t),
        id: `${kind}-${id}-${triggerAt.getTime()}`,
        channel: 'start',
        seminarId: seminar.id,
        triggerAt,
      })),
    );
}
