import { buildBooking, buildSeminar, buildTime } from '../../../test/builders';
import {
  canBookNow,
  canJoinOnline,
  findSeminarBooking,
  listOverlappingBookings,
} from './booking-rules';

test('a current booking takes precedence over a cancelled one', () => {
  const currentBooking = buildBooking({ reservedAt: buildTime(-9) });
  const bookings = [buildBooking({ status: 'cancelled' }), currentBooking];

  expect(findSeminarBooking(bookings, 'seminar-1')).toBe(currentBooking);
});

test.each([
  ['a shared hour overlaps', 'booked', buildTime(30, 9), 1],
  ['an end at the start does not overlap', 'booked', buildTime(30, 8), 0],
  ['a cancelled booking does not overlap', 'cancelled', buildTime(31), 0],
])('%s', (_name, status, endAt, expectedCount) => {
  const seminar = buildSeminar({ id: 'other', startAt: buildTime(28), endAt });
  const bookings = [buildBooking({ status, seminar })];

  expect(
    listOverlappingBookings(
      bookings,
      buildSeminar({ startAt: buildTime(30, 8) }),
    ),
  ).toHaveLength(expectedCount);
});

test.each([
  ['reserved', true],
  ['waitlisted', false],
  ['pendingConfirmation', false],
  ['booked', false],
])('Book now for the status %s is %s', (status, expected) => {
  expect(canBookNow(buildBooking({ status }))).toBe(expected);
});

test('an online seminar cannot be joined after its end', () => {
  const booking = buildBooking({
    status: 'booked',
    onlineLink: 'https://meet.example/room',
    seminar: buildSeminar({ startAt: buildTime(-2), endAt: buildTime(-1) }),
  });

  expect(canJoinOnline(booking)).toBe(false);
});
