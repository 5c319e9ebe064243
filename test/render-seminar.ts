import type {
  Booking,
  Profile,
  SeminarDetail,
} from '../src/services/api/types';
import { buildBooking, buildProfile, buildSeminarDetail } from './builders';
import { flushReplies } from './flush-replies';
import { renderApp, type RenderAppOptions } from './render-app';

interface RenderSeminarOptions extends RenderAppOptions {
  seminar?: Partial<SeminarDetail>;
  /** Gives the user a booking of the seminar. */
  booking?: Partial<Booking>;
  profile?: Partial<Profile>;
}

/** Opens the page of `seminar-1`, signed in unless the options say otherwise. */
export async function renderSeminar({
  seminar: seminarOverrides,
  booking: bookingOverrides,
  profile,
  replies,
  ...options
}: RenderSeminarOptions = {}) {
  const seminar = buildSeminarDetail(seminarOverrides);
  const booking = buildBooking({ seminar, ...bookingOverrides });
  const context = await renderApp({
    route: 'SeminarDetail',
    params: { seminarId: seminar.id },
    isSignedIn: true,
    replies: {
      'GET /seminars/seminar-1': seminar,
      'GET /bookings/mine': bookingOverrides ? [booking] : [],
      'GET /me': buildProfile(profile),
      ...replies,
    },
    ...options,
  });
  await flushReplies();
  return { ...context, seminar, booking };
}
