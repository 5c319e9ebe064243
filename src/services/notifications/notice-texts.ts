import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import { formatDate } from '../../utils/date-format';
import type { Notice } from '../api/notifications-api';
import {
  formatLocation,
  formatLocationAndDates,
  formatStart,
} from '../catalogue/seminar-texts';

type NoticeFacts = Pick<Notice, 'kind' | 'seminar'> &
  Partial<Pick<Notice, 'cancellationReason' | 'weather'>>;

function formatDetail(
  notice: NoticeFacts,
  language: Language,
  t: TFunction,
): string {
  const { kind, seminar, cancellationReason, weather } = notice;
  if (cancellationReason) {
    return t(`bookings.cancellationReasons.${cancellationReason}`);
  }
  if (weather) {
    return t('notifications.forecast', {
      city: seminar.city,
      date: formatDate(weather.date, language),
      condition: t(`seminar.weather.conditions.${weather.condition}`),
      min: Math.round(weather.minC),
      max: Math.round(weather.maxC),
    });
  }
  if (
    kind === 'startsTomorrow' ||
    kind === 'startsSoon' ||
    kind === 'seminarMoved'
  ) {
    return `${formatLocation(seminar, t)} · ${formatStart(seminar.startAt, language, t)}`;
  }
  return formatLocationAndDates(seminar, language, t);
}

/** Words a server notice or a local reminder. */
export function formatNotice(
  notice: NoticeFacts,
  language: Language,
  t: TFunction,
): { title: string; body: string } {
  return {
    title: t(`notifications.titles.${notice.kind}`),
    body: `${notice.seminar.title}\n${formatDetail(notice, language, t)}`,
  };
}
