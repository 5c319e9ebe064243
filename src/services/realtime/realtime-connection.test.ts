import { waitFor } from '@testing-library/react-native';

import { buildTokens } from '../../../test/builders';
import { startTestStore } from '../../../test/create-test-store';
import { fail } from '../../../test/fakes/fake-server';
import { flushReplies } from '../../../test/flush-replies';
import {
  selectHasSessionExpired,
  selectIsSignedIn,
} from '../../redux/slices/session-slice';
import { signIn } from '../auth/session-thunks';

function subscribeToSeminars(store, seminarIds) {
  return store.dispatch((_dispatch, _getState, { realtime }) =>
    realtime.subscribeToSeminars(seminarIds),
  );
}

test('connects without a token while signed out', async () => {
  const { socket } = await startTestStore();

  expect(await socket.accept()).toEqual({});
});

test('connects again as the user who signs in', async () => {
  const tokens = buildTokens();
  const { store, socket } = await startTestStore({
    replies: { 'POST /auth/login': tokens },
  });
  await socket.accept();

  await store.dispatch(
    signIn({ email: 'anna@example.org', password: 'secret' }),
  );

  expect(socket.isConnecting()).toBe(true);
  expect(await socket.accept()).toEqual({ token: tokens.accessToken });
});

test('reconnects with a new token after the server has closed the socket', async () => {
  const tokens = buildTokens();
  const { socket } = await startTestStore({
    isSignedIn: true,
    replies: { 'POST /auth/refresh': tokens },
  });
  await socket.accept();

  socket.close();

  await waitFor(() => expect(socket.isConnecting()).toBe(true));
  expect(await socket.accept()).toEqual({ token: tokens.accessToken });
});

test('signs out when the server closes the socket and refuses the refresh', async () => {
  const { store, socket } = await startTestStore({
    isSignedIn: true,
    replies: { 'POST /auth/refresh': fail(401, 'not_authenticated') },
  });
  await socket.accept();

  socket.close();
  await flushReplies();

  expect(selectHasSessionExpired(store.getState())).toBe(true);
});

test('stays signed in when the server closes the socket and goes down', async () => {
  const { store, server, socket } = await startTestStore({ isSignedIn: true });
  await socket.accept();

  server.setDown(true);
  socket.close();

  await waitFor(() => expect(socket.isConnecting()).toBe(true));
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('names the subscribed seminars on connecting', async () => {
  const { store, socket } = await startTestStore();
  subscribeToSeminars(store, ['a', 'b']);
  await flushReplies();

  await socket.accept();

  expect(socket.getSubscribedSeminarIds()).toEqual(['a', 'b']);
});

test('keeps a seminar that another screen still shows', async () => {
  const { store, socket } = await startTestStore();
  await socket.accept();
  subscribeToSeminars(store, ['a']);
  const unsubscribe = subscribeToSeminars(store, ['a', 'b']);

  unsubscribe();
  await flushReplies();

  expect(socket.getSubscribedSeminarIds()).toEqual(['a']);
});

test('names at most 200 seminars, the open one among them', async () => {
  const { store, socket } = await startTestStore();
  await socket.accept();

  subscribeToSeminars(store, ['open']);
  subscribeToSeminars(
    store,
    Array.from({ length: 300 }, (_, index) => `row-${index}`),
  );
  await flushReplies();

  expect(socket.getSubscribedSeminarIds()).toHaveLength(200);
  expect(socket.getSubscribedSeminarIds()).toContain('open');
});

test('sends nothing when a subscription adds no seminar', async () => {
  const { store, socket } = await startTestStore();
  subscribeToSeminars(store, ['a', 'b']);
  await flushReplies();
  await socket.accept();

  subscribeToSeminars(store, ['b']);
  await flushReplies();

  expect(socket.countSentEvents()).toBe(1);
});

test('names the seminars again after reconnecting', async () => {
  const { store, socket } = await startTestStore();
  subscribeToSeminars(store, ['a']);
  await flushReplies();
  await socket.accept();

  socket.drop();
  await socket.accept();

  expect(socket.countSentEvents()).toBe(2);
});
