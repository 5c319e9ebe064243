import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildSeminar,
  buildSeminarDetail,
  buildTime,
  buildUpdatedAt,
} from '../../../test/builders';
import { createDeferredReply, fail } from '../../../test/fakes/fake-server';
import { pressControl } from '../../../test/form-input';
import { renderSeminar } from '../../../test/render-seminar';

const detailRoute = 'GET /seminars/seminar-1';
const pastDates = { startAt: buildTime(-5), endAt: buildTime(-3) };

test.each([
  '12 of 18 places free',
  '€1,690 plus VAT and hotel',
  'The rights and duties of a works council.',
  'Day 1',
  'Dr. Eva Brandt',
])('a signed-out user sees "%s"', async text => {
  await renderSeminar({ isSignedIn: false });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a missing price reads "Price on request"', async () => {
  await renderSeminar({ seminar: { priceCents: null } });

  expect(screen.getByText('Price on request')).toBeOnTheScreen();
});

test('opens by code', async () => {
  await renderSeminar({
    params: { code: 'BR-1042' },
    replies: { 'GET /seminars/by-code/BR-1042': buildSeminarDetail() },
  });

  expect(await screen.findByText('Labour law basics')).toBeOnTheScreen();
});

test('an unknown code shows "Seminar not found"', async () => {
  await renderSeminar({ params: { code: 'XX-999' } });

  expect(screen.getByText('Seminar not found')).toBeOnTheScreen();
});

test('a known summary shows before the detail arrives', async () => {
  await renderSeminar({
    booking: {},
    replies: { [detailRoute]: createDeferredReply().promise },
  });

  expect(screen.getByText('Labour law basics')).toBeOnTheScreen();
  expect(screen.queryByText('Content')).not.toBeOnTheScreen();
});

test('Retry replaces a failure with the seminar', async () => {
  const { server, seminar } = await renderSeminar({
    replies: { [detailRoute]: fail(500) },
  });
  server.reply({ [detailRoute]: seminar });

  await pressControl('Retry');

  expect(await screen.findByText('Content')).toBeOnTheScreen();
});

test('the free places change live', async () => {
  const { socket } = await renderSeminar();

  act(() =>
    socket.send(
      'seminar:updated',
      buildSeminar({ freePlaces: 11, updatedAt: buildUpdatedAt(2) }),
    ),
  );

  expect(await screen.findByText('11 of 18 places free')).toBeOnTheScreen();
});

test.each([
  ['a full seminar', { seminar: { freePlaces: 0 } }, 'Join the waitlist'],
  [
    'a cancelled seminar',
    { seminar: { state: 'cancelled' } },
    'Find a seminar',
  ],
  [
    'a started seminar',
    { seminar: { startAt: buildTime(-1) } },
    'Find a seminar',
  ],
  ['a reservation', { booking: {} }, 'Book now'],
  [
    'a waitlist entry',
    { booking: { status: 'waitlisted', waitlistPosition: 3 } },
    'Waitlist · no. 3',
  ],
  [
    'a pending booking',
    { booking: { status: 'pendingConfirmation' } },
    'Pending confirmation',
  ],
  [
    'a confirmed booking',
    { booking: { status: 'booked' } },
    /Starts in \d+ days/,
  ],
  [
    'a completed booking',
    { seminar: pastDates, booking: { status: 'completed' } },
    'Certificate',
  ],
])('%s replaces Reserve', async (_name, options, expectedText) => {
  await renderSeminar(options);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Reserve' }),
  ).not.toBeOnTheScreen();
});

test('a cancelled booking gives its reason and allows a new reservation', async () => {
  await renderSeminar({
    booking: { status: 'cancelled', cancellationReason: 'provider' },
  });

  expect(
    screen.getByText('The provider cancelled this booking.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reserve' })).toBeEnabled();
});

test('a past seminar leads on to its next date', async () => {
  const alternativeSeminars = [buildSeminar({ id: 'seminar-2' })];
  const { navigation } = await renderSeminar({
    seminar: { ...pastDates, alternativeSeminars },
  });
  expect(screen.getByText('Current dates')).toBeOnTheScreen();

  await pressControl(/Next date/);

  expect(navigation.getCurrentRoute().params).toEqual({
    seminarId: 'seminar-2',
  });
});

test('a long list of other dates unfolds', async () => {
  const alternativeSeminars = ['Bonn', 'Kiel', 'Ulm', 'Jena', 'Trier'].map(
    city => buildSeminar({ id: city, city }),
  );
  await renderSeminar({ seminar: { alternativeSeminars } });
  expect(screen.queryByText('Trier')).not.toBeOnTheScreen();

  await pressControl('Show all 5 dates');

  expect(screen.getByText('Trier')).toBeOnTheScreen();
});

test('offline, Reserve and Book are disabled with "You are offline"', async () => {
  const { services } = await renderSeminar();

  act(() => services.connectivity.setConnected(false));

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Reserve' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Book' })).toBeDisabled();
});

test('sharing hands the text with its link to the system', async () => {
  const { services } = await renderSeminar();

  await pressControl('Share');
  await pressControl('Send to colleagues');

  await waitFor(() =>
    expect(services.sharing.shareText).toHaveBeenCalledWith({
      title: 'Labour law basics',
      message: expect.stringContaining('https://gremio.test/s/BR-1042'),
    }),
  );
});

test.each([
  ['Copy link', 'https://gremio.test/s/BR-1042'],
  ['Copy seminar code', 'BR-1042'],
])('"%s" copies %s', async (label, expectedText) => {
  const { services } = await renderSeminar();

  await pressControl('Share');
  await pressControl(new RegExp(label));

  expect(await screen.findByText(/copied/)).toBeOnTheScreen();
  expect(services.clipboard.copyText).toHaveBeenCalledWith(expectedText);
});
