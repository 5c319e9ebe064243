import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildBooking } from '../../../test/builders';
import { startTestStore } from '../../../test/create-test-store';
import { fail, noResponse } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { bookingsApi, selectMyBookings } from '../../services/api/bookings-api';
import { catalogueApi } from '../../services/api/catalogue-api';
import { selectIsOffline } from '../slices/connectivity-slice';

test('is offline without a network', async () => {
  const { store, services } = await startTestStore();

  services.connectivity.setConnected(false);

  expect(selectIsOffline(store.getState())).toBe(true);
});

test.each([
  ['a timeout', noResponse, true],
  ['a 502 from the proxy', fail(502), true],
  ['an error from the server itself', fail(503, 'service_unavailable'), false],
])(
  'decides whether it is offline after %s',
  async (_name, reply, expectedIsOffline) => {
    const { store } = await startTestStore({
      replies: { 'GET /topics': reply },
    });

    await store.dispatch(catalogueApi.endpoints.getTopics.initiate());

    expect(selectIsOffline(store.getState())).toBe(expectedIsOffline);
  },
);

test('notices a dead server when the socket drops', async () => {
  const { store, server, socket } = await startTestStore();
  await socket.accept();

  server.setDown(true);
  socket.drop();
  await flushReplies();

  expect(selectIsOffline(store.getState())).toBe(true);
});

test('finds a booking that was written just before the server died, once it is back', async () => {
  const { store, server } = await startTestStore({ isSignedIn: true });
  server.setDown(true);
  await store.dispatch(
    bookingsApi.endpoints.createBooking.initiate({ seminarId: 'seminar-1' }),
  );
  await jest.advanceTimersByTimeAsync(60_000);

  server.reply({ 'GET /bookings/mine': [buildBooking()] });
  server.setDown(false);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(selectIsOffline(store.getState())).toBe(false);
  expect(selectMyBookings(store.getState())).toHaveLength(1);
});

test.each([
  [
    'the network returns',
    ({ services }) => [false, true].forEach(services.connectivity.setConnected),
  ],
  ['the socket connects', ({ socket }) => socket.accept()],
  ['the server sends resync', ({ socket }) => socket.send('resync')],
  [
    'the app returns to the foreground',
    () => AppState.addEventListener.mock.lastCall[1]('active'),
  ],
])('refetches when %s', async (_name, trigger) => {
  const context = await startTestStore({ isSignedIn: true });
  context.server.reply({ 'GET /bookings/mine': [buildBooking()] });

  await trigger(context);

  await waitFor(() =>
    expect(selectMyBookings(context.store.getState())).toHaveLength(1),
  );
});
