import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import { formatLongDateRange } from '../../utils/date-format';
import type { SeminarSummary } from '../api/types';
import { formatLocation, formatStartAndEnd } from './seminar-texts';

/** The link opens the app where it is installed, and a landing page elsewhere. */
export function buildSeminarLink(apiBaseUrl: string, code: string): string {
  return `${apiBaseUrl}/s/${code}`;
}

export function buildShareText(
  seminar: SeminarSummary,
  link: string,
  language: Language,
  t: TFunction,
): string {
  return [
    `${seminar.title} (${seminar.code})`,
    formatLongDateRange(seminar, language),
    // The recipient's time zone is unknown, so the times are always labelled.
    t('common.germanTime', { time: formatStartAndEnd(seminar, t) }),
    [formatLocation(seminar, t), seminar.hotelName].filter(Boolean).join(', '),
    link,
  ].join('\n');
}
