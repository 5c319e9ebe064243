import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildBooking,
  buildSeminar,
  buildTokens,
  buildUpdatedAt,
} from '../../../../test/builders';
import { fail } from '../../../../test/fakes/fake-server';
import { flushReplies } from '../../../../test/flush-replies';
import { pressControl } from '../../../../test/form-input';
import { renderSeminar } from '../../../../test/render-seminar';

const createRoute = 'POST /bookings';
const replies = { [createRoute]: buildBooking() };

function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText(/Note to the provider/), text);
}

async function submitSignInForm() {
  fireEvent.changeText(
    await screen.findByLabelText('Email address'),
    'anna@example.org',
  );
  fireEvent.changeText(screen.getByLabelText('Password'), 'correct-horse-42');
  await pressControl('Sign in');
}

test('a reservation sends the answers and opens My Seminars', async () => {
  const { server } = await renderSeminar({ replies });
  await pressControl('Reserve');
  fireEvent.press(screen.getByRole('switch', { name: /night before/ }));
  typeNote('Vegetarian');

  await pressControl('Confirm reservation');

  expect(
    await screen.findByRole('radio', { name: 'Reserved · 1' }),
  ).toBeChecked();
  expect(server.listRequests(createRoute)[0].body).toEqual({
    seminarId: 'seminar-1',
    intent: 'reserve',
    needsHotel: true,
    arrivePrevDay: true,
    note: 'Vegetarian',
  });
});

test('shows the price and the cancellation terms', async () => {
  await renderSeminar();

  await pressControl('Book');

  expect(
    screen.getByText('Hamburg · €1,690 plus VAT and hotel'),
  ).toBeOnTheScreen();
  expect(await screen.findByText(/Free of charge until/)).toBeOnTheScreen();
});

test('an online seminar neither asks for nor requests a hotel', async () => {
  const { server } = await renderSeminar({
    seminar: { format: 'online' },
    replies,
  });
  await pressControl('Book');
  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();

  await pressControl('Confirm booking');

  expect(server.listRequests(createRoute)[0].body).toMatchObject({
    intent: 'book',
    needsHotel: false,
  });
});

test('warns about an overlapping booking', async () => {
  const seminar = buildSeminar({ id: 'other', title: 'Shift planning' });
  await renderSeminar({ booking: { seminar } });

  await pressControl('Reserve');

  expect(screen.getByText(/overlap with “Shift planning”/)).toBeOnTheScreen();
});

test('a seminar that fills up meanwhile gets a waitlist entry, not a firm booking', async () => {
  const { server, socket } = await renderSeminar({ replies });
  await pressControl('Book');

  act(() =>
    socket.send(
      'seminar:updated',
      buildSeminar({ freePlaces: 0, updatedAt: buildUpdatedAt(2) }),
    ),
  );
  await pressControl('Confirm waitlist entry');

  expect(server.listRequests(createRoute)[0].body.intent).toBe('reserve');
});

test('a note of 301 characters is refused at its field', async () => {
  const { server } = await renderSeminar({ replies });
  await pressControl('Reserve');
  typeNote('x'.repeat(301));

  await pressControl('Confirm reservation');

  expect(screen.getByText('Use at most 300 characters.')).toBeOnTheScreen();
  expect(server.listRequests(createRoute)).toHaveLength(0);
});

test('a failure is shown, and a second attempt sends the same note', async () => {
  const { server } = await renderSeminar({
    replies: { [createRoute]: fail(503, 'service_unavailable') },
  });
  await pressControl('Reserve');
  typeNote('Vegetarian');
  await pressControl('Confirm reservation');
  expect(await screen.findByText(/service is busy/)).toBeOnTheScreen();

  await pressControl('Confirm reservation');

  expect(server.listRequests(createRoute)[1].body.note).toBe('Vegetarian');
});

