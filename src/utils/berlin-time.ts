import 'moment/locale/de';

import type { Moment, MomentInput } from 'moment';
// The full build is 729 KB; this one covers five years before and after its release.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type { Language } from '../i18n/language';

const SEMINAR_TIME_ZONE = 'Europe/Berlin';

/** Returns `time` in the zone of all seminars. A date without a time is midnight there. */
export function toBerlinTime(
  time: MomentInput,
  language: Language = 'en',
): Moment {
  return moment.tz(time, SEMINAR_TIME_ZONE).locale(language);
}

/** Returns the calendar date of `time` in Berlin as YYYY-MM-DD. */
export function toBerlinDate(time: MomentInput): string {
  return toBerlinTime(time).format('YYYY-MM-DD');
}

/** Returns whether the phone's clock shows another time than Berlin's at `time`. */
export function differsFromBerlinTime(time: string): boolean {
  return toBerlinTime(time).utcOffset() !== -new Date(time).getTimezoneOffset();
}
