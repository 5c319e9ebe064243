import { buildBooking, buildSeminar, buildTime } from '../../../test/builders';
import {
  countSegmentBookings,
  getInitialSegment,
  getSegment,
  listSegmentBookings,
} from './segments';

function buildBookingInDays(id, dayCount, overrides = {}) {
  const seminar = buildSeminar({ startAt: buildTime(dayCount) });
  return buildBooking({ id, seminar, ...overrides });
}

test.each([
  ['reserved', 'reserved'],
  ['waitlisted', 'reserved'],
  ['pendingConfirmation', 'booked'],
  ['booked', 'booked'],
  ['completed', 'completed'],
])('a %s booking is under %s, also once cancelled', (status, expected) => {
  const cancelledBooking = buildBooking({
    status: 'cancelled',
    statusBeforeCancellation: status,
  });

  expect(getSegment(buildBooking({ status }))).toBe(expected);
  expect(getSegment(cancelledBooking)).toBe(expected);
});

test('lists the next seminar first and cancelled bookings last', () => {
  const bookings = [
    buildBookingInDays('cancelled', 1, { status: 'cancelled' }),
    buildBookingInDays('later', 9),
    buildBookingInDays('sooner', 5),
  ];

  const ids = listSegmentBookings(bookings, 'reserved').map(({ id }) => id);

  expect(ids).toEqual(['sooner', 'later', 'cancelled']);
});

test('lists the latest completed seminar first', () => {
  const bookings = [
    buildBookingInDays('older', -90, { status: 'completed' }),
    buildBookingInDays('newer', -5, { status: 'completed' }),
  ];

  expect(listSegmentBookings(bookings, 'completed')[0].id).toBe('newer');
});

test('a cancelled booking does not count', () => {
  const bookings = [buildBooking(), buildBooking({ status: 'cancelled' })];

  expect(countSegmentBookings(bookings, 'reserved')).toBe(1);
});

test('starts in the first segment that has a current booking', () => {
  const bookings = [
    buildBooking({ status: 'cancelled' }),
    buildBooking({ status: 'booked' }),
  ];

  expect(getInitialSegment(bookings)).toBe('booked');
});
