import { buildBooking, buildSeminar } from '../../../test/builders';
import { createI18n } from '../../i18n/i18n';
import { formatStatusHint } from './booking-texts';

test.each([
  ['2027-03-26T22:30:00Z', '2027-03-27T08:00:00Z', 'Starts tomorrow'],
  ['2027-03-26T23:30:00Z', '2027-03-27T08:00:00Z', 'Starts today'],
  ['2027-03-27T12:00:00Z', '2027-03-30T07:00:00Z', 'Starts in 3 days'],
  ['2027-03-27T12:00:00Z', '2027-03-27T08:00:00Z', 'Already started'],
])('at %s, a booked seminar from %s reads "%s"', (now, startAt, expected) => {
  jest.setSystemTime(new Date(now));
  const seminar = buildSeminar({ startAt, endAt: '2027-04-01T12:00:00Z' });
  const booking = buildBooking({ status: 'booked', seminar });

  expect(formatStatusHint(booking, 'en', createI18n('en').t)).toBe(expected);
});
