import { buildBooking, buildTokens } from '../../../test/builders';
import {
  advanceToTokenExpiry,
  createSession,
  credentials,
  fetchProfile,
  tokenRefusal,
} from '../../../test/create-session';
import { createTestStore } from '../../../test/create-test-store';
import { createDeferredReply } from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { flushReplies } from '../../../test/flush-replies';
import {
  filtersChanged,
  selectSearchFilters,
} from '../../redux/slices/search-slice';
import { selectIsSignedIn } from '../../redux/slices/session-slice';
import { accountApi } from '../api/account-api';
import { bookingsApi, selectMyBookings } from '../api/bookings-api';
import { changePassword, signIn, signOut } from './session-thunks';
import { TOKENS_KEY } from './token-store';

test('a refresh that ends after signing out does not restore the tokens', async () => {
  const { store, server, services } = await createSession();
  advanceToTokenExpiry();
  const refreshReply = createDeferredReply();
  server.reply({ 'POST /auth/refresh': refreshReply.promise });
  fetchProfile(store);
  await flushReplies();

  await store.dispatch(signOut());
  refreshReply.resolve(buildTokens());
  await flushReplies();

  expect(services.secureStorage.items.has(TOKENS_KEY)).toBe(false);
});

test('does not repeat a request in the name of the next user', async () => {
  const { store, server } = await createSession();
  const updateReply = createDeferredReply();
  const nextTokens = buildTokens({ userId: 'user-2' });
  server.reply({
    'PUT /me': updateReply.promise,
    'POST /auth/login': nextTokens,
  });
  const update = store.dispatch(
    accountApi.endpoints.updateProfile.initiate({ profileUnlocked: true }),
  );
  await store.dispatch(signOut());
  await store.dispatch(signIn(credentials));

  updateReply.resolve(tokenRefusal);
  await update;

  const sentTokens = server
    .listRequests('PUT /me')
    .map(request => request.accessToken);
  expect(sentTokens).not.toContain(nextTokens.accessToken);
  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test("a late booking response does not appear in the next user's list", async () => {
  const { store, server } = await createSession();
  const bookingReply = createDeferredReply();
  server.reply({
    'POST /bookings': bookingReply.promise,
    'POST /auth/login': buildTokens({ userId: 'user-2' }),
  });
  const creation = store.dispatch(
    bookingsApi.endpoints.createBooking.initiate({ seminarId: 'seminar-1' }),
  );
  await store.dispatch(signOut());
  await store.dispatch(signIn(credentials));
  await flushReplies();

  bookingReply.resolve(buildBooking());
  await creation;

  expect(selectMyBookings(store.getState())).toEqual([]);
});

test('signing out revokes the refresh token', async () => {
  const { store, server, tokens } = await createSession();

  await store.dispatch(signOut());
  await flushReplies();

  expect(server.listRequests('POST /auth/logout')).toMatchObject([
    { body: { refreshToken: tokens.refreshToken } },
  ]);
});

test('signing out offline clears downloads and notifications', async () => {
  const { store, server, services } = await createSession();
  await services.files.writeText(
    { key: 'export', fileName: 'export.json' },
    '{}',
  );
  const clearNotifications = jest.spyOn(services.notifications, 'clear');
  server.setDown(true);

  await store.dispatch(signOut());

  expect(selectIsSignedIn(store.getState())).toBe(false);
  expect(await services.files.find('export')).toBeNull();
  expect(clearNotifications).toHaveBeenCalled();
});

test('signing out resets the search filters', async () => {
  const { store } = await createSession();
  store.dispatch(filtersChanged({ text: 'Bullying' }));

  await store.dispatch(signOut());

  expect(selectSearchFilters(store.getState()).text).toBe('');
});

test('a restored backup without its tokens starts signed out', async () => {
  const { store, services } = await createSession();
  await store.flush();

  const restored = await createTestStore({
    services: { ...createFakeServices(), storage: services.storage },
  });

  expect(selectIsSignedIn(restored.store.getState())).toBe(false);
  expect(JSON.stringify(restored.store.getState())).not.toContain(
    'anna@example.org',
  );
});

test('a request that waits for a refresh is not sent in the name of the next user', async () => {
  const { store, server } = await createSession();
  advanceToTokenExpiry();
  const refreshReply = createDeferredReply();
  const nextTokens = buildTokens({ userId: 'user-2' });
  server.reply({
    'POST /auth/refresh': refreshReply.promise,
    'POST /auth/login': nextTokens,
  });
  const creation = store.dispatch(
    bookingsApi.endpoints.createBooking.initiate({ seminarId: 'seminar-1' }),
  );
  await flushReplies();
  await store.dispatch(signOut());
  await store.dispatch(signIn(credentials));

  refreshReply.resolve(buildTokens());
  await creation;

  const sentTokens = server
    .listRequests('POST /bookings')
    .map(request => request.accessToken);
  expect(sentTokens).not.toContain(nextTokens.accessToken);
});

test("the next user gets their own list while the last user's is still loading", async () => {
  const { store, server } = await createSession();
  const lateReply = createDeferredReply();
  const expectedBooking = buildBooking({ id: 'booking-2' });
  server.reply({ 'GET /bookings/mine': lateReply.promise });
  store.dispatch(bookingsApi.util.invalidateTags(['Bookings']));
  await flushReplies();
  server.reply({
    'GET /bookings/mine': [expectedBooking],
    'POST /auth/login': buildTokens({ userId: 'user-2' }),
  });
  await store.dispatch(signOut());
  await store.dispatch(signIn(credentials));

  lateReply.resolve([buildBooking()]);
  await flushReplies();

  expect(selectMyBookings(store.getState())).toEqual([expectedBooking]);
});

test('a password change that ends after signing out does not restore the tokens', async () => {
  const { store, server, services } = await createSession();
  const changeReply = createDeferredReply();
  server.reply({ 'POST /auth/password': changeReply.promise });
  const change = store.dispatch(
    changePassword({ currentPassword: 'old', newPassword: 'new' }),
  );
  await flushReplies();
  await store.dispatch(signOut());

  changeReply.resolve(buildTokens());
  await change;

  expect(services.secureStorage.items.has(TOKENS_KEY)).toBe(false);
});

describe('when the keychain fails', () => {
  test('signing out still ends the session', async () => {
    const { store, server, services } = await createSession();
    jest
      .spyOn(services.secureStorage, 'removeItem')
      .mockRejectedValue(new Error('locked'));

    await store.dispatch(signOut());
    await flushReplies();

    expect(selectIsSignedIn(store.getState())).toBe(false);
    expect(server.listRequests('POST /auth/logout')).toHaveLength(1);
  });

  test('a restart after signing out stays signed out', async () => {
    const { store, services } = await createSession();
    jest
      .spyOn(services.secureStorage, 'removeItem')
      .mockRejectedValueOnce(new Error('locked'));
    await store.dispatch(signOut());
    await store.close();

    const restarted = await createTestStore({ services });

    expect(selectIsSignedIn(restarted.store.getState())).toBe(false);
  });

  test('a failed sign-in leaves no token in use', async () => {
    const { store, server, services } = await createTestStore();
    jest
      .spyOn(services.secureStorage, 'setItem')
      .mockRejectedValue(new Error('locked'));
    await expect(store.dispatch(signIn(credentials))).rejects.toThrow('locked');

    await fetchProfile(store);

    expect(server.listRequests('GET /me')[0].accessToken).toBeUndefined();
  });
});
