import {
  buildBooking,
  buildProfile,
  buildTokens,
} from '../../../test/builders';
import { createTestStore } from '../../../test/create-test-store';
import {
  createDeferredReply,
  fail,
  noResponse,
} from '../../../test/fakes/fake-server';
import { createFakeServices } from '../../../test/fakes/fake-services';
import { flushReplies } from '../../../test/render-app';
import {
  selectHasSessionExpired,
  selectIsSignedIn,
} from '../../redux/slices/session-slice';
import { accountApi } from '../api/account-api';
import { bookingsApi, selectMyBookings } from '../api/bookings-api';
import { signIn, signOut } from './session-thunks';
import { TOKENS_KEY } from './token-store';

const refusal = fail(401, 'not_authenticated');
const credentials = { email: 'anna@example.org', password: 'correct-horse-42' };

/** Signs in and waits for the first responses. */
async function createSession() {
  const tokens = buildTokens();
  const context = await createTestStore({
    replies: { 'POST /auth/login': tokens },
  });
  await context.store.dispatch(signIn(credentials));
  await flushReplies();
  context.server.requests.length = 0;
  return { ...context, tokens };
}

function advanceToTokenExpiry() {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 870_000);
}

function fetchProfile(store) {
  return store.dispatch(
    accountApi.endpoints.getProfile.initiate(undefined, { forceRefetch: true }),
  );
}

afterEach(() => jest.restoreAllMocks());

test('keeps the tokens in the keychain and nowhere else', async () => {
  const { store, services, tokens } = await createSession();

  await store.flush();

  expect(services.secureStorage.items.get(TOKENS_KEY)).toContain(
    tokens.refreshToken,
  );
  expect(
    JSON.stringify([store.getState(), ...services.storage.items]),
  ).not.toContain(tokens.accessToken);
});

test('sends the access token', async () => {
  const { store, server, tokens } = await createSession();

  await fetchProfile(store);

  expect(server.requests).toMatchObject([{ accessToken: tokens.accessToken }]);
});

test('refreshes before the token expires, once for all waiting requests', async () => {
  const { store, server } = await createSession();
  advanceToTokenExpiry();
  const newTokens = buildTokens();
  server.reply({ 'POST /auth/refresh': newTokens });

  await Promise.all([
    fetchProfile(store),
    store.dispatch(
      bookingsApi.endpoints.getMyBookings.initiate(undefined, {
        forceRefetch: true,
      }),
    ),
  ]);

  expect(server.requests).toMatchObject([
    { route: 'POST /auth/refresh' },
    { accessToken: newTokens.accessToken },
    { accessToken: newTokens.accessToken },
  ]);
});

test('repeats a refused request with a new token', async () => {
  const { store, server, tokens } = await createSession();
  server.reply({
    'GET /me': ({ accessToken }) =>
      accessToken === tokens.accessToken
        ? refusal
        : buildProfile({ firstName: 'Mira' }),
  });

  const { data } = await fetchProfile(store);

  expect(data.firstName).toBe('Mira');
});

test.each([
  ['the refresh', { 'GET /me': refusal, 'POST /auth/refresh': refusal }],
  ['the refreshed token', { 'GET /me': refusal }],
])('ends the session when the server refuses %s', async (_name, replies) => {
  const { store, server, services } = await createSession();
  server.reply(replies);

  await fetchProfile(store);

  expect(selectHasSessionExpired(store.getState())).toBe(true);
  expect(services.secureStorage.items.has(TOKENS_KEY)).toBe(false);
});

test.each([
  ['no response', noResponse],
  ['a 503', fail(503, 'service_unavailable')],
  ['a 429', fail(429, 'rate_limited')],
])('stays signed in when the refresh gets %s', async (_name, reply) => {
  const { store, server } = await createSession();
  advanceToTokenExpiry();
  server.reply({ 'POST /auth/refresh': reply });

  await fetchProfile(store);

  expect(selectIsSignedIn(store.getState())).toBe(true);
});

test('repeats a refresh whose response was lost with the same refresh token', async () => {
  const { store, server, tokens } = await createSession();
  advanceToTokenExpiry();
  server.reply({ 'POST /auth/refresh': noResponse });
  await fetchProfile(store);
  server.reply({ 'POST /auth/refresh': buildTokens() });

  const { isSuccess } = await fetchProfile(store);

  const body = { refreshToken: tokens.refreshToken };
  expect(isSuccess).toBe(true);
  expect(server.listRequests('POST /auth/refresh')).toMatchObject([
    { body },
    { body },
  ]);
});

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

  updateReply.resolve(refusal);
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
