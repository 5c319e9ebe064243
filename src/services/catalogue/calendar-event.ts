import type { TFunction } from 'i18next';

import type { CalendarEvent } from '../../platform/calendar';
import type { SeminarSummary } from '../api/types';
import { formatLocation, formatOneLineAddress } from './seminar-texts';

/** A seminar, with the details of its location as far as they are known to the user. */
export interface CalendarSource {
  seminar: SeminarSummary;
  hotelAddress?: string | null;
  onlineLink?: string | null;
}

function formatEventLocation(
  { seminar, hotelAddress, onlineLink }: CalendarSource,
  t: TFunction,
): string {
  if (seminar.format === 'online') {
    return onlineLink ?? formatLocation(seminar, t);
  }
  return formatOneLineAddress(
    [seminar.hotelName, hotelAddress ?? seminar.city].join('\n'),
  );
}

export function buildCalendarEvent(
  source: CalendarSource,
  link: string,
  t: TFunction,
): CalendarEvent {
  const { title, code, startAt, endAt } = source.seminar;
  return {
    title,
    startAt: new Date(startAt),
    endAt: new Date(endAt),
    location: formatEventLocation(source, t),
    notes: `${t('seminar.calendar.code', { code })}\n${link}`,
  };
}
