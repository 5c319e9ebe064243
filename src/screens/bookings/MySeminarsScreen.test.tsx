import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import {
  buildBooking,
  buildProfile,
  buildSeminar,
  buildSeminarDetail,
  buildTime,
  buildUpdatedAt,
} from '../../../test/builders';
import { createDeferredReply, fail } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { pressControl } from '../../../test/form-input';
import { renderApp } from '../../../test/render-app';
import * as seminarCard from '../../components/cards/SeminarCard';

const updatedAt = buildUpdatedAt(2);

function renderBookings(bookings, replies = {}) {
  return renderApp({
    tab: 'MySeminars',
    isSignedIn: true,
    replies: { 'GET /bookings/mine': bookings, ...replies },
  });
}

afterEach(() => jest.restoreAllMocks());

test('a signed-out user is led to Sign In', async () => {
  const { navigation } = await renderApp({ tab: 'MySeminars' });

  await pressControl('Sign in');

  expect(navigation.getCurrentRoute().name).toBe('SignIn');
});

test('without bookings it links to Search', async () => {
  const { navigation } = await renderBookings([]);
  expect(screen.getByText('No seminars yet')).toBeOnTheScreen();

  await pressControl('Find a seminar');

  expect(navigation.getCurrentRoute().name).toBe('Search');
});

test('an unverified user is reminded above the list', async () => {
  await renderBookings([buildBooking()], {
    'GET /me': buildProfile({ emailVerified: false }),
  });

  expect(screen.getByRole('button', { name: 'Resend' })).toBeOnTheScreen();
});

test('Retry replaces a failure with the list', async () => {
  const { server } = await renderBookings(fail(500));
  server.reply({ 'GET /bookings/mine': [buildBooking()] });

  await pressControl('Retry');

  expect(await screen.findByText('Labour law basics')).toBeOnTheScreen();
});

test('a segment lists its own bookings, with the waitlist position', async () => {
  await renderBookings([
    buildBooking({ status: 'waitlisted', waitlistPosition: 2 }),
    buildBooking({ id: 'booking-2', status: 'pendingConfirmation' }),
  ]);
  expect(screen.getByText('Waitlist · no. 2')).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'Booked · 1' }));

  expect(await screen.findByText('Pending confirmation')).toBeOnTheScreen();
  expect(screen.queryByText('Waitlist · no. 2')).not.toBeOnTheScreen();
});

test('Book now sends one request and switches to Booked', async () => {
  const reply = createDeferredReply();
  const route = 'POST /bookings/booking-1/confirm';
  const { server } = await renderBookings([buildBooking()], {
    [route]: reply.promise,
  });

  await pressControl(/Book now/);
  await pressControl(/Book now/);
  reply.resolve(buildBooking({ status: 'pendingConfirmation', updatedAt }));

  expect(await screen.findByText('Pending confirmation')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Booked · 1' })).toBeChecked();
  expect(server.listRequests(route)).toHaveLength(1);
});

test('Book now on the seminar page also switches to Booked', async () => {
  const booking = buildBooking();
  const { navigation } = await renderBookings([booking], {
    'GET /seminars/seminar-1': buildSeminarDetail(),
    'POST /bookings/booking-1/confirm': buildBooking({
      status: 'pendingConfirmation',
      updatedAt,
    }),
  });
  await pressControl(new RegExp(booking.seminar.title));

  await pressControl(/Book now/);
  await act(async () => navigation.goBack());

  expect(screen.getByRole('radio', { name: 'Booked · 1' })).toBeChecked();
});

test('a refused Book now says why and keeps the segment', async () => {
  await renderBookings([buildBooking()], {
    'POST /bookings/booking-1/confirm': fail(409, 'seminar_started'),
  });

  await pressControl(/Book now/);

  expect(await screen.findByText(/already started/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Reserved · 1' })).toBeChecked();
});

test('offline, the list stays and Book now is disabled', async () => {
  const { services } = await renderBookings([buildBooking()]);

  act(() => services.connectivity.setConnected(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Book now/ })).toBeDisabled();
});

test('a live change of status is announced', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const { socket } = await renderBookings([
    buildBooking({ status: 'pendingConfirmation' }),
  ]);

  act(() =>
    socket.send(
      'booking:updated',
      buildBooking({ status: 'booked', updatedAt }),
    ),
  );
  await flushReplies();

  expect(announce).toHaveBeenCalledWith('Labour law basics: Booked');
});

test('one live event renders one row', async () => {
  const renderCard = jest.spyOn(seminarCard, 'SeminarCard');
  const bookings = [1, 2, 3].map(number =>
    buildBooking({
      id: `booking-${number}`,
      status: 'pendingConfirmation',
      seminar: buildSeminar({ id: `seminar-${number}` }),
    }),
  );
  const { socket } = await renderBookings(bookings);
  renderCard.mockClear();

  act(() =>
    socket.send('booking:updated', {
      ...bookings[1],
      status: 'booked',
      updatedAt,
    }),
  );
  await flushReplies();

  const renderedIds = renderCard.mock.calls.map(([props]) => props.seminar.id);
  expect(new Set(renderedIds)).toEqual(new Set(['seminar-2']));
});

test('cancelling asks first, and leaves the row with its reason', async () => {
  const route = 'POST /bookings/booking-1/cancel';
  const { server } = await renderBookings([buildBooking()], {
    [route]: buildBooking({
      status: 'cancelled',
      cancellationReason: 'user',
      updatedAt,
    }),
  });
  await pressControl(/More options/);
  await pressControl('Cancel reservation');
  await screen.findByText('Cancel this reservation?');
  expect(server.listRequests(route)).toHaveLength(0);

  await pressControl('Cancel reservation');

  expect(
    await screen.findByText('You cancelled this booking.'),
  ).toBeOnTheScreen();
});

test('a booked row adds the seminar with its address to the calendar', async () => {
  const { services } = await renderBookings([
    buildBooking({ status: 'booked' }),
  ]);

  await pressControl('Add to calendar');

  expect(services.calendar.addEvent.mock.lastCall[0].location).toBe(
    'Hotel am Alsterkanal, Kanalweg 12, 22297 Hamburg',
  );
});

test('a running online seminar offers its link', async () => {
  const onlineLink = 'https://meet.example/1';
  const seminar = buildSeminar({ format: 'online', startAt: buildTime(-1) });
  const { services } = await renderBookings([
    buildBooking({ status: 'booked', seminar, onlineLink }),
  ]);

  await pressControl('Join online');

  expect(services.externalLinks.openUrl).toHaveBeenCalledWith(onlineLink);
});

test('the cancel question closes when the provider cancels first', async () => {
  const { socket } = await renderBookings([buildBooking()]);
  await pressControl(/More options/);
  await pressControl('Cancel reservation');
  const question = await screen.findByText('Cancel this reservation?');

  await act(async () =>
    socket.send(
      'booking:updated',
      buildBooking({
        status: 'cancelled',
        cancellationReason: 'provider',
        updatedAt,
      }),
    ),
  );

  await waitFor(() => expect(question).not.toBeOnTheScreen());
});
