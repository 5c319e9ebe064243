import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import { formatTime } from '../../utils/date-format';
import { formatPrice } from '../../utils/price-format';
import type { SeminarSummary } from '../api/types';
import { getAvailability } from './availability';

/** Returns whether the seminar has ended or was cancelled. */
export function isOver(seminar: SeminarSummary): boolean {
  return ['past', 'cancelled'].includes(getAvailability(seminar));
}

/** Formats as "Starts 14:00, ends 12:30", in Berlin time. */
export function formatStartAndEnd(
  { startAt, endAt }: SeminarSummary,
  t: TFunction,
): string {
  return t('seminar.times', {
    start: formatTime(startAt),
    end: formatTime(endAt),
  });
}

export function formatFee(
  { priceCents, format }: SeminarSummary,
  language: Language,
  t: TFunction,
): string {
  if (priceCents === null) {
    return t('seminar.price.onRequest');
  }
  return priceCents === 0
    ? t('seminar.price.free')
    : t(`seminar.price.${format}`, {
        price: formatPrice(priceCents, language),
      });
}

/** Joins the lines of a postal address with commas, as maps and calendar apps expect. */
export function formatOneLineAddress(address: string): string {
  return address
    .split(/[\r\n]/)
    .map(line => line.trim().replace(/\s*,$/, ''))
    .filter(Boolean)
    .join(', ');
}
