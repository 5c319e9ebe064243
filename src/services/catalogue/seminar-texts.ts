import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import { differsFromBerlinTime, toBerlinDate } from '../../utils/berlin-time';
import {
  formatDate,
  formatShortDateRange,
  formatTime,
} from '../../utils/date-format';
import { formatPrice } from '../../utils/price-format';
import type { SeminarSummary } from '../api/types';

type SeminarSchedule = Pick<
  SeminarSummary,
  'format' | 'city' | 'startAt' | 'endAt'
>;

/** Returns the city, or "Online". */
export function formatLocation(seminar: SeminarSchedule, t: TFunction): string {
  return seminar.format === 'inPerson' && seminar.city
    ? seminar.city
    : t('common.formats.online');
}

/** Appends "(German time)" to `text` when the phone is in another zone at `time`. */
export function labelTimeZone(
  text: string,
  time: string,
  t: TFunction,
): string {
  return differsFromBerlinTime(time)
    ? t('common.germanTime', { time: text })
    : text;
}

/** Formats as "16 Feb, 09:00". */
export function formatStart(
  startAt: string,
  language: Language,
  t: TFunction,
): string {
  const text = `${formatDate(startAt, language)}, ${formatTime(startAt)}`;
  return labelTimeZone(text, startAt, t);
}

/** Formats as "25–29 Jan", or as "16 Feb, 09:00" for a single day. */
export function formatDates(
  seminar: SeminarSchedule,
  language: Language,
  t: TFunction,
): string {
  const { startAt, endAt } = seminar;
  return toBerlinDate(startAt) === toBerlinDate(endAt)
    ? formatStart(startAt, language, t)
    : formatShortDateRange(seminar, language);
}

/** Formats as "Hamburg · 25–29 Jan". */
export function formatLocationAndDates(
  seminar: SeminarSchedule,
  language: Language,
  t: TFunction,
): string {
  return `${formatLocation(seminar, t)} · ${formatDates(seminar, language, t)}`;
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
