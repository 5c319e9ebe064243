import type { TFunction } from 'i18next';

import type { Language } from '../../i18n/language';
import { toBerlinDate, toBerlinTime } from '../../utils/berlin-time';
import { formatDate, formatShortDateRange } from '../../utils/date-format';

/** Inclusive calendar dates in Berlin, as YYYY-MM-DD. Null leaves that end open. */
export interface DateBounds {
  from: string | null;
  to: string | null;
}

/** A preset is stored as its `monthCount`, so that it moves with the current date. */
export type DateRange = { monthCount: number } | DateBounds;

export const PRESET_MONTH_COUNTS = [1, 3, 6];

export function resolveDateRange(range: DateRange | null): DateBounds {
  if (range && 'monthCount' in range) {
    const now = Date.now();
    return {
      from: toBerlinDate(now),
      to: toBerlinDate(toBerlinTime(now).add(range.monthCount, 'months')),
    };
  }
  return range ?? { from: null, to: null };
}

/** Returns `range` with one bound replaced. A start after the end opens the end. */
export function setDateBound(
  range: DateRange | null,
  bound: keyof DateBounds,
  date: string,
): DateBounds {
  const bounds = { ...resolveDateRange(range), [bound]: date };
  const { from, to } = bounds;
  return { from, to: from && to && from > to ? null : to };
}

/** Formats as "3 months", "1–31 Mar", "From 1 Mar" or "Until 31 Mar". */
export function formatDateRange(
  range: DateRange,
  language: Language,
  t: TFunction,
): string {
  if ('monthCount' in range) {
    return t('search.dates.months', { count: range.monthCount });
  }
  const { from, to } = range;
  if (from && to) {
    return formatShortDateRange({ startAt: from, endAt: to }, language);
  }
  return t(from ? 'search.dates.fromDate' : 'search.dates.untilDate', {
    date: formatDate(from ?? to, language),
  });
}