test('a duplicate opens the existing booking', async () => {
  const { server } = await renderSeminar();
  await pressControl('Reserve');
  server.reply({
    [createRoute]: fail(409, 'duplicate_booking', { bookingId: 'booking-1' }),
    'GET /bookings/mine': [buildBooking()],
  });

  await pressControl('Confirm reservation');

  expect(await screen.findByText(/already signed up/)).toBeOnTheScreen();
  expect(screen.getByText('Your next steps')).toBeOnTheScreen();
});

test('closing asks about a typed note, and Keep editing retains it', async () => {
  await renderSeminar();
  await pressControl('Reserve');
  typeNote('Vegetarian');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByDisplayValue('Vegetarian')).toBeOnTheScreen();
});

test('Discard closes the sheet', async () => {
  await renderSeminar();
  await pressControl('Reserve');
  typeNote('Vegetarian');

  await pressControl('Close');
  await pressControl('Discard');

  await waitFor(() =>
    expect(screen.queryByText('Reserve a place')).not.toBeOnTheScreen(),
  );
});

test('a signed-out user returns to the chosen sheet after signing in', async () => {
  await renderSeminar({ isSignedIn: false });

  await pressControl('Book');
  await submitSignInForm();

  expect(await screen.findByText('Book this seminar')).toBeOnTheScreen();
});

test('signing in to an account that holds the seminar shows that booking', async () => {
  await renderSeminar({ isSignedIn: false, booking: {} });

  await pressControl('Book');
  await submitSignInForm();

  expect(await screen.findByText('Your next steps')).toBeOnTheScreen();
  expect(screen.queryByText('Book this seminar')).not.toBeOnTheScreen();
});

test('leaving Sign In forgets the chosen sheet', async () => {
  const { navigation } = await renderSeminar({ isSignedIn: false });
  await pressControl('Book');
  act(() => navigation.goBack());

  act(() => navigation.navigate('SignIn'));
  await submitSignInForm();
  await flushReplies();

  expect(screen.getByRole('button', { name: 'Book' })).toBeOnTheScreen();
  expect(screen.queryByText('Book this seminar')).not.toBeOnTheScreen();
});

async function endSessionWithNote(furtherReplies = {}) {
  await renderSeminar({
    replies: {
      [createRoute]: fail(401, 'not_authenticated'),
      'POST /auth/refresh': fail(401, 'not_authenticated'),
      ...furtherReplies,
    },
  });
  await pressControl('Reserve');
  typeNote('Vegetarian');
  await pressControl('Confirm reservation');
  await waitFor(() =>
    expect(
      screen.queryByText('Reserve a place', { includeHiddenElements: true }),
    ).not.toBeOnTheScreen(),
  );
}

test('the note does not pass to another user who signs in', async () => {
  await endSessionWithNote({
    'POST /auth/login': buildTokens({ userId: 'user-2' }),
  });

  await submitSignInForm();

  expect(
    await screen.findByRole('button', { name: 'Reserve' }),
  ).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Vegetarian')).toBeNull();
});

test('the note does not return when Sign In is left', async () => {
  await endSessionWithNote();

  await pressControl('Back');

  expect(
    await screen.findByRole('button', { name: 'Reserve' }),
  ).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Vegetarian')).toBeNull();
});

test('the note survives a session that ends while the sheet is open', async () => {
  await endSessionWithNote();

  await submitSignInForm();

  expect(await screen.findByDisplayValue('Vegetarian')).toBeOnTheScreen();
});

test('a seminar that is cancelled meanwhile can no longer be booked', async () => {
  const { socket } = await renderSeminar({ replies });
  await pressControl('Book');

  await act(async () =>
    socket.send(
      'seminar:updated',
      buildSeminar({ state: 'cancelled', updatedAt: buildUpdatedAt(2) }),
    ),
  );

  expect(await screen.findByText(/has been cancelled/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Confirm booking' }),
  ).toBeDisabled();
});
