import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildBooking,
  buildTime,
  buildUpdatedAt,
} from '../../../test/builders';
import { fail } from '../../../test/fakes/fake-server';
import { pressControl } from '../../../test/form-input';
import { renderSeminar } from '../../../test/render-seminar';

test('editing sends only the changed answers, and shows them', async () => {
  const route = 'PATCH /bookings/booking-1';
  const { server } = await renderSeminar({
    booking: { note: 'Vegetarian' },
    replies: {
      [route]: buildBooking({
        needsHotel: false,
        updatedAt: buildUpdatedAt(2),
      }),
    },
  });
  await pressControl(/Hotel and note/);
  fireEvent.press(screen.getByRole('switch', { name: 'I need a hotel room' }));

  await pressControl('Save');

  expect(await screen.findByText('No hotel room')).toBeOnTheScreen();
  expect(server.listRequests(route)[0].body).toEqual({ needsHotel: false });
});

test('after the start the answers are read-only and the booking cannot be cancelled', async () => {
  await renderSeminar({
    seminar: { startAt: buildTime(-1) },
    booking: { status: 'booked' },
  });

  expect(screen.getByText('Hotel room requested')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Hotel and note/ }),
  ).not.toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: 'Cancel booking' }),
  ).not.toBeOnTheScreen();
});

test('cancelling a firm booking shows the terms', async () => {
  await renderSeminar({ booking: { status: 'pendingConfirmation' } });

  await pressControl('Cancel booking');

  expect(await screen.findByText(/Free of charge until/)).toBeOnTheScreen();
});

test('a failed cancellation is reported in the question', async () => {
  await renderSeminar({
    booking: {},
    replies: {
      'POST /bookings/booking-1/cancel': fail(503, 'service_unavailable'),
    },
  });
  await pressControl('Cancel reservation');

  fireEvent.press(
    screen.getAllByRole('button', { name: 'Cancel reservation' }).at(-1),
  );

  expect(await screen.findByText(/service is busy/)).toBeOnTheScreen();
});
