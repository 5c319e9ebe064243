import {
  buildBooking,
  buildSeminar,
  buildUpdatedAt,
} from '../../../test/builders';
import { startTestStore } from '../../../test/create-test-store';
import {
  createDeferredReply,
  fail,
  noResponse,
} from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import { bookingsApi, selectMyBookings } from '../../services/api/bookings-api';

const { createBooking, confirmBooking } = bookingsApi.endpoints;
const request = {
  seminarId: 'seminar-1',
  intent: 'reserve',
  needsHotel: true,
  arrivePrevDay: false,
};
const reserved = buildBooking();
const pending = buildBooking({
  status: 'pendingConfirmation',
  updatedAt: buildUpdatedAt(2),
});
const booked = buildBooking({ status: 'booked', updatedAt: buildUpdatedAt(3) });

function startWithBookings(reply, replies = {}) {
  return startTestStore({
    isSignedIn: true,
    replies: { 'GET /bookings/mine': reply, ...replies },
  });
}

test('lists a created booking without another request', async () => {
  const { store, server } = await startWithBookings([], {
    'POST /bookings': reserved,
  });

  await store.dispatch(createBooking.initiate(request));

  expect(selectMyBookings(store.getState())).toEqual([reserved]);
  expect(server.listRequests('GET /bookings/mine')).toHaveLength(1);
});

test('a duplicate names the existing booking and fetches it', async () => {
  const { store, server } = await startWithBookings([]);
  server.reply({
    'POST /bookings': fail(409, 'duplicate_booking', {
      bookingId: reserved.id,
    }),
    'GET /bookings/mine': [reserved],
  });

  const { error } = await store.dispatch(createBooking.initiate(request));
  await flushReplies();

  expect(error.bookingId).toBe(reserved.id);
  expect(selectMyBookings(store.getState())).toEqual([reserved]);
});

test('finds a booking whose response was lost, without sending it twice', async () => {
  const { store, server } = await startWithBookings([]);
  server.reply({
    'POST /bookings': noResponse,
    'GET /bookings/mine': [reserved],
  });

  await store.dispatch(createBooking.initiate(request));
  await flushReplies();

  expect(selectMyBookings(store.getState())).toEqual([reserved]);
  expect(server.listRequests('POST /bookings')).toHaveLength(1);
});

test('an event replaces one row and keeps the identity of the others', async () => {
  const other = buildBooking({
    id: 'booking-2',
    seminar: buildSeminar({ id: 'seminar-2' }),
  });
  const { store, socket } = await startWithBookings([reserved, other]);
  const [, otherRow] = selectMyBookings(store.getState());

  socket.send('booking:updated', booked);

  expect(selectMyBookings(store.getState())[0]).toEqual(booked);
  expect(selectMyBookings(store.getState())[1]).toBe(otherRow);
});

test('ignores an event that is older by a microsecond', async () => {
  const newer = buildBooking({
    status: 'booked',
    updatedAt: '2027-01-10T09:00:00.123457Z',
  });
  const { store, socket } = await startWithBookings([newer]);

  socket.send(
    'booking:updated',
    buildBooking({ updatedAt: '2027-01-10T09:00:00.123456Z' }),
  );

  expect(selectMyBookings(store.getState())).toEqual([newer]);
});

test('a late response to Book now does not undo the confirmation', async () => {
  const reply = createDeferredReply();
  const { store, socket } = await startWithBookings([reserved], {
    'POST /bookings/booking-1/confirm': reply.promise,
  });
  const confirmation = store.dispatch(confirmBooking.initiate(reserved.id));

  socket.send('booking:updated', booked);
  reply.resolve(pending);
  await confirmation;

  expect(selectMyBookings(store.getState())).toEqual([booked]);
});

test.each([
  ['changed', [pending]],
  ['added', []],
])(
  'a late list keeps a row that an event has %s',
  async (_name, staleBookings) => {
    const { store, server, socket } = await startWithBookings(staleBookings);
    const reply = createDeferredReply();
    server.reply({ 'GET /bookings/mine': reply.promise });
    socket.send('resync');
    await flushReplies();

    socket.send('booking:updated', booked);
    reply.resolve(staleBookings);
    await flushReplies();

    expect(selectMyBookings(store.getState())).toEqual([booked]);
  },
);

test('an event during the first request is not lost', async () => {
  const reply = createDeferredReply();
  const { store, server, socket } = await startWithBookings(reply.promise);
  server.reply({ 'GET /bookings/mine': [booked] });

  socket.send('booking:updated', booked);
  reply.resolve([pending]);
  await flushReplies();

  expect(selectMyBookings(store.getState())).toEqual([booked]);
});

test('a change just before the socket connects is not lost to a running request', async () => {
  const reply = createDeferredReply();
  const { store, server, socket } = await startWithBookings(reply.promise);
  server.reply({ 'GET /bookings/mine': [booked] });

  await socket.accept();
  reply.resolve([pending]);
  await flushReplies();

  expect(selectMyBookings(store.getState())).toEqual([booked]);
});

test('a refetch drops a row that the server no longer lists', async () => {
  const { store, server, socket } = await startWithBookings([reserved]);
  server.reply({ 'GET /bookings/mine': [] });

  socket.send('resync');
  await flushReplies();

  expect(selectMyBookings(store.getState())).toEqual([]);
});

test('a cancellation removes the online link from the phone', async () => {
  const { store, socket, services } = await startWithBookings([
    { ...booked, onlineLink: 'https://meet.example/room' },
  ]);
  await store.flush();

  socket.send(
    'booking:updated',
    buildBooking({ status: 'cancelled', updatedAt: buildUpdatedAt(4) }),
  );
  await store.flush();

  expect(JSON.stringify([...services.storage.items])).not.toContain(
    'meet.example',
  );
});
