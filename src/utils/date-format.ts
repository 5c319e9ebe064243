import type { Moment, MomentInput } from 'moment';

import type { Language } from '../i18n/language';
import { toBerlinTime } from './berlin-time';

interface DateRange {
  startAt: string;
  endAt: string;
}

const dayPatterns: Record<Language, string> = { en: 'D', de: 'D.' };

function isInCurrentYear(time: Moment): boolean {
  return time.year() === toBerlinTime(Date.now()).year();
}

/** Returns the parts of the start date that the end date does not repeat. */
function getStartPattern(
  start: Moment,
  end: Moment,
  dayPattern: string,
): string {
  if (start.isSame(end, 'month')) {
    return dayPattern;
  }
  return start.isSame(end, 'year')
    ? `${dayPattern} MMM`
    : `${dayPattern} MMM YYYY`;
}

/** Formats as "14:00". Like every function here, it uses Berlin time. */
export function formatTime(time: MomentInput): string {
  return toBerlinTime(time).format('HH:mm');
}

/** Formats as "25 Jan", with the year unless it is the current one. */
export function formatDate(time: MomentInput, language: Language): string {
  const date = toBerlinTime(time, language);
  const yearPattern = isInCurrentYear(date) ? '' : ' YYYY';
  return date.format(`${dayPatterns[language]} MMM${yearPattern}`);
}

/** Formats as "25–29 Jan", or as "25 Jan" for a single day. */
export function formatShortDateRange(
  { startAt, endAt }: DateRange,
  language: Language,
): string {
  const start = toBerlinTime(startAt, language);
  const end = toBerlinTime(endAt, language);
  const endText = formatDate(endAt, language);
  if (start.isSame(end, 'day')) {
    return endText;
  }
  const separator = start.isSame(end, 'month') ? '–' : ' – ';
  return (
    start.format(getStartPattern(start, end, dayPatterns[language])) +
    separator +
    endText
  );
}

/** Formats as "Mon 25 – Fri 29 Jan 2027", or as "Mon 25 Jan 2027" for a single day. */
export function formatLongDateRange(
  { startAt, endAt }: DateRange,
  language: Language,
): string {
  const start = toBerlinTime(startAt, language);
  const end = toBerlinTime(endAt, language);
  const dayPattern = `ddd ${dayPatterns[language]}`;
  const endText = end.format(`${dayPattern} MMM YYYY`);
  if (start.isSame(end, 'day')) {
    return endText;
  }
  return `${start.format(getStartPattern(start, end, dayPattern))} – ${endText}`;
}

/** Formats as "09:41" for a time today, and as "25 Jan" for any other day. */
export function formatTimeOrDate(
  time: MomentInput,
  language: Language,
): string {
  return toBerlinTime(time).isSame(Date.now(), 'day')
    ? formatTime(time)
    : formatDate(time, language);
}
